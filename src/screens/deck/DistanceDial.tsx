import {MAX_DISTANCE} from '@tapedrop/contract';
import {memo, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type AccessibilityActionEvent} from 'react-native';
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
  const committedValue = useSharedValue(value);
  const draggedValue = useSharedValue<number | null>(null);
  const displayedValue = useDerivedValue(
    () => draggedValue.get() ?? committedValue.get(),
  );
  useEffect(
    () => committedValue.set(withTiming(value, SETTLE)),
    [committedValue, value],
  );

  const gesture = useMemo(() => {
    const panGesture = Gesture.Pan()
      .withTestId('dial')
      .minDistance(2)
      .onUpdate(({x}) => {
        const previousDistance = draggedValue.get();
        const distance = distanceAt(x, width.get());
        draggedValue.set(distance);
        if (
          previousDistance === null ||
          nearestNotch(distance) !== nearestNotch(previousDistance)
        ) {
          scheduleOnRN(onSlide, nearestNotch(distance));
        }
      })
      .onEnd(({x}, wasReleased) => {
        if (wasReleased) {
          const distance = nearestNotch(distanceAt(x, width.get()));
          committedValue.set(distance);
          scheduleOnRN(onCommit, distance);
        }
        draggedValue.set(null);
        scheduleOnRN(onSlide, null);
      });
    const tapGesture = Gesture.Tap().onStart(({x}) => {
      scheduleOnRN(onCommit, nearestNotch(distanceAt(x, width.get())));
    });
    return Gesture.Race(panGesture, tapGesture);
  }, [draggedValue, onCommit, onSlide, committedValue, width]);

  function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent) {
    const delta = nativeEvent.actionName === 'increment' ? NOTCH : -NOTCH;
    onCommit(nearestNotch(value + delta));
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
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({nativeEvent}) => width.set(nativeEvent.layout.width)}
        style={styles.dial}>
        <DialScale value={value} needle={displayedValue} />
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
