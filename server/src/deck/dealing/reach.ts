import {MAX_DISTANCE} from '@tapedrop/contract';

/** At "My sound" every band is the top of the ranking, down to this rank. */
const NEAREST_RANK = 60;
/** At "Discovery" every band is the lower half of the ranks down to this one. */
export const FARTHEST_RANK = 1800;
/** The distances at which the near, middle and far bands leave the top. */
const DEPARTURES = [40, 20, 0];

export interface Band {
  from: number;
  to: number;
}

/** Step 2: the ranks that a distance draws from, nearest band first. */
export function bandsAt(distance: number, rankingLength: number): Band[] {
  const nearest = Math.min(NEAREST_RANK, rankingLength / 2);
  return DEPARTURES.map(departure => {
    const travelled =
      Math.max(0, distance - departure) / (MAX_DISTANCE - departure);
    const to = nearest * (rankingLength / nearest) ** travelled;
    return {from: Math.min(to - nearest, to / 2), to};
  });
}
