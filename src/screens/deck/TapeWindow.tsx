import {StyleSheet, View} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import Reel from '../../components/Reel';
import {usePreview} from '../../stores/hooks';
import {colors} from '../../theme';

const REEL_SIZE = 24;
/** How thick the tape lies on each reel. */
const WOUND = [15, 6];

interface TapeWindowProps {
  albumId: string;
  upright?: boolean;
}

/** Two reels, which turn while this album's clip is heard. */
const TapeWindow = ({albumId, upright}: TapeWindowProps) => {
  const isHeard = usePreview(
    ({status, clip}) => status === 'playing' && clip?.albumId === albumId,
  );
  const isCalm = useReducedMotion();

  return (
    <View style={[styles.window, upright ? styles.upright : styles.level]}>
      {WOUND.map(wound => (
        <View
          key={wound}
          style={[styles.tape, {margin: -wound, padding: wound}]}>
          <Animated.View
            testID="reel"
            style={[motion.reel, isHeard && !isCalm && motion.turning]}>
            <Reel size={REEL_SIZE} />
          </Animated.View>
        </View>
      ))}
    </View>
  );
};

const motion = css.create({
  reel: {
    animationName: css.keyframes({
      from: {transform: [{rotate: '0deg'}]},
      to: {transform: [{rotate: '-360deg'}]},
    }),
    animationDuration: '2.4s',
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
    animationPlayState: 'paused',
  },
  turning: {animationPlayState: 'running'},
});

const styles = StyleSheet.create({
  window: {
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 5,
    overflow: 'hidden',
    borderRadius: REEL_SIZE,
    backgroundColor: colors.ink,
  },
  level: {width: 92, flexDirection: 'row'},
  upright: {flex: 1, maxHeight: 112},
  tape: {borderRadius: '50%', backgroundColor: colors.tape},
});

export default TapeWindow;
