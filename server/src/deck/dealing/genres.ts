import type {ArtistSlot} from '../index/ArtistTable';
import type {CatalogueIndex} from '../index/CatalogueIndex';

/** With every genre of 500 artists, a listener would match everything. */
const MAX_ARTIST_GENRES = 20;

/** Families so wide that naming one tells a listener little. */
const BROAD_GENRES = new Set([
  'alternative',
  'alternative rock',
  'classical',
  'country',
  'dance',
  'electronic',
  'experimental',
  'folk',
  'hip hop',
  'instrumental',
  'jazz',
  'metal',
  'pop',
  'pop rock',
  'punk',
  'r&b',
  'rock',
]);

export const isBroad = (genre: string): boolean => BROAD_GENRES.has(genre);

/** Each genre with its count, commonest first; ties keep their order. */
export function countGenres(genres: string[]): [string, number][] {
  const counts = new Map<string, number>();
  for (const genre of genres) {
    counts.set(genre, (counts.get(genre) ?? 0) + 1);
  }
  return [...counts].sort(([, a], [, b]) => b - a);
}

/** An artist's genres, strongest first; those of their albums if they have none. */
export function soundOf(
  catalogue: CatalogueIndex,
  artist: ArtistSlot,
): string[] {
  const genres = catalogue.artists.genresOf(artist);
  return genres.length > 0
    ? genres
    : countGenres(
        catalogue.albumsBy(artist).flatMap(album => catalogue.genresOf(album)),
      ).map(([genre]) => genre);
}

/**
 * A listener's genres: their picks and their artists' commonest. Each has a
 * weight, the share of their artists who play it; the picks count as one artist.
 */
export function weighGenres(
  picks: string[],
  sounds: string[][],
): Map<string, number> {
  // Among equally common genres, every artist's strongest comes first.
  const votes = countGenres([
    ...picks,
    ...sounds.flatMap(sound => sound.slice(0, 1)),
    ...sounds.flatMap(sound => sound.slice(1)),
  ]);
  const picked = votes.filter(([genre]) => picks.includes(genre));
  const others = votes.filter(([genre]) => !picks.includes(genre));
  return new Map(
    [...picked, ...others.slice(0, MAX_ARTIST_GENRES)].map(([genre, count]) => [
      genre,
      count / (sounds.length + 1),
    ]),
  );
}
