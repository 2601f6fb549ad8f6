import {MAX_DISTANCE} from '@tapedrop/contract';
import {sumBy} from 'es-toolkit';
import {voteOnGenres} from './genres';
import type {Taste} from './taste';

// The number of cards divided among the quotas, at distance 0 and at distance 100.
const MAX_RESERVED_CARDS = 18;
const MIN_RESERVED_CARDS = 6;

export interface GenreQuota {
  genre: string;
  /** The genre's fraction of the listener's taste, from 0 to 1. */
  share: number;
  minCardCount: number;
}

/** A quota for each side of a taste: each picked genre, and each followed artist's strongest. */
export function computeGenreQuotas({follows, listener}: Taste): GenreQuota[] {
  const distance = listener.distance / MAX_DISTANCE;
  const reservedCount =
    (1 - distance) * MAX_RESERVED_CARDS + distance * MIN_RESERVED_CARDS;
  const tally = voteOnGenres(
    listener.pickedGenres,
    [...follows.values()].map(genres => genres.slice(0, 1)),
  ).slice(0, MAX_RESERVED_CARDS);
  const totalVotes = sumBy(tally, ([, votes]) => votes);
  return tally.map(([genre, votes]) => {
    const share = votes / totalVotes;
    return {
      genre,
      share,
      minCardCount: Math.max(1, Math.round(reservedCount * share)),
    };
  });
}
