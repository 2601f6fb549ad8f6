import fc from 'fast-check';
import {createMemoryPhone} from '../../dev/memory/memoryPhone';
import {listSlot} from '../../src/services/slots';

const listOf = (length, from = 0) => ({
  revision: length,
  items: Array.from({length}, (_, index) => ({number: from + index})),
});

test('a long list is split into small entries, and adding to its front writes one', async () => {
  const {ports, stored} = createMemoryPhone();
  const slot = listSlot(ports.storage, 'shelf');
  const list = listOf(2010);
  await slot.save(list);
  const set = jest.spyOn(ports.storage, 'set');

  const longer = {...list, items: [{number: -1}, ...list.items]};
  await slot.save(longer);

  expect(stored.size).toBe(41);
  expect(set).toHaveBeenCalledTimes(1);
  expect(await listSlot(ports.storage, 'shelf').load()).toEqual(longer);

  await slot.save(listOf(3));
  expect(stored.size).toBe(1);
});

test('a crash at any point of a save leaves the old list or the new one', async () => {
  const crashes = fc.asyncProperty(
    fc.nat(260),
    fc.nat(260),
    fc.nat(7),
    async (oldLength, newLength, writesLeft) => {
      const {storage} = createMemoryPhone().ports;
      const slot = listSlot(storage, 'outbox');
      const lists = [listOf(oldLength), listOf(newLength, 1000)];
      await slot.save(lists[0]);
      const {set} = storage;
      storage.set = (key, value) =>
        writesLeft-- > 0
          ? set(key, value)
          : Promise.reject(new Error('killed'));

      const saved = await slot.save(lists[1]).then(
        () => lists[1],
        () => lists[0],
      );

      expect(await listSlot(storage, 'outbox').load()).toEqual(saved);
    },
  );
  await fc.assert(crashes, {seed: 1994});
});
