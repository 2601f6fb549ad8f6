import type {CalendarDate} from '@tapedrop/contract';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {subYears} from 'date-fns/subYears';
import type {IndexedAlbum} from '../index/CatalogueIndex';
import type {Taste} from './taste';

const WINDOW_YEARS = 4;
export const SWIPE_MEMORY_DAYS = 180;

export type AlbumTest = (album: IndexedAlbum) => boolean;

export const oldestReleaseDate = (today: CalendarDate): CalendarDate =>
  formatISO(subYears(parseISO(today), WINDOW_YEARS), {representation: 'date'});

export function eligibilityFor({listener, follows}: Taste): AlbumTest {
  const {today, shelvedIds, keptIds, skippedIds} = listener;
  const oldest = oldestReleaseDate(today);
  const settled = new Set([...shelvedIds, ...keptIds, ...skippedIds]);
  return album =>
    !album.hidden &&
    album.releaseDate >= oldest &&
    !settled.has(album.id) &&
    !album.credited.some(artist => follows.has(artist));
}
