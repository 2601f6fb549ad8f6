import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Label from '../../components/Label';
import type {SwipeAction} from '../../stores/swipeStore';
import {colors, radius, space} from '../../theme';
import {DIRECTION, getSwipeProgress} from './swipeRules';

const FADE_IN_START_PROGRESS = 0.25;

interface StampProps {
  action: SwipeAction;
  offset: SharedValue<number>;
  cardWidth: number;
}

/** The label for `action`. It is opaque once `offset` passes the swipe threshold. */
const Stamp = ({action, offset, cardWidth}: StampProps) => {
  const {t} = useTranslation();
  const opacityStyle = useAnimatedStyle(() => {
    const progress =
      getSwipeProgress(offset.get(), cardWidth) * DIRECTION[action];
    return {
      opacity: interpolate(
        progress,
        [FADE_IN_START_PROGRESS, 1],
        [0, 1],
        'clamp',
      ),
    };
  });

  return (
    <Animated.View
      aria-hidden
      testID={`${action}-stamp`}
      style={[
        styles.stamp,
        action === 'keep' ? styles.keep : styles.skip,
        opacityStyle,
      ]}>
      <Label
        variant="headline"
        color="ink"
        allowFontScaling={false}
        style={styles.text}>
        {t(`deck.keys.${action}`)}
      </Label>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  stamp: {
    position: 'absolute',
    top: '16%',
    paddingVertical: space.xs,
    borderWidth: 3,
    borderColor: colors.ink,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
  // Native text clips to its own box, and the last italic glyph overhangs its advance width.
  text: {paddingHorizontal: space.lg},
  keep: {
    left: 36,
    backgroundColor: colors.yellow,
    transform: [{rotate: '-12deg'}, {scale: 1.2}],
  },
  skip: {
    right: 36,
    backgroundColor: colors.pink,
    transform: [{rotate: '12deg'}, {scale: 1.2}],
  },
});

export default memo(Stamp);
