import {useConditions, useDeck, useProfile, useSync} from '../../stores/hooks';

export type DeckStatus =
  'offline' | 'failed' | 'dealing' | 'building' | 'ready';

/** What stands between the listener and fresh cards, most pressing first. */
export function useDeckStatus() {
  const online = useConditions(conditions => conditions.online);
  const distance = useProfile(({profile}) => profile?.distance);
  const building = useDeck(deck => deck.building);
  const refreshing = useDeck(deck => deck.refreshing);
  const stalledBy = useSync(sync => sync.stalledBy);
  const failure = useDeck(deck => deck.failure) ?? stalledBy;
  const awaitsDeal = useDeck(
    ({dealtAt}) => dealtAt !== null && dealtAt !== distance,
  );
  const dealing = useSync(
    sync => awaitsDeal && (refreshing || sync.unsentCount > 0),
  );

  function statusNow(): DeckStatus {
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

  const isCutOff = !online || failure !== null;
  return {status: statusNow(), failure, refreshing, awaitsDeal, isCutOff};
}
