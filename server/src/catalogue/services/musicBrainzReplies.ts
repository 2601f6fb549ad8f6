import {sortBy} from 'es-toolkit';
import {z} from 'zod';
import type {ArtistProfile, MusicBrainzArtist, ReleaseGroup} from '../types';
import {LINK_KINDS, SPECIAL_ARTISTS} from './musicBrainzIds';
import {ServiceUnavailable} from './ServiceUnavailable';
import type {Reply} from './transport';
import {jsonOf, rowsOf, text} from './wire';

const DEEZER_LINK =
  /^https?:\/\/(?:www\.)?deezer\.com\/(?:\w+\/)?artist\/(\d{1,15})\/?$/;

const deezerIdsIn = (url = '') =>
  url.match(DEEZER_LINK)?.slice(1).map(Number) ?? [];

const votes = rowsOf(z.object({name: text, count: z.number()}))
  .catch([])
  .transform(all =>
    all
      .filter(tag => tag.count > 0)
      .sort((a, b) => b.count - a.count || a.name.localeCompare(b.name, 'en'))
      .map(tag => tag.name.toLowerCase()),
  );

const artist = z.object({
  id: z.guid(),
  name: text,
  disambiguation: text.catch(''),
  tags: votes,
});

const toArtist = (wire: z.infer<typeof artist>): MusicBrainzArtist => ({
  mbid: wire.id,
  name: wire.name,
  disambiguation: wire.disambiguation || null,
  tags: wire.tags,
});

const relations = rowsOf(
  z.object({
    'type-id': z.string(),
    direction: z.string().optional(),
    ended: z.boolean().catch(false),
    artist: artist
      .refine(wire => !SPECIAL_ARTISTS.has(wire.id))
      .optional()
      .catch(undefined),
    url: z.object({resource: z.string()}).optional(),
  }),
).default([]);

export const profileReply = artist
  .extend({
    genres: votes,
    relations,
    'release-groups': rowsOf(
      z.object({title: text, 'primary-type': z.string().nullish()}),
    ).catch([]),
  })
  .transform((wire): ArtistProfile => ({
    ...toArtist({...wire, tags: wire.genres}),
    links: wire.relations.flatMap(({artist: other, ended, ...relation}) => {
      const kind = LINK_KINDS[relation['type-id']];
      const forward = relation.direction !== 'backward';
      return kind && other
        ? {kind, forward, ended, mbid: other.id, name: other.name}
        : [];
    }),
    deezerIds: wire.relations.flatMap(({url}) => deezerIdsIn(url?.resource)),
    titles: sortBy(wire['release-groups'], [
      group => Number(group['primary-type'] !== 'Album'),
    ]).map(group => group.title),
  }));

export const artistSearchReply = z
  .object({artists: rowsOf(artist)})
  .transform(wire => wire.artists.map(toArtist));

const url = z.object({resource: z.string(), relations});

/** One `resource` gives a bare object, and several give a list. */
export const urlReply = z
  .union([
    z.object({urls: rowsOf(url)}).transform(wire => wire.urls),
    url.transform(wire => [wire]),
  ])
  .transform(urls =>
    urls.map(wire => ({
      deezerId: deezerIdsIn(wire.resource)[0],
      artists: wire.relations.flatMap(relation =>
        relation.artist ? toArtist(relation.artist) : [],
      ),
    })),
  );

const releaseGroup = z
  .object({
    id: z.guid(),
    title: text,
    'first-release-date': z
      .union([z.iso.date(), z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)])
      .refine(date => date >= '1000')
      .nullable()
      .catch(null),
    'secondary-types': z.array(text).catch([]),
    'artist-credit': rowsOf(z.object({name: text.optional(), artist})),
    tags: votes,
  })
  .transform((wire): ReleaseGroup => {
    const credits = wire['artist-credit'].filter(
      credit => !SPECIAL_ARTISTS.has(credit.artist.id),
    );
    return {
      mbid: wire.id,
      title: wire.title,
      artistMbids: credits.map(credit => credit.artist.id),
      artistNames: credits.map(credit => credit.name ?? credit.artist.name),
      firstReleaseDate: wire['first-release-date'],
      secondaryTypes: wire['secondary-types'],
      tags: wire.tags,
    };
  });

export const releaseGroupSearchReply = z
  .object({count: z.int(), 'release-groups': rowsOf(releaseGroup)})
  .transform(wire => ({total: wire.count, groups: wire['release-groups']}));

const errorReply = z.object({error: text});

/** Statuses that reject one request. They are not retried and do not count towards an outage. */
const BAD_REQUEST_STATUSES = [400, 414];

/** Returns null for HTTP 404. The body is always checked for `error`, which also occurs under HTTP 200. */
export function readReply<T>(schema: z.ZodType<T>, reply: Reply): T | null {
  const summary = `MusicBrainz returned HTTP ${reply.status}`;
  if (BAD_REQUEST_STATUSES.includes(reply.status)) {
    throw new Error(`${summary}: ${reply.body}`);
  }
  const json = jsonOf('MusicBrainz', reply);
  const error = errorReply.safeParse(json).data?.error;
  if (reply.status === 200 && error === undefined) {
    return schema.parse(json);
  }
  if (reply.status === 404) {
    return null;
  }
  throw new ServiceUnavailable(`${summary}: ${error}`);
}

/** Plain text, one name a line. A refusal is JSON or HTML. */
export function readGenreNames({status, body}: Reply): string[] {
  if (status !== 200 || !/^[^{<]/.test(body.trim())) {
    throw new ServiceUnavailable(`MusicBrainz sent no genres (HTTP ${status})`);
  }
  return z.array(text).parse(body.trim().toLowerCase().split('\n'));
}
