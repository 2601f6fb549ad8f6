import {
  REFILL_BELOW,
  type Card,
  type Deck,
  type Profile,
} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Change} from '../types/changes';
import {applyToDeck, withOnTop} from './applyChange';
import type {ListenerScope} from './listenerScope';
import {createMirror, type Freshness} from './mirror';
import type {ProfileState} from './profileStore';

export interface DeckState extends Freshness {
  /** Top card first. */
  cards: Card[];
  /** The distance that the cards were dealt at; null before the first deal. */
  dealtAt: number | null;
  /** Imports for this listener are still running. */
  building: boolean;
  /** The server has nothing left to deal, as opposed to a refill being on its way. */
  exhausted: boolean;
  refresh(): Promise<void>;
}

const tasteOf = (profile: Profile | null) =>
  profile?.onboarded
    ? [...profile.genres, ...profile.artists.map(({id}) => id)].join()
    : '';

const movesSlider = (change: Change) =>
  change.action === 'prefer' && 'distance' in change.preferences;

export async function openDeckStore(
  scope: ListenerScope,
  profileStore: StoreApi<ProfileState>,
): Promise<StoreApi<DeckState>> {
  const store = createStore<DeckState>(() => ({
    cards: [],
    dealtAt: null,
    building: false,
    exhausted: false,
    refreshing: false,
    failure: null,
    refresh: () => mirror.refresh(),
  }));
  let tasteRevision = 0;
  let exhausted = false;

  function reconcile(dealt: Deck, shown: Deck | null): Deck | null {
    if (shown && scope.outbox.pending().some(movesSlider)) {
      return null;
    }
    exhausted = dealt.cards.length === 0 && !dealt.building;
    // Finished imports deal again under the server's top card, which may be a few swipes behind ours.
    const sameDeal =
      shown?.building &&
      shown.revision >= tasteRevision &&
      shown.distance === dealt.distance;
    return sameDeal && shown.cards[0]
      ? withOnTop(dealt, shown.cards[0])
      : dealt;
  }

  const mirror = createMirror<Deck>(scope, {
    slot: scope.storage.cache('deck'),
    fetch: scope.backend.getDeck,
    reconcile,
    apply: applyToDeck,
    isUnfinished: deck => deck.building,
    onChange: (deck, freshness): void =>
      store.setState({
        ...(deck && {
          cards: deck.cards,
          dealtAt: deck.distance,
          building: deck.building,
        }),
        ...freshness,
        exhausted,
      }),
  });

  scope.outbox.watch(event => {
    const runsLow = store.getState().cards.length < REFILL_BELOW;
    if (
      event.type === 'settled' &&
      (runsLow || event.accepted.some(movesSlider))
    ) {
      void mirror.refresh();
    }
  });

  profileStore.subscribe(({profile}, before) => {
    if (
      profile &&
      before.profile &&
      profile !== before.profile &&
      tasteOf(profile) !== tasteOf(before.profile)
    ) {
      tasteRevision = profile.revision;
      exhausted = false;
      void mirror.refresh();
    }
  });

  await mirror.loadCache();
  return store;
}
