import type {CalendarDate} from '@tapedrop/contract';
import type {z} from 'zod';
import type {ArtistProfile, MusicBrainzArtist, ReleaseGroup} from '../types';
import {
  artistSearchReply,
  profileReply,
  readGenreNames,
  readReply,
  releaseGroupSearchReply,
  urlReply,
} from './musicBrainzReplies';
import type {Transport} from './transport';

/** Later pages of a search repeat and lose rows, so only the first is ever read. */
const PAGE_SIZE = 100;
/** URL-encoded. A query of about twice this length gets HTTP 414. */
const MAX_QUERY_LENGTH = 4000;

const phrase = (words: string) => `"${words.replace(/["\\]/g, '\\$&')}"`;

export class MusicBrainzService {
  constructor(private readonly transport: Transport) {}

  genreNames(): Promise<string[]> {
    const query = new URLSearchParams({fmt: 'txt'});
    return this.transport('/genre/all', query, readGenreNames);
  }

  /** For a merged artist, this is the survivor's profile, under another MBID. */
  async profile(mbid: string): Promise<ArtistProfile | null> {
    const query = new URLSearchParams({
      inc: 'artist-rels url-rels genres release-groups',
      fmt: 'json',
    });
    const found = await this.transport(
      `/artist/${mbid}`,
      query,
      reply =>
        reply.location?.match(/\/artist\/[\da-f-]{36}/)?.[0] ??
        readReply(profileReply, reply),
    );
    return typeof found === 'string'
      ? this.transport(found, query, reply => readReply(profileReply, reply))
      : found;
  }

  /** The artists whose entries link to each of up to 100 Deezer artists. */
  async artistsLinkedTo(
    deezerIds: number[],
  ): Promise<{deezerId?: number; artists: MusicBrainzArtist[]}[]> {
    const query = new URLSearchParams({inc: 'artist-rels', fmt: 'json'});
    for (const id of deezerIds) {
      query.append('resource', `https://www.deezer.com/artist/${id}`);
    }
    return this.transport(
      '/url',
      query,
      reply => readReply(urlReply, reply) ?? [],
    );
  }

  /** Up to 100 artists with their tags, for the price of one lookup. */
  artists(mbids: string[]): Promise<MusicBrainzArtist[]> {
    const query = `arid:(${mbids.join(' OR ')})`;
    return this.search('/artist', query, artistSearchReply);
  }

  async albumsTagged(
    genre: string,
    from: CalendarDate,
    to: CalendarDate,
  ): Promise<{groups: ReleaseGroup[]; hasMore: boolean}> {
    return this.searchGroups(
      `tag:${phrase(genre)} AND primarytype:album AND status:official` +
        ` AND firstreleasedate:[${from} TO ${to}]` +
        ' AND -secondarytype:(compilation OR live OR remix)',
    );
  }

  /** Release groups of any date that may match `albums`. The search is fuzzy, so callers compare the names. */
  async searchAlbumsByName(
    albums: {artistName: string; title: string}[],
  ): Promise<ReleaseGroup[]> {
    if (albums.length === 0) {
      return [];
    }
    const query = albums
      .map(
        ({artistName, title}) =>
          `(artist:${phrase(artistName)} AND releasegroup:${phrase(title)} AND primarytype:album)`,
      )
      .join(' OR ');
    if (albums.length === 1) {
      return (await this.searchGroups(query)).groups;
    }
    if (new URLSearchParams({query}).toString().length <= MAX_QUERY_LENGTH) {
      const {groups, hasMore} = await this.searchGroups(query);
      if (!hasMore) {
        return groups;
      }
    }
    const middleIndex = Math.ceil(albums.length / 2);
    return [
      ...(await this.searchAlbumsByName(albums.slice(0, middleIndex))),
      ...(await this.searchAlbumsByName(albums.slice(middleIndex))),
    ];
  }

  private async searchGroups(query: string) {
    const {groups, total} = await this.search(
      '/release-group',
      query,
      releaseGroupSearchReply,
    );
    return {groups, hasMore: total > PAGE_SIZE};
  }

  private async search<T>(path: string, query: string, schema: z.ZodType<T>) {
    const hits = await this.transport(
      path,
      new URLSearchParams({query, limit: String(PAGE_SIZE), fmt: 'json'}),
      reply => readReply(schema, reply),
    );
    if (hits === null) {
      throw new Error(`MusicBrainz has no search at ${path}`);
    }
    return hits;
  }
}
