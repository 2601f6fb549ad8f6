import type {ArtistSlot} from '../index/ArtistTable';
import type {CatalogueIndex} from '../index/CatalogueIndex';

/** With every genre of 500 artists, a listener would match everything. */
const MAX_ARTIST_GENRES = 15;
/** Against any number of artists' votes, the picks together keep this share. */
const PICKS_SHARE = 0.25;
/** Genre lists are ordered: each genre is this much as strong as the one before it. */
const GENRE_DECAY = 0.8;

/** Genres too general to be informative in a reason. */
const BROAD_GENRES = new Set(
  [
    ['rock', 'pop', 'pop rock', 'alternative rock', 'indie rock'],
    ['electronic', 'electronica', 'dance', 'electronic dance music'],
    ['metal', 'punk', 'hip hop', 'rap', 'r&b', 'soul', 'jazz', 'classical'],
    ['folk', 'country', 'latin', 'experimental', 'instrumental'],
  ].flat(),
);

export const isBroad = (genre: string): boolean => BROAD_GENRES.has(genre);

/** How well the genre at `index` of an album's list describes that album, from 1 down. */
export const getGenreStrength = (index: number): number => GENRE_DECAY ** index;

/** Each genre's weight times its inverse document frequency, so that rare genres count for more. */
export const computeAffinities = (
  catalogue: CatalogueIndex,
  weights: Map<string, number>,
): Map<string, number> =>
  new Map(
    [...weights].map(([genre, weight]) => {
      const albumCount = Math.max(1, catalogue.albumsIn(genre).length);
      return [genre, weight * Math.log1p(catalogue.albumCount / albumCount)];
    }),
  );

/** An artist's genres, strongest first; those of their albums if they have none. */
export function soundOf(
  catalogue: CatalogueIndex,
  artist: ArtistSlot,
): string[] {
  const own = catalogue.artists.genresOf(artist);
  if (own.length > 0) {
    return own;
  }
  const albums = catalogue.albumsBy(artist);
  return [...new Set(albums.flatMap(album => catalogue.genresOf(album)))];
}

/** Each genre with the votes of the artists and picks that name it, most first. */
export function voteOnGenres(
  picks: string[],
  sounds: string[][],
): [genre: string, votes: number][] {
  const tally = new Map<string, number>();
  const vote = (genres: string[], votes: number) =>
    genres.forEach(genre => tally.set(genre, (tally.get(genre) ?? 0) + votes));

  // A tie goes to the earlier vote, so every artist's strongest genre is first.
  sounds.forEach(sound => vote(sound.slice(0, 1), 1));
  vote(picks, Math.max(1, (PICKS_SHARE * sounds.length) / picks.length));
  sounds.forEach(sound => vote(sound.slice(1), 1));
  return [...tally].sort(([, a], [, b]) => b - a);
}

/** A listener's genres, the picks and their artists' commonest, each with its votes per voter. */
export function weighGenres(
  picks: string[],
  sounds: string[][],
): Map<string, number> {
  const voted = voteOnGenres(picks, sounds);
  const picked = voted.filter(([genre]) => picks.includes(genre));
  const others = voted.filter(([genre]) => !picks.includes(genre));
  return new Map(
    [...picked, ...others.slice(0, MAX_ARTIST_GENRES)].map(([genre, votes]) => [
      genre,
      votes / (sounds.length + 1),
    ]),
  );
}
