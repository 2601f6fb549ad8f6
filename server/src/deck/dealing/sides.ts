import {voteOnGenres} from './genres';
import type {Taste} from './taste';

/** The cards of a deck that are shared out among the sides, by their size. */
const RESERVED_CARDS = 18;

export interface Side {
  genre: string;
  /** Its part of the listener's taste, from 0 to 1. */
  share: number;
  /** How many cards of a deck must have this genre. */
  cards: number;
}

/** The sides of a taste: each followed artist's strongest genre, and each pick. */
export function sidesOf({follows, listener}: Taste): Side[] {
  const sides = voteOnGenres(
    listener.pickedGenres,
    [...follows.values()].map(sound => sound.slice(0, 1)),
  ).slice(0, RESERVED_CARDS);
  const total = sides.reduce((sum, [, votes]) => sum + votes, 0);
  return sides.map(([genre, votes]) => ({
    genre,
    share: votes / total,
    cards: Math.max(1, Math.round((RESERVED_CARDS * votes) / total)),
  }));
}
