import type {Card} from '@tapedrop/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useDeck} from '../../stores/hooks';
import type {SwipeAction} from '../../stores/swipeStore';
import {colors, radius, space} from '../../theme';
import EmptyDeck from './EmptyDeck';
import MovingCard from './MovingCard';
import type {PositionedCard} from './useCardStack';

const INITIAL_SIZE = {width: 342, height: 486};
/** A card's height minus its width, when its cover is square. */
const NOTES_HEIGHT = 144;
/** A card uses the compact layout if more of its cover would be cropped. */
const MAX_COVER_CROP_RATIO = 0.15;

interface CardStackProps {
  cards: PositionedCard[];
  onSwipe(card: Card, action: SwipeAction): void;
  onWhy(card: Card): void;
}

const CardStack = ({cards, onSwipe, onWhy}: CardStackProps) => {
  const depth = useDeck(deck => Math.min(deck.cards.length, 3));
  const [{width, height}, setSize] = useState(INITIAL_SIZE);
  const dragProgress = useSharedValue(0);

  return (
    <View
      // An inactive tab reports a width of 0.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize(layout)
      }
      style={[styles.stack, {maxHeight: width + NOTES_HEIGHT}]}>
      {depth === 0 && <EmptyDeck width={width} height={height} />}
      {depth > 2 && <View style={[styles.edge, styles.lowerEdge]} />}
      {depth > 1 && <View style={[styles.edge, styles.upperEdge]} />}
      {cards.map(positionedCard => (
        <MovingCard
          key={positionedCard.card.album.id}
          {...positionedCard}
          width={width}
          isCompact={height < width * (1 - MAX_COVER_CROP_RATIO) + NOTES_HEIGHT}
          dragProgress={dragProgress}
          onSwipe={onSwipe}
          onWhy={onWhy}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {flex: 1, zIndex: 1, marginHorizontal: space.sm},
  edge: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.md,
    backgroundColor: colors.paperRule,
  },
  upperEdge: {transform: [{translateY: 3}, {rotate: '-1.8deg'}]},
  lowerEdge: {opacity: 0.75, transform: [{translateY: 5}, {rotate: '2.4deg'}]},
});

export default CardStack;
