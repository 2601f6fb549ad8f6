import type {KeyValueStorage} from '../types/ports';

/** One value kept on the phone. */
export interface Slot<T> {
  load(): Promise<T | null>;
  save(value: T): Promise<void>;
}

export const jsonSlot = <T>(
  storage: KeyValueStorage,
  key: string,
): Slot<T> => ({
  load: async () => JSON.parse((await storage.get(key)) ?? 'null'),
  save: value => storage.set(key, JSON.stringify(value)),
});

// Android cannot read an entry of over 2 MB.
const CHUNK_LENGTH = 50;

export interface List {
  items: unknown[];
}

interface Chunk extends List {
  id: number;
}

const sameItems = (a: unknown[], b: unknown[]) =>
  a.every((item, index) => item === b[index]);

/**
 * A value whose `items` may be many. The first few stay in the head entry and
 * the rest go into full chunks, so adding to the front rewrites the head alone.
 * Changed chunks get new keys before the head names them: a crash tears nothing.
 */
export function listSlot<T extends List>(
  storage: KeyValueStorage,
  key: string,
): Slot<T> {
  const head = jsonSlot<{value: T; chunkIds: number[]}>(storage, key);
  const keyOf = (id: number) => `${key}/${id}`;
  const chunkSlot = (id: number) => jsonSlot<unknown[]>(storage, keyOf(id));
  let stored: Chunk[] = [];

  async function loadChunk(id: number): Promise<Chunk> {
    const items = await chunkSlot(id).load();
    if (!items) {
      throw new Error(`${keyOf(id)} is missing`);
    }
    return {id, items};
  }

  async function removeUnusedChunks() {
    const used = new Set(stored.map(chunk => keyOf(chunk.id)));
    const keys = await storage.keys();
    await storage.remove(
      keys.filter(other => other.startsWith(`${key}/`) && !used.has(other)),
    );
  }

  return {
    async load() {
      const saved = await head.load();
      if (!saved) {
        return null;
      }
      stored = await Promise.all(saved.chunkIds.map(loadChunk));
      const items = [saved.value, ...stored].flatMap(part => part.items);
      return {...saved.value, items};
    },

    async save(value) {
      const inHead = value.items.length % CHUNK_LENGTH;
      const chunks: Chunk[] = [];
      let lastId = Math.max(0, ...stored.map(chunk => chunk.id));
      for (let at = inHead; at < value.items.length; at += CHUNK_LENGTH) {
        const items = value.items.slice(at, at + CHUNK_LENGTH);
        let chunk = stored.find(old => sameItems(old.items, items));
        if (!chunk) {
          chunk = {id: ++lastId, items};
          await chunkSlot(chunk.id).save(items);
        }
        chunks.push(chunk);
      }
      await head.save({
        value: {...value, items: value.items.slice(0, inHead)},
        chunkIds: chunks.map(chunk => chunk.id),
      });
      const replacedAny = stored.some(chunk => !chunks.includes(chunk));
      stored = chunks;
      if (replacedAny) {
        await removeUnusedChunks();
      }
    },
  };
}
