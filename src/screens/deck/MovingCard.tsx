import type {Card} from '@tapedrop/contract';
import {memo, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';
import type {SwipeAction} from '../../stores/swipeStore';
import CardFace from './CardFace';
import Stamp from './Stamp';
import {useCardMotion} from './useCardMotion';
import type {PositionedCard} from './useCardStack';

const TILT_DEGREES_PER_WIDTH = 16;
const NEXT_CARD_SCALE = 0.94;

interface MovingCardProps extends PositionedCard {
  width: number;
  isCompact: boolean;
  dragProgress: SharedValue<number>;
  onSwipe(card: Card, action: SwipeAction): void;
  onWhy(card: Card): void;
}

const MovingCard = ({
  card,
  position,
  initialPosition = 'next',
  width,
  isCompact,
  dragProgress,
  onSwipe,
  onWhy,
}: MovingCardProps) => {
  const swipeCard = useCallback(
    (action: SwipeAction) => onSwipe(card, action),
    [card, onSwipe],
  );
  const {offsetX, offsetY, riseProgress, panGesture} = useCardMotion({
    position,
    initialPosition,
    width,
    dragProgress,
    onSwipe: swipeCard,
  });
  const isMotionReduced = useReducedMotion();
  const transformStyle = useAnimatedStyle(() => {
    const degrees = (offsetX.get() / width) * TILT_DEGREES_PER_WIDTH;
    const scale = interpolate(riseProgress.get(), [0, 1], [NEXT_CARD_SCALE, 1]);
    return {
      transform: [
        {translateX: offsetX.get()},
        {translateY: offsetY.get()},
        {rotate: `${isMotionReduced ? 0 : degrees.toFixed(2)}deg`},
        {scale: isMotionReduced ? 1 : scale},
      ],
    };
  });
  const isTop = position === 'top';

  return (
    <GestureDetector gesture={panGesture.withTestId(`drag-${card.album.id}`)}>
      <Animated.View
        testID={`${position}-card`}
        aria-hidden={!isTop}
        style={[styles.card, !isTop && styles.inert, transformStyle]}>
        <CardFace
          card={card}
          width={width}
          isCompact={isCompact}
          onSwipe={swipeCard}
          onWhy={onWhy}
        />
        <Stamp action="keep" offset={offsetX} cardWidth={width} />
        <Stamp action="skip" offset={offsetX} cardWidth={width} />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  card: {position: 'absolute', inset: 0},
  inert: {pointerEvents: 'none'},
});

export default memo(MovingCard);
