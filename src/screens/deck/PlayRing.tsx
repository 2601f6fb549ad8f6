import {memo, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {usePreview} from '../../stores/hooks';
import {colors} from '../../theme';

const SIZE = 72;
const STROKE = 5;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const LENGTH = 2 * Math.PI * RING.r;
/** Players report about four times a second, and the ring glides between reports. */
const GLIDE = {duration: 250, easing: Easing.linear};

const Arc = Animated.createAnimatedComponent(Circle);

const PlayRing = () => {
  const {t} = useTranslation();
  const played = usePreview(({positionSec, lengthSec}) =>
    Math.min(1, positionSec / lengthSec),
  );
  const drawn = useSharedValue(played);
  useEffect(
    () => drawn.set(played === 0 ? 0 : withTiming(played, GLIDE)),
    [drawn, played],
  );
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: LENGTH * (1 - drawn.get()),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('deck.keys.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(played * 100)}
      style={styles.ring}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={colors.displayDim} />
        <Arc
          {...RING}
          stroke={colors.displayLight}
          strokeDasharray={[LENGTH, LENGTH]}
          animatedProps={arc}
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {transform: [{rotate: '-90deg'}]},
});

export default memo(PlayRing);
