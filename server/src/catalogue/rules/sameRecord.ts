import type {CalendarDate} from '@tapedrop/contract';
import {orderBy, partition, uniq} from 'es-toolkit';
import {foldName} from '../foldName';
import type {AlbumCopy} from '../types';

const COPY_MARK =
  /\s+(?:[([]|- )(?:explicit|clean|edited|amended)(?: version)?[)\]]?$/i;

/** A title without the mark of a clean or explicit copy. */
export const plainTitle = (title: string): string =>
  title.replace(COPY_MARK, '');

export const titleKey = (title: string): string => foldName(plainTitle(title));

export const isSameName = (a: string, b: string): boolean =>
  foldName(a) === foldName(b);

const songKey = ({title}: {title: string}) =>
  foldName(title.replace(/\s([([]|- ).*/, ''));

/**
 * Tells two copies of one record from two records that share an artist and a title.
 * Of copies, most of the shorter tracklist is on the longer one.
 */
export function haveSameSongs(
  a: {title: string}[],
  b: {title: string}[],
): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  const songs = new Set(longer.map(songKey));
  const shared = shorter.filter(track => songs.has(songKey(track)));
  return shared.length * 2 >= shorter.length;
}

export const earliest = (dates: (CalendarDate | null)[]): CalendarDate | null =>
  dates.filter(date => date !== null).sort()[0] ?? null;

/** A record's most complete copy, with the earliest date and the ids of them all. */
export interface DeezerRecord extends AlbumCopy {
  releaseDate: CalendarDate;
  copyIds: number[];
}

/** Sorts copies of one title into records. One that no copy dates is left out. */
export function recordsAmong(copies: AlbumCopy[]): DeezerRecord[] {
  const [best] = orderBy(
    copies,
    ['availableTrackCount', 'id'],
    ['desc', 'asc'],
  );
  if (!best) {
    return [];
  }
  const [same, others] = partition(copies, copy =>
    haveSameSongs(copy.tracks, best.tracks),
  );
  const releaseDate = earliest(same.map(copy => copy.releaseDate));
  const copyIds = uniq(same.flatMap(copy => [copy.id, copy.answeredId]));
  return [
    ...(releaseDate ? [{...best, releaseDate, copyIds}] : []),
    ...recordsAmong(others),
  ];
}
