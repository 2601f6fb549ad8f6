import {countGenres} from './genres';
import type {Taste} from './taste';

const MAX_SIDES = 6;
/** The cards of a deck that are shared out among the sides, by their size. */
const RESERVED_CARDS = 12;

export interface Side {
  genre: string;
  /** Its part of the listener's taste, from 0 to 1. */
  share: number;
  /** How many cards of a deck must have this genre. */
  cards: number;
}

/** The sides of a taste: each followed artist's strongest genre, and each pick. */
export function sidesOf({follows, listener, genres}: Taste): Side[] {
  const sides = countGenres([
    ...[...follows.values()].flatMap(sound => sound.slice(0, 1)),
    ...listener.pickedGenres,
  ])
    .filter(([genre]) => genres.has(genre))
    .slice(0, MAX_SIDES);
  const total = sides.reduce((sum, [, votes]) => sum + votes, 0);
  return sides.map(([genre, votes]) => ({
    genre,
    share: votes / total,
    cards: Math.max(1, Math.round((RESERVED_CARDS * votes) / total)),
  }));
}
