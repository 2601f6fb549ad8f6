import type {Album, CalendarDate} from '@tapedrop/contract';

export const isPreRelease = (
  album: Pick<Album, 'availableTrackCount' | 'trackCount' | 'releaseDate'>,
  today: CalendarDate,
): boolean =>
  album.availableTrackCount < album.trackCount && album.releaseDate > today;
