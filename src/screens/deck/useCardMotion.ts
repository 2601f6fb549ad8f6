import {useCallback, useLayoutEffect, useMemo} from 'react';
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
  actionOnRelease,
  FLIGHT_MS,
  pullOf,
  SIDE,
  type Place,
} from './swipeRules';

/** Far enough for a tilted card's last corner to be off the screen. */
const EXIT_WIDTHS = 1.6;
const FLIGHT = {duration: FLIGHT_MS, easing: Easing.bezier(0.3, 0.15, 0.7, 1)};
const RISE = {duration: 200, easing: Easing.out(Easing.quad)};
const SPRING = {mass: 1, stiffness: 320, damping: 28};

interface CardMotionOptions {
  place: Place;
  from: Place;
  width: number;
  /** Shared by the stack: how far the top card's drag has lifted the next, from 0 to 1. */
  lift: SharedValue<number>;
  onSwipe(action: SwipeAction): void;
}

/** One card's position. It changes on the UI thread alone, so a drag renders nothing. */
export function useCardMotion({
  place,
  from,
  width,
  lift,
  onSwipe,
}: CardMotionOptions) {
  const exit = width * EXIT_WIDTHS;
  const x = useSharedValue(SIDE[from] * exit);
  const y = useSharedValue(0);
  const risen = useSharedValue(from === 'next' ? 0 : 1);
  // A released card flies at once, before React hears of it, so this can be ahead of `place`.
  const heading = useSharedValue(from);

  const moveTo = useCallback(
    (to: Place) => {
      'worklet';
      if (heading.get() === to) {
        return;
      }
      heading.set(to);
      risen.set(withTiming(to === 'next' ? 0 : 1, RISE));
      if (SIDE[to] === 0) {
        x.set(withSpring(0, SPRING));
        y.set(withSpring(0, SPRING));
      } else {
        x.set(withTiming(SIDE[to] * exit, FLIGHT));
      }
    },
    [exit, heading, risen, x, y],
  );
  useLayoutEffect(() => scheduleOnUI(moveTo, place), [moveTo, place]);

  useAnimatedReaction(
    () => lift.get(),
    (now, before) => {
      if (before !== null && now !== before && heading.get() === 'next') {
        risen.set(now);
      }
    },
  );

  const drag = useMemo(
    () =>
      Gesture.Pan()
        .maxPointers(1)
        .onChange(({changeX, changeY}) => {
          if (heading.get() === 'top') {
            x.set(x.get() + changeX);
            y.set(y.get() + changeY);
            lift.set(Math.min(1, Math.abs(pullOf(x.get(), width))));
          }
        })
        .onEnd(({velocityX}, wasReleased) => {
          if (heading.get() !== 'top') {
            return;
          }
          const action = actionOnRelease(x.get(), velocityX, width);
          if (action && wasReleased) {
            moveTo(action);
            scheduleOnRN(onSwipe, action);
          } else {
            x.set(withSpring(0, SPRING));
            y.set(withSpring(0, SPRING));
            lift.set(withTiming(0, RISE));
          }
        }),
    [heading, lift, moveTo, onSwipe, width, x, y],
  );

  return {x, y, risen, drag};
}
