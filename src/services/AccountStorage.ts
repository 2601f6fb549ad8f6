import type {Change} from '../types/changes';
import type {KeyValueStorage} from '../types/ports';
import {jsonSlot, listSlot, type List, type Slot} from './slots';
import {takeTurns} from './takeTurns';

/** Part of every key. Raising it needs a migration of the outbox. */
const FORMAT = 'v1';

/** What the phone keeps for one account. Writes land in the order they were asked for. */
export interface AccountStorage {
  outbox: Slot<{items: Change[]}>;
  /** Caches never reject: the server can always fill them again. */
  cache<T>(name: string): Slot<T>;
  listCache<T extends List>(name: string): Slot<T>;
  /** Ignores later writes, such as a late reply's, and waits for earlier ones. */
  close(): Promise<void>;
  eraseAllButUnsentEdits(): Promise<void>;
  erase(): Promise<void>;
}

export function openAccountStorage(
  storage: KeyValueStorage,
  userId: string,
): AccountStorage {
  const accountPrefix = `${FORMAT}/${userId}/`;
  const cachePrefix = `${accountPrefix}cache/`;
  const outboxKey = `${accountPrefix}outbox`;
  const outbox = listSlot<{items: Change[]}>(storage, outboxKey);
  const inTurn = takeTurns();
  let closed = false;
  let cachesEvicted = false;

  async function removeUnder(prefix: string) {
    const keys = await storage.keys();
    await storage.remove(keys.filter(key => key.startsWith(prefix)));
  }

  const write = (task: () => Promise<void>) =>
    closed ? Promise.resolve() : inTurn(task);

  const asCache = <T>(slot: Slot<T>): Slot<T> => ({
    load: () => slot.load().catch(() => null),
    save: value =>
      write(async () => (cachesEvicted ? undefined : slot.save(value))).catch(
        () => {},
      ),
  });

  async function saveOutbox(value: {items: Change[]}) {
    try {
      await outbox.save(value);
    } catch {
      // Storage is full, and edits matter more than any cache.
      cachesEvicted = true;
      await removeUnder(cachePrefix);
      await outbox.save(value);
    }
  }

  async function removeAllButUnsentEdits() {
    const unsent = await outbox.load();
    await removeUnder(unsent?.items.length ? cachePrefix : accountPrefix);
  }

  return {
    outbox: {load: outbox.load, save: value => write(() => saveOutbox(value))},
    cache: name => asCache(jsonSlot(storage, cachePrefix + name)),
    listCache: name => asCache(listSlot(storage, cachePrefix + name)),
    close() {
      closed = true;
      return inTurn(async () => {});
    },
    eraseAllButUnsentEdits: () => inTurn(removeAllButUnsentEdits),
    erase: () => inTurn(() => removeUnder(accountPrefix)),
  };
}
