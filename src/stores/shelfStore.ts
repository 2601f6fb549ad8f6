import type {Album, Shelf, ShelfItem, ShelfSource} from '@tapedrop/contract';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {applyToShelf} from './applyChange';
import type {ListenerScope} from './listenerScope';
import {createMirror, type Freshness} from './mirror';

export interface ShelfState extends Freshness {
  /** Newest first; null until the cache or the server has answered. */
  items: ShelfItem[] | null;
  refresh(): Promise<void>;
  add(album: Album, source: ShelfSource): void;
  setListened(item: ShelfItem, listened: boolean): void;
  remove(item: ShelfItem): void;
}

export const newShelfItem = (
  editId: string,
  album: Album,
  source: ShelfSource,
): ShelfItem => ({
  id: editId,
  album,
  source,
  addedAt: new Date().toISOString(),
  listened: false,
  listenedAt: null,
});

export async function openShelfStore(
  scope: ListenerScope,
): Promise<StoreApi<ShelfState>> {
  const {outbox, ports} = scope;

  const store = createStore<ShelfState>(() => ({
    items: null,
    refreshing: false,
    failure: null,
    refresh: () => mirror.refresh(),

    add(album, source) {
      const id = ports.device.newUuid();
      const item = newShelfItem(id, album, source);
      outbox.add({id, action: 'add', albumId: album.id, source, local: {item}});
    },

    setListened(item, listened) {
      const listenedAt = listened ? new Date().toISOString() : null;
      outbox.add({
        id: ports.device.newUuid(),
        action: 'listened',
        itemId: item.id,
        listened,
        local: {albumId: item.album.id, listenedAt},
      });
    },

    remove(item) {
      outbox.add({
        id: ports.device.newUuid(),
        action: 'remove',
        itemId: item.id,
        local: {albumId: item.album.id},
      });
    },
  }));

  const mirror = createMirror<Shelf>(scope, {
    slot: scope.storage.listCache('shelf'),
    fetch: scope.backend.getShelf,
    apply: applyToShelf,
    onChange: (shelf, freshness): void =>
      store.setState({items: shelf?.items ?? null, ...freshness}),
  });

  await mirror.loadCache();
  return store;
}
