import type {Card} from '@tapedrop/contract';
import {useCallback, useDeferredValue, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useDeck, useSwipes} from '../../stores/hooks';
import type {Swipe, SwipeAction} from '../../stores/swipeStore';
import {EXIT_DURATION_MS, type CardPosition} from './swipeRules';

/** The exit animation may start a few frames after the swipe. */
const UNMOUNT_DELAY_MS = EXIT_DURATION_MS + 150;

export interface PositionedCard {
  card: Card;
  position: CardPosition;
  /** The position that the card animates from when it mounts. */
  initialPosition?: CardPosition;
}

const isSameAlbum = (a: Card, b?: Card) => a.album.id === b?.album.id;

/**
 * Returns the cards to render, bottom first. A swipe updates the store
 * synchronously, and its card stays mounted only for the exit animation.
 */
export function useCardStack() {
  const topTwoCards = useDeck(useShallow(deck => deck.cards.slice(0, 2)));
  const recordSwipe = useSwipes(swipes => swipes.swipe);
  const recordUndo = useSwipes(swipes => swipes.undo);
  const [exitingCards, setExitingCards] = useState<PositionedCard[]>([]);
  const [undoneSwipe, setUndoneSwipe] = useState<Swipe>();
  // The top card covers the next one, so mounting that is deferred and never delays a swipe.
  const deferredCards = useDeferredValue(topTwoCards);

  const swipeCard = useCallback(
    (card: Card, action: SwipeAction) => {
      if (!recordSwipe(card.album.id, action)) {
        return;
      }
      const exitingCard = {card, position: action};
      setUndoneSwipe(undefined);
      setExitingCards(previous => [
        exitingCard,
        ...previous.filter(other => !isSameAlbum(other.card, card)),
      ]);
      setTimeout(
        () =>
          setExitingCards(previous =>
            previous.filter(other => other !== exitingCard),
          ),
        UNMOUNT_DELAY_MS,
      );
    },
    [recordSwipe],
  );

  const undoSwipe = useCallback(
    () => setUndoneSwipe(recordUndo()),
    [recordUndo],
  );

  const [topCard, nextCard] = topTwoCards;
  const cards: PositionedCard[] = [];
  if (nextCard && deferredCards.some(card => isSameAlbum(card, nextCard))) {
    cards.push({card: nextCard, position: 'next'});
  }
  if (topCard) {
    const initialPosition = isSameAlbum(topCard, undoneSwipe?.card)
      ? undoneSwipe?.action
      : undefined;
    cards.push({card: topCard, position: 'top', initialPosition});
  }
  cards.push(
    ...exitingCards.filter(
      ({card}) => !topTwoCards.some(other => isSameAlbum(other, card)),
    ),
  );

  return {cards, topCard, swipeCard, undoSwipe};
}
