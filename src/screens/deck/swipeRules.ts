import type {SwipeAction} from '../../stores/swipeStore';

/** Where a card is: in the stack, or on its way out after a swipe. */
export type Place = 'top' | 'next' | SwipeAction;

export const SIDE: Record<Place, number> = {top: 0, next: 0, keep: 1, skip: -1};

export const FLIGHT_MS = 320;

const THRESHOLD_SHARE = 0.3;
/** A flick counts as the drag that it would be this much later. */
const FLICK_SEC = 0.15;
/** Shorter than this is a slip of the thumb, however fast. */
const SHORTEST_FLICK = 16;

/** How far a card has been pulled: 1 at the threshold for Keep, -1 at that for Skip. */
export function pullOf(offset: number, cardWidth: number): number {
  'worklet';
  return offset / (cardWidth * THRESHOLD_SHARE);
}

/** What letting go means. Null springs the card back. */
export function actionOnRelease(
  offset: number,
  velocity: number,
  cardWidth: number,
): SwipeAction | null {
  'worklet';
  const action = offset > 0 ? 'keep' : 'skip';
  const pull = pullOf(offset + velocity * FLICK_SEC, cardWidth);
  return Math.abs(offset) >= SHORTEST_FLICK && pull * SIDE[action] >= 1
    ? action
    : null;
}
