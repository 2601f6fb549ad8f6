import {MAX_DISTANCE} from '@tapedrop/contract';

/** At distance 0, every band is the ranks from 0 to this. */
const NEAREST_RANK = 60;
/** At distance 100, every band is the ranks from half of this to this. */
export const FARTHEST_RANK = 1800;

/**
 * The near, middle and far bands. Each stays at the top until `startDistance`.
 * An `exponent` below 1 makes it move faster at first, so that the slider's first steps change the deck.
 */
const BAND_CURVES = [
  {startDistance: 40, exponent: 1},
  {startDistance: 20, exponent: 1},
  {startDistance: 0, exponent: 0.7},
];

export interface Band {
  from: number;
  to: number;
}

/** Step 2: the ranks that `distance` draws from, nearest band first. Bands move on a log scale. */
export function computeBands(distance: number, rankingLength: number): Band[] {
  const minWidth = Math.min(NEAREST_RANK, rankingLength / 2);
  return BAND_CURVES.map(({startDistance, exponent}) => {
    const linearProgress =
      Math.max(0, distance - startDistance) / (MAX_DISTANCE - startDistance);
    const progress = linearProgress ** exponent;
    const to = minWidth ** (1 - progress) * rankingLength ** progress;
    return {
      from: Math.round(Math.min(to - minWidth, to / 2)),
      to: Math.round(to),
    };
  });
}
