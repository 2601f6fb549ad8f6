import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from '../theme';

const TEETH =
  'M0-4.4V-8M0 4.4V8M3.8-2.2 6.9-4M-3.8 2.2-6.9 4M3.8 2.2 6.9 4M-3.8-2.2-6.9-4';

interface ReelProps {
  size: number;
  isRotating?: boolean;
}

/** The toothed hub of a cassette. Reduced motion overrides `isRotating`. */
const Reel = ({size, isRotating}: ReelProps) => {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.rotation,
        isRotating && !isMotionReduced && styles.running,
      ]}>
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        <Circle
          r={8.4}
          fill={colors.ink}
          stroke={colors.paper}
          strokeWidth={3.2}
        />
        <Path d={TEETH} stroke={colors.paper} strokeWidth={2} />
      </Svg>
    </Animated.View>
  );
};

const styles = css.create({
  rotation: {
    animationName: css.keyframes({
      from: {transform: [{rotate: '0deg'}]},
      to: {transform: [{rotate: '-360deg'}]},
    }),
    animationDuration: '2.4s',
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
    animationPlayState: 'paused',
  },
  running: {animationPlayState: 'running'},
});

export default Reel;
