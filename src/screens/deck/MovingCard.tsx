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
import type {PlacedCard} from './useCardStack';

const TILT_DEGREES_PER_WIDTH = 16;
const NEXT_CARD_SCALE = 0.94;

interface MovingCardProps extends PlacedCard {
  width: number;
  compact: boolean;
  lift: SharedValue<number>;
  onSwipe(card: Card, action: SwipeAction): void;
  onWhy(card: Card): void;
}

const MovingCard = ({
  card,
  place,
  from = 'next',
  width,
  compact,
  lift,
  onSwipe,
  onWhy,
}: MovingCardProps) => {
  const swipe = useCallback(
    (action: SwipeAction) => onSwipe(card, action),
    [card, onSwipe],
  );
  const {x, y, risen, drag} = useCardMotion({
    place,
    from,
    width,
    lift,
    onSwipe: swipe,
  });
  const isCalm = useReducedMotion();
  const pose = useAnimatedStyle(() => {
    const tilt = (x.get() / width) * TILT_DEGREES_PER_WIDTH;
    const scale = interpolate(risen.get(), [0, 1], [NEXT_CARD_SCALE, 1]);
    return {
      transform: [
        {translateX: x.get()},
        {translateY: y.get()},
        {rotate: `${isCalm ? 0 : tilt}deg`},
        {scale: isCalm ? 1 : scale},
      ],
    };
  });
  const isTop = place === 'top';

  return (
    <GestureDetector gesture={drag.withTestId(`drag-${card.album.id}`)}>
      <Animated.View
        testID={`${place}-card`}
        aria-hidden={!isTop}
        style={[styles.card, !isTop && styles.untouchable, pose]}>
        <CardFace
          card={card}
          width={width}
          compact={compact}
          onSwipe={swipe}
          onWhy={onWhy}
        />
        <Stamp action="keep" offset={x} cardWidth={width} />
        <Stamp action="skip" offset={x} cardWidth={width} />
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  // With its back hidden, a browser moves the card as a layer instead of painting it again.
  card: {position: 'absolute', inset: 0, backfaceVisibility: 'hidden'},
  untouchable: {pointerEvents: 'none'},
});

export default memo(MovingCard);
