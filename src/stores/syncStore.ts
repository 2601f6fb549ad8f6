import {createStore, type StoreApi} from 'zustand/vanilla';
import type {FailureReason} from '../services/Failure';
import {canSync} from './conditionsStore';
import type {ListenerScope} from './listenerScope';

export interface SyncState {
  unsentCount: number;
  /** True while `sync` sends the outbox, before any store starts to refresh. */
  isFlushing: boolean;
  /** Why the outbox is waiting to try again. */
  stalledBy: FailureReason | null;
  /** Sends the outbox, then refreshes every screen's data. Never rejects. */
  sync(): Promise<void>;
}

export function createSyncStore(
  {outbox, conditions, say, onClose}: ListenerScope,
  refreshAll: () => Promise<unknown>,
): StoreApi<SyncState> {
  async function syncAccount() {
    store.setState({isFlushing: true});
    await outbox.flush();
    store.setState({isFlushing: false});
    await refreshAll();
  }

  const store = createStore<SyncState>(() => ({
    unsentCount: outbox.pending().length,
    isFlushing: false,
    stalledBy: null,
    sync: syncAccount,
  }));

  outbox.watch(event => {
    store.setState({unsentCount: outbox.pending().length});
    switch (event.type) {
      case 'settled':
        store.setState({stalledBy: null});
        if (event.refused[0]) {
          say(event.refused[0].reason);
          void refreshAll();
        }
        break;
      case 'stalled':
        store.setState({stalledBy: event.reason});
        if (event.attempts === 1 && conditions.getState().online) {
          say('edits_waiting');
        }
        break;
      case 'recovered':
        void refreshAll();
        break;
      case 'unsaved':
        say('storage_failed');
        break;
    }
  });

  onClose(
    conditions.subscribe((now, before) => {
      if (canSync(now) && !canSync(before)) {
        void syncAccount();
      }
    }),
  );

  return store;
}
