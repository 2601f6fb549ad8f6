import {useConditions, useDeck, useProfile, useSync} from '../../stores/hooks';

export type DeckStatus =
  'offline' | 'failed' | 'dealing' | 'building' | 'ready';

/** Combines connectivity, sync and deck state. `status` is the highest-priority condition that applies. */
export function useDeckStatus() {
  const online = useConditions(conditions => conditions.online);
  const distance = useProfile(({profile}) => profile?.distance);
  const building = useDeck(deck => deck.building);
  const isFlushing = useSync(sync => sync.isFlushing);
  const refreshing = useDeck(deck => deck.refreshing) || isFlushing;
  const stalledBy = useSync(sync => sync.stalledBy);
  const failure = useDeck(deck => deck.failure) ?? stalledBy;
  const isDealPending = useDeck(
    ({dealtAt}) => dealtAt !== null && dealtAt !== distance,
  );
  const dealing = useSync(
    sync => isDealPending && (refreshing || sync.unsentCount > 0),
  );

  function getStatus(): DeckStatus {
    if (!online) {
      return 'offline';
    }
    if (failure) {
      return 'failed';
    }
    if (dealing) {
      return 'dealing';
    }
    return building ? 'building' : 'ready';
  }

  const isDisconnected = !online || failure !== null;
  return {
    status: getStatus(),
    failure,
    refreshing,
    isDealPending,
    isDisconnected,
  };
}
