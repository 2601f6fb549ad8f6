import {calendarDateSchema} from '@tapedrop/contract';
import {z} from 'zod';
import type {DeezerArtist, ListedAlbum} from '../types';
import {DEEZER_GENRES} from './deezerGenres';
import {ServiceUnavailable} from './ServiceUnavailable';
import type {Reply} from './transport';
import {jsonOf, rowsOf, text} from './wire';

const OVER_QUOTA = 4;
const BUSY = 700;
const NO_DATA = 800;
const PLACEHOLDER_DATE = '1900-01-01';

const id = z.int().positive();
const link = z
  .url({protocol: /^https?$/})
  .nullable()
  .catch(null);
const date = calendarDateSchema
  .refine(value => value > PLACEHOLDER_DATE)
  .nullable()
  .catch(null);

export const artistReply = z
  .object({id, name: text, picture_medium: link, nb_fan: z.int32().nullish()})
  .transform((wire): DeezerArtist => ({
    id: wire.id,
    name: wire.name,
    // An empty hash serves a silhouette.
    pictureUrl: wire.picture_medium?.includes('/artist//')
      ? null
      : wire.picture_medium,
    fans: wire.nb_fan ?? null,
  }));

const listing = z.object({
  id,
  title: text,
  record_type: text,
  release_date: date,
});

const toListedAlbum = (wire: z.infer<typeof listing>): ListedAlbum => ({
  id: wire.id,
  title: wire.title,
  recordType: wire.record_type,
  releaseDate: wire.release_date,
});

export const listedAlbumReply = listing.transform(toListedAlbum);

export const albumHitReply = z.object({title: text, artist: artistReply});

function expiryOf(previewUrl: string | null): string | null {
  const seconds = previewUrl?.match(/\bexp=(\d{1,11})\b/)?.[1];
  return seconds ? new Date(Number(seconds) * 1000).toISOString() : null;
}

export const trackReply = z
  .object({
    title: text,
    duration: z.int32().catch(0),
    rank: z.int32().catch(0),
    readable: z.boolean().catch(true),
    preview: link,
  })
  .transform(wire => ({
    title: wire.title,
    durationSec: wire.duration,
    rank: wire.rank,
    available: wire.readable,
    previewUrl: wire.preview,
    previewExpiresAt: expiryOf(wire.preview),
  }));

const mainArtists = z
  .array(z.looseObject({role: z.string().optional()}))
  .transform((all): unknown[] => all.filter(each => each.role === 'Main'))
  .pipe(rowsOf(artistReply));

export const albumReply = listing
  .extend({
    cover_big: link,
    cover_xl: link,
    nb_tracks: z.int32(),
    artist: artistReply,
    contributors: mainArtists.catch([]),
    genres: z.object({data: rowsOf(z.object({id}))}).catch({data: []}),
    tracks: z.object({data: rowsOf(trackReply)}),
  })
  .transform(wire => ({
    ...toListedAlbum(wire),
    artist: wire.artist,
    credited: [
      wire.artist,
      ...wire.contributors.filter(each => each.id !== wire.artist.id),
    ],
    coverUrl: wire.cover_xl ?? wire.cover_big,
    genres: [
      ...new Set(
        wire.genres.data.flatMap(each => DEEZER_GENRES[each.id] ?? []),
      ),
    ],
    trackCount: wire.nb_tracks,
    tracks: wire.tracks.data,
  }));

export const pageOf = <T>(row: z.ZodType<T>) =>
  z.object({data: rowsOf(row), next: z.url().nullish()}).transform(wire => ({
    rows: wire.data,
    // `next` names the real host, whatever address we were given.
    nextIndex: wire.next
      ? Number(new URL(wire.next).searchParams.get('index'))
      : null,
  }));

const errorReply = z.object({
  error: z.object({code: z.number(), message: text.catch('')}),
});

/** Null when Deezer has no such thing. Its errors arrive under HTTP 200. */
export function readReply<T>(schema: z.ZodType<T>, reply: Reply): T | null {
  if (reply.status !== 200) {
    throw new ServiceUnavailable(
      `Deezer answered HTTP ${reply.status}`,
      reply.status === 429 ? 'overQuota' : 'refused',
    );
  }
  const json = jsonOf('Deezer', reply);
  const error = errorReply.safeParse(json).data?.error;
  if (!error) {
    return schema.parse(json);
  }
  if (error.code === NO_DATA) {
    return null;
  }
  const message = `Deezer error ${error.code}: ${error.message}`;
  if (error.code === OVER_QUOTA) {
    throw new ServiceUnavailable(message, 'overQuota');
  }
  throw error.code === BUSY
    ? new ServiceUnavailable(message)
    : new Error(message);
}
