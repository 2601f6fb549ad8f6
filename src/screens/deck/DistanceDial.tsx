import {MAX_DISTANCE} from '@tapedrop/contract';
import {memo, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {TOUCH_TARGET} from '../../theme';
import DialScale from './DialScale';

const NOTCH = 5;
/** The dial takes touches this far past each end of its scale. */
const OVERHANG = 16;
const SETTLE = {duration: 120};

/** By screen-reader action or keyboard key. */
const STEPS: Record<string, number> = {
  increment: NOTCH,
  ArrowRight: NOTCH,
  ArrowUp: NOTCH,
  End: MAX_DISTANCE,
  decrement: -NOTCH,
  ArrowLeft: -NOTCH,
  ArrowDown: -NOTCH,
  Home: -MAX_DISTANCE,
};

function nearestNotch(distance: number) {
  'worklet';
  return clamp(Math.round(distance / NOTCH) * NOTCH, 0, MAX_DISTANCE);
}

function distanceAt(x: number, width: number) {
  'worklet';
  return clamp((x - OVERHANG) / (width - 2 * OVERHANG), 0, 1) * MAX_DISTANCE;
}

interface DistanceDialProps {
  value: number;
  /** Each notch that the finger passes, then null when it lifts. */
  onSlide(value: number | null): void;
  onCommit(value: number): void;
}

const DistanceDial = ({value, onSlide, onCommit}: DistanceDialProps) => {
  const {t} = useTranslation();
  const width = useSharedValue(0);
  const resting = useSharedValue(value);
  const held = useSharedValue<number | null>(null);
  const needle = useDerivedValue(() => held.get() ?? resting.get());
  useEffect(() => resting.set(withTiming(value, SETTLE)), [resting, value]);

  const gesture = useMemo(() => {
    const slide = Gesture.Pan()
      .withTestId('dial')
      .minDistance(2)
      .onUpdate(({x}) => {
        const before = held.get();
        const now = distanceAt(x, width.get());
        held.set(now);
        if (before === null || nearestNotch(now) !== nearestNotch(before)) {
          scheduleOnRN(onSlide, nearestNotch(now));
        }
      })
      .onEnd(({x}, wasReleased) => {
        if (wasReleased) {
          const chosen = nearestNotch(distanceAt(x, width.get()));
          resting.set(chosen);
          scheduleOnRN(onCommit, chosen);
        }
        held.set(null);
        scheduleOnRN(onSlide, null);
      });
    const tap = Gesture.Tap().onStart(({x}) => {
      scheduleOnRN(onCommit, nearestNotch(distanceAt(x, width.get())));
    });
    return Gesture.Race(slide, tap);
  }, [held, onCommit, onSlide, resting, width]);

  function step(name: string) {
    const change = STEPS[name];
    if (change) {
      onCommit(nearestNotch(value + change));
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('deck.dial.label')}
        aria-valuemin={0}
        aria-valuemax={MAX_DISTANCE}
        aria-valuenow={value}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={({nativeEvent}) => step(nativeEvent.actionName)}
        tabIndex={0}
        onKeyDown={({nativeEvent}) => step(nativeEvent.key)}
        onLayout={({nativeEvent}) => width.set(nativeEvent.layout.width)}
        style={styles.dial}>
        <DialScale value={value} needle={needle} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  dial: {
    zIndex: 1,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -5,
    marginHorizontal: 2 - OVERHANG,
    paddingHorizontal: OVERHANG,
  },
});

export default memo(DistanceDial);
