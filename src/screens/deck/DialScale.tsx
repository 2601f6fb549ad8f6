import {MAX_DISTANCE} from '@tapedrop/contract';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';
import {colors, radius} from '../../theme';

const TICKS = Array.from({length: 41}, (_, n) => (n * MAX_DISTANCE) / 40);
const TALL_TICK_EVERY = 10;
const KNOB_WIDTH = 20;

interface DialScaleProps {
  /** Ticks are lit up to here. */
  value: number;
  needle: DerivedValue<number>;
}

/** A tuner's scale and its knob. */
const DialScale = ({value, needle}: DialScaleProps) => {
  const travel = useAnimatedStyle(() => ({
    transform: [{translateX: `${(needle.get() / MAX_DISTANCE) * 100}%`}],
  }));

  return (
    <View style={styles.scale}>
      {TICKS.map(tick => (
        <View
          key={tick}
          style={[
            styles.tick,
            tick % TALL_TICK_EVERY === 0 && styles.tall,
            tick <= value && styles.lit,
          ]}
        />
      ))}
      <Animated.View style={[StyleSheet.absoluteFill, travel]}>
        <View style={styles.knob}>
          <View style={[styles.tick, styles.tall, styles.groove]} />
        </View>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  scale: {
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  tick: {width: 2, height: 10, backgroundColor: colors.displayDim},
  tall: {height: 22},
  lit: {backgroundColor: colors.displayLight},
  groove: {backgroundColor: colors.ink},
  knob: {
    flex: 1,
    width: KNOB_WIDTH,
    marginLeft: -KNOB_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.yellow,
  },
});

export default DialScale;
