import type {SwipeAction} from '../../stores/swipeStore';

/** A card's position in the stack, or the swipe action by which it exits. */
export type CardPosition = 'top' | 'next' | SwipeAction;

/** The sign of the horizontal offset at each position. */
export const DIRECTION: Record<CardPosition, number> = {
  top: 0,
  next: 0,
  keep: 1,
  skip: -1,
};

export const EXIT_DURATION_MS = 320;

const THRESHOLD_WIDTH_RATIO = 0.3;
const VELOCITY_PROJECTION_SEC = 0.15;
/** A shorter drag is accidental at any velocity. */
const MIN_SWIPE_DISTANCE = 16;

/** Returns 1 at the threshold for keep, and -1 at the threshold for skip. */
export function getSwipeProgress(offset: number, cardWidth: number): number {
  'worklet';
  return offset / (cardWidth * THRESHOLD_WIDTH_RATIO);
}

/** Returns null unless `offset`, projected ahead by `velocity`, passes the threshold on its own side. */
export function getReleaseAction(
  offset: number,
  velocity: number,
  cardWidth: number,
): SwipeAction | null {
  'worklet';
  if (Math.abs(offset) < MIN_SWIPE_DISTANCE) {
    return null;
  }
  const action = offset > 0 ? 'keep' : 'skip';
  const projectedOffset = offset + velocity * VELOCITY_PROJECTION_SEC;
  const progress = getSwipeProgress(projectedOffset, cardWidth);
  return progress * DIRECTION[action] >= 1 ? action : null;
}
