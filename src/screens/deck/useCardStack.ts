import type {Card} from '@tapedrop/contract';
import {useCallback, useDeferredValue, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useDeck, useSwipes} from '../../stores/hooks';
import type {Swipe, SwipeAction} from '../../stores/swipeStore';
import {FLIGHT_MS, type Place} from './swipeRules';

/** Longer than the flight, which may start a few frames late. */
const LEAVING_MS = FLIGHT_MS + 150;

export interface PlacedCard {
  card: Card;
  place: Place;
  /** Where it starts from, if it is not on screen yet. */
  from?: Place;
}

const isSameAlbum = (a: Card, b?: Card) => a.album.id === b?.album.id;

/**
 * The cards to draw, bottom first. A swipe takes effect at once, and its card
 * stays here only to be seen flying away.
 */
export function useCardStack() {
  const inHand = useDeck(useShallow(deck => deck.cards.slice(0, 2)));
  const recordSwipe = useSwipes(swipes => swipes.swipe);
  const recordUndo = useSwipes(swipes => swipes.undo);
  const [leaving, setLeaving] = useState<PlacedCard[]>([]);
  const [undone, setUndone] = useState<Swipe>();
  // The top card hides a new one under it, so no swipe waits for that to be drawn.
  const drawn = useDeferredValue(inHand);

  const swipe = useCallback(
    (card: Card, action: SwipeAction) => {
      if (!recordSwipe(card.album.id, action)) {
        return;
      }
      const flight = {card, place: action};
      setUndone(undefined);
      setLeaving(all => [
        flight,
        ...all.filter(other => !isSameAlbum(other.card, card)),
      ]);
      setTimeout(
        () => setLeaving(all => all.filter(other => other !== flight)),
        LEAVING_MS,
      );
    },
    [recordSwipe],
  );

  const undo = useCallback(() => setUndone(recordUndo()), [recordUndo]);

  const [top, next] = inHand;
  const cards: PlacedCard[] = [];
  if (next && drawn.some(card => isSameAlbum(card, next))) {
    cards.push({card: next, place: 'next'});
  }
  if (top) {
    const from = isSameAlbum(top, undone?.card) ? undone?.action : undefined;
    cards.push({card: top, place: 'top', from});
  }
  cards.push(
    ...leaving.filter(({card}) => !inHand.some(own => isSameAlbum(own, card))),
  );

  return {cards, top, swipe, undo};
}
