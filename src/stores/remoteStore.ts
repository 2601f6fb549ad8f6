import {createStore, type StoreApi} from 'zustand/vanilla';
import {reasonOf} from '../services/Failure';
import type {Unsubscribe} from '../types/ports';
import {canSync} from './conditionsStore';
import type {ListenerScope} from './listenerScope';
import type {Freshness} from './mirror';

const POLL_MS = 3000;

/** A reply of the server that no edit changes. */
export interface Remote<Value> extends Freshness {
  value: Value | null;
  /** Never rejects. Of calls that overlap, the last one counts. */
  refresh(fetchInstead?: () => Promise<Value>): Promise<void>;
  /** Fetches it now and keeps it fresh. */
  watch(): Unsubscribe;
}

export type RemoteStore<Value> = StoreApi<Remote<Value>>;

export function createRemoteStore<Value extends object>(
  {conditions, onSync, onClose}: ListenerScope,
  fetchValue: () => Promise<Value>,
  cachedValue: Value | null = null,
): RemoteStore<Value> {
  let watcherCount = 0;
  let latestRequestId = 0;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  async function refreshIfWatched() {
    if (watcherCount > 0 && canSync(conditions.getState())) {
      await refresh();
    }
  }

  async function refresh(fetchOnce = fetchValue) {
    const requestId = ++latestRequestId;
    clearTimeout(pollTimer);
    store.setState({refreshing: true});
    const result = await fetchOnce().then(
      value => ({value, failure: null}),
      error => ({failure: reasonOf(error)}),
    );
    if (requestId === latestRequestId) {
      store.setState({...result, refreshing: false});
      const {value} = store.getState();
      if (value && 'building' in value && value.building) {
        pollTimer = setTimeout(refreshIfWatched, POLL_MS);
      }
    }
  }

  const store = createStore<Remote<Value>>((_set, get) => ({
    value: cachedValue,
    refreshing: false,
    failure: null,
    refresh,
    watch() {
      watcherCount++;
      if (!get().refreshing) {
        void refresh();
      }
      return () => {
        watcherCount--;
      };
    },
  }));

  onSync(refreshIfWatched);
  onClose(() => {
    latestRequestId++;
    clearTimeout(pollTimer);
  });
  return store;
}

/** Gives the store of each key. The values fetched last stay on the phone, up to `capacity`. */
export async function openRemoteStores<Key, Value extends object>(
  scope: ListenerScope,
  cache: {name: string; capacity: number},
  fetch: (key: Key) => Promise<Value>,
): Promise<(key: Key) => RemoteStore<Value>> {
  const slot = scope.storage.cache<[Key, Value][]>(cache.name);
  const values = new Map(await slot.load());
  const stores = new Map<Key, RemoteStore<Value>>();

  function open(key: Key) {
    const store = createRemoteStore(scope, () => fetch(key), values.get(key));
    store.subscribe(({value}, before) => {
      if (value && value !== before.value) {
        values.delete(key);
        values.set(key, value);
        void slot.save([...values].slice(-cache.capacity));
      }
    });
    stores.set(key, store);
    return store;
  }

  return key => stores.get(key) ?? open(key);
}
