import type {Card} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Clip} from '../services/PreviewLinks';
import {isRunning} from '../services/PreviewService';
import type {DeckState} from './deckStore';
import type {ListenerScope} from './listenerScope';
import type {PreviewState} from './previewStore';

const CARDS_PREPARED = 2;
const PREPARE_EVERY_MS = 60_000;

/** The Deck's play key. As on a tape deck it stays down: each new top card plays until it is released. */
export interface LatchState {
  pressPlay(): void;
  /** Call when the Deck comes into view; gives the function to call when it leaves. */
  enterDeck(): () => void;
}

const clipOf = (card: Card | undefined): Clip | null =>
  card?.previewTrack
    ? {albumId: card.album.id, track: card.previewTrack}
    : null;

export function createLatchStore(
  {conditions}: ListenerScope,
  deck: StoreApi<DeckState>,
  preview: StoreApi<PreviewState>,
): StoreApi<LatchState> {
  const {toggle, stop, prepare} = preview.getState();
  let latched = false;

  function pressPlay() {
    const clip = clipOf(deck.getState().cards[0]);
    if (clip) {
      toggle(clip);
      latched = isRunning(preview.getState());
    }
  }

  function prepareNextClips() {
    for (const card of deck.getState().cards.slice(0, CARDS_PREPARED)) {
      const clip = clipOf(card);
      if (clip) {
        prepare(clip);
      }
    }
  }

  function followTopCard(now: DeckState, before: DeckState) {
    if (now.cards[0]?.album.id === before.cards[0]?.album.id) {
      return;
    }
    // The key stays down over a card with no preview, and while a refill is awaited.
    const staysDown = latched;
    stop();
    latched = staysDown;
    if (latched) {
      pressPlay();
    }
    prepareNextClips();
  }

  // Pause, an interruption, a failure and the background all release the key.
  preview.subscribe(({status}) => {
    latched &&= status !== 'paused' && status !== 'idle';
  });

  function enterDeck() {
    const timer = setInterval(prepareNextClips, PREPARE_EVERY_MS);
    const stops = [
      deck.subscribe(followTopCard),
      conditions.subscribe(prepareNextClips),
      stop,
    ];
    prepareNextClips();
    return () => {
      clearInterval(timer);
      stops.forEach(end => end());
    };
  }

  return createStore<LatchState>(() => ({pressPlay, enterDeck}));
}
