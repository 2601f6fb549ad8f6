import {diceOf} from '../dice';
import {
  MAX_ARTIST_ID,
  type Catalogue,
  type CatalogueAlbum,
  type CatalogueArtist,
} from './catalogue';
import type {RelationType} from './musicBrainz/relationTypes';

export const VARIOUS_ARTISTS_ID = 5080;

export interface Link {
  type: RelationType;
  direction: 'forward' | 'backward';
  ended: boolean;
  act: Act;
}

/** An artist with every reference resolved. `id` is the one that Deezer gives. */
export interface Act {
  id: number;
  name: string;
  words: string;
  disambiguation: string;
  genres: string[];
  fans: number;
  similar: Act[];
  links: Link[];
  /** Their own, and those that they share. */
  releases: Release[];
}

export interface Release extends CatalogueAlbum {
  id: number;
  words: string;
  genres: string[];
  trackCount: number;
  recordType: string;
  acts: [Act, ...Act[]];
}

/** A catalogue, indexed, with what it lacks made up. */
export interface Library {
  acts: Map<number, Act>;
  releases: Map<number, Release>;
}

/** A catalogue's id is its Deezer id, but for the one that means Various Artists. */
export const deezerArtistId = (id: number): number =>
  id === VARIOUS_ARTISTS_ID ? MAX_ARTIST_ID + id : id;

/** The last digit is left free to tell an album's copies apart. */
export const deezerAlbumId = (artistId: number, index: number): number =>
  deezerArtistId(artistId) * 10_000 + index * 10;

/** Text as both services' searches see it: plain words, with a space on each side. */
export function wordsOf(text: string): string {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return ` ${plain.match(/[\p{L}\p{N}]+/gu)?.join(' ') ?? plain.trim()} `;
}

export const toAct = (artist: CatalogueArtist): Act => ({
  id: deezerArtistId(artist.id),
  name: artist.name,
  words: wordsOf(artist.name),
  disambiguation: artist.disambiguation ?? '',
  genres: artist.genres ?? [],
  fans: artist.fans ?? 0,
  similar: [],
  links: [],
  releases: [],
});

export function toRelease(
  album: CatalogueAlbum,
  id: number,
  acts: Release['acts'],
): Release {
  const {recordType = 'album', genres = []} = album;
  const trackCount =
    album.trackCount ??
    {single: 1, ep: 4}[recordType] ??
    diceOf(`length ${id}`).between(8, 13);
  const words = wordsOf(album.title);
  return {...album, id, acts, words, recordType, genres, trackCount};
}

export function indexCatalogue(catalogue: Catalogue): Library {
  const entries = catalogue.map(artist => ({artist, act: toAct(artist)}));
  const acts = new Map(entries.map(({act}) => [act.id, act]));
  const releases = new Map<number, Release>();
  // A file cut short still works: references that lead nowhere are left out.
  const find = (ids: number[] = []) =>
    ids.flatMap(id => acts.get(deezerArtistId(id)) ?? []);

  for (const {artist, act} of entries) {
    act.similar = find(artist.similar);
    for (const {type, to, ended = false} of artist.links ?? []) {
      for (const other of find([to])) {
        act.links.push({type, ended, direction: 'forward', act: other});
        other.links.push({type, ended, direction: 'backward', act});
      }
    }
    artist.albums?.forEach((album, index) => {
      const id = deezerAlbumId(artist.id, index);
      const release = toRelease(album, id, [act, ...find(album.coArtists)]);
      releases.set(id, release);
      release.acts.forEach(credited => credited.releases.push(release));
    });
  }
  return {acts, releases};
}
