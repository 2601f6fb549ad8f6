import type {Connection, Relation} from '@tapedrop/contract';
import type {ArtistSlot, ArtistTable} from '../index/ArtistTable';

// A path's weight is relative to that of an artist's first related artist.
const CONNECTION_WEIGHTS: Record<Relation, number> = {
  member: 3,
  solo: 3,
  side_project: 2.5,
  collaborator: 2,
};
const ENDED_FACTOR = 0.6;
/** The rank at which a related artist counts half. */
const HALF_WEIGHT_RANK = 20;
const SECOND_STEP_FACTOR = 0.05;
/** Second steps are taken from this many artists, the most strongly related. */
const MAX_STEPPING_STONES = 200;

export const connectionWeight = ({relation, ended}: Connection): number =>
  CONNECTION_WEIGHTS[relation] * (ended ? ENDED_FACTOR : 1);

const rankWeight = (rank: number) =>
  HALF_WEIGHT_RANK / (HALF_WEIGHT_RANK + rank);

export interface Arrival {
  /** The sum over every path that ends at this artist. */
  weight: number;
  /** Where the strongest of those paths came from, and its weight. */
  from: ArtistSlot;
  strongest: number;
}

export type Arrivals = Map<ArtistSlot, Arrival>;

/** One step along Deezer's related artists. */
export function stepFrom(
  artists: ArtistTable,
  starts: Iterable<ArtistSlot>,
  weightOf: (start: ArtistSlot) => number = () => 1,
): Arrivals {
  const arrivals: Arrivals = new Map();
  for (const from of starts) {
    const startWeight = weightOf(from);
    artists.relatedTo(from).forEach((artist, rank) => {
      const weight = startWeight * rankWeight(rank);
      const arrival = arrivals.get(artist);
      if (!arrival) {
        arrivals.set(artist, {weight, from, strongest: weight});
        return;
      }
      arrival.weight += weight;
      if (weight > arrival.strongest) {
        arrival.from = from;
        arrival.strongest = weight;
      }
    });
  }
  return arrivals;
}

export function secondStep(
  artists: ArtistTable,
  firstStep: Arrivals,
  isFollowed: (artist: ArtistSlot) => boolean,
): Arrivals {
  const stones = [...firstStep]
    .filter(([artist]) => !isFollowed(artist))
    .sort(([, a], [, b]) => b.weight - a.weight)
    .slice(0, MAX_STEPPING_STONES)
    .map(([artist]) => artist);
  return stepFrom(
    artists,
    stones,
    stone => SECOND_STEP_FACTOR * firstStep.get(stone)!.weight,
  );
}
