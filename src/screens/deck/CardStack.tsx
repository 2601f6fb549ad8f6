import type {Card} from '@tapedrop/contract';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {useDeck} from '../../stores/hooks';
import type {SwipeAction} from '../../stores/swipeStore';
import {colors, radius, space} from '../../theme';
import EmptyDeck from './EmptyDeck';
import MovingCard from './MovingCard';
import type {PlacedCard} from './useCardStack';

const USUAL_SIZE = {width: 342, height: 486};
/** How much taller than wide a card is when its cover is square. */
const NOTES_HEIGHT = 144;
/** Past this share of the cover cut off, the compact card takes over. */
const MOST_CROP = 0.15;

interface CardStackProps {
  cards: PlacedCard[];
  onSwipe(card: Card, action: SwipeAction): void;
  onWhy(card: Card): void;
}

const CardStack = ({cards, onSwipe, onWhy}: CardStackProps) => {
  const depth = useDeck(deck => Math.min(deck.cards.length, 3));
  const [{width, height}, setSize] = useState(USUAL_SIZE);
  const lift = useSharedValue(0);

  return (
    <View
      // A hidden tab measures 0.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setSize(layout)
      }
      style={[styles.stack, {maxHeight: width + NOTES_HEIGHT}]}>
      {depth === 0 && <EmptyDeck />}
      {depth > 2 && <View style={[styles.edge, styles.lowerEdge]} />}
      {depth > 1 && <View style={[styles.edge, styles.upperEdge]} />}
      {cards.map(placed => (
        <MovingCard
          key={placed.card.album.id}
          {...placed}
          width={width}
          compact={height < width * (1 - MOST_CROP) + NOTES_HEIGHT}
          lift={lift}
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
