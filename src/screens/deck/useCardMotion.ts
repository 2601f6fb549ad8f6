import {useCallback, useLayoutEffect, useMemo, useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN, scheduleOnUI} from 'react-native-worklets';
import type {SwipeAction} from '../../stores/swipeStore';
import {
  DIRECTION,
  EXIT_DURATION_MS,
  getReleaseAction,
  getSwipeProgress,
  type CardPosition,
} from './swipeRules';

/** At this offset, in card widths, every corner of a rotated card is off screen. */
const EXIT_WIDTH_RATIO = 1.6;
/** A stationary pointer emits no events, so an older velocity sample is stale. */
const VELOCITY_MAX_AGE_MS = 150;
const EXIT_TIMING = {
  duration: EXIT_DURATION_MS,
  easing: Easing.bezier(0.3, 0.15, 0.7, 1),
};
const RISE_TIMING = {duration: 200, easing: Easing.out(Easing.quad)};
const RETURN_SPRING = {mass: 1, stiffness: 320, damping: 28};

interface CardMotionOptions {
  position: CardPosition;
  initialPosition: CardPosition;
  width: number;
  /** The top card's progress to either swipe threshold, from 0 to 1. All cards share it. */
  dragProgress: SharedValue<number>;
  onSwipe(action: SwipeAction): void;
}

/** Animates one card on the UI thread, so a drag causes no React render. */
export function useCardMotion({
  position,
  initialPosition,
  width,
  dragProgress,
  onSwipe,
}: CardMotionOptions) {
  const exitOffset = width * EXIT_WIDTH_RATIO;
  const offsetX = useSharedValue(DIRECTION[initialPosition] * exitOffset);
  const offsetY = useSharedValue(0);
  const riseProgress = useSharedValue(initialPosition === 'next' ? 0 : 1);
  // A release sets this on the UI thread, before React updates `position`.
  const targetPosition = useSharedValue(initialPosition);
  const lastMoveTime = useSharedValue(0);

  const animateToPosition = useCallback(
    (target: CardPosition) => {
      'worklet';
      if (targetPosition.get() === target) {
        return;
      }
      targetPosition.set(target);
      riseProgress.set(withTiming(target === 'next' ? 0 : 1, RISE_TIMING));
      if (DIRECTION[target] === 0) {
        offsetX.set(withSpring(0, RETURN_SPRING));
        offsetY.set(withSpring(0, RETURN_SPRING));
      } else {
        offsetX.set(withTiming(DIRECTION[target] * exitOffset, EXIT_TIMING));
      }
    },
    [exitOffset, offsetX, offsetY, riseProgress, targetPosition],
  );

  // `swipeCount` reruns the effect, which returns the card to `position` if the store ignored the swipe.
  const [swipeCount, setSwipeCount] = useState(0);
  useLayoutEffect(() => {
    scheduleOnUI(animateToPosition, position);
  }, [animateToPosition, position, swipeCount]);
  const reportSwipe = useCallback(
    (action: SwipeAction) => {
      onSwipe(action);
      setSwipeCount(count => count + 1);
    },
    [onSwipe],
  );

  useAnimatedReaction(
    () => dragProgress.get(),
    (progress, previousProgress) => {
      const hasChanged =
        previousProgress !== null && progress !== previousProgress;
      if (hasChanged && targetPosition.get() === 'next') {
        riseProgress.set(progress);
      }
    },
  );

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .onChange(({changeX, changeY}) => {
          if (targetPosition.get() !== 'top') {
            return;
          }
          lastMoveTime.set(Date.now());
          offsetX.set(offsetX.get() + changeX);
          offsetY.set(offsetY.get() + changeY);
          const progress = getSwipeProgress(offsetX.get(), width);
          dragProgress.set(Math.min(1, Math.abs(progress)));
        })
        .onEnd(({velocityX}, wasReleased) => {
          if (targetPosition.get() !== 'top') {
            return;
          }
          const isMoving =
            Date.now() - lastMoveTime.get() < VELOCITY_MAX_AGE_MS;
          const velocity = isMoving ? velocityX : 0;
          const action = getReleaseAction(offsetX.get(), velocity, width);
          if (action && wasReleased) {
            animateToPosition(action);
            scheduleOnRN(reportSwipe, action);
          } else {
            offsetX.set(withSpring(0, RETURN_SPRING));
            offsetY.set(withSpring(0, RETURN_SPRING));
            dragProgress.set(withTiming(0, RISE_TIMING));
          }
        }),
    [
      animateToPosition,
      dragProgress,
      lastMoveTime,
      offsetX,
      offsetY,
      reportSwipe,
      targetPosition,
      width,
    ],
  );

  return {offsetX, offsetY, riseProgress, panGesture};
}
