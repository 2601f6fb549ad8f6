import {MAX_EDITS_PER_REQUEST} from '@tapedrop/contract';
import {lockListener} from '../../src/auth/lockListener';
import {inTransaction} from '../../src/database/pool';
import {createEditApplier} from '../../src/edits/applyEdits';
import {createEditBatcher} from '../../src/edits/editBatcher';
import {keep, phoneOf, remove, skip} from '../support/edits';
import {addAlbum, addArtist} from '../support/rows';
import {startTestServer} from '../support/testServer';

describe('createEditBatcher', () => {
  const listUserIds = async batch => [...batch.keys()];
  const createEdits = count => Array.from({length: count}, () => skip({id: 1}));

  test('requests that arrive during a batch share the next one', async () => {
    let laterResults;
    const addToBatch = createEditBatcher(batch => {
      laterResults ??= ['b', 'c'].map(id => addToBatch(id, createEdits(1)));
      return listUserIds(batch);
    });

    expect(await addToBatch('a', createEdits(1))).toEqual(['a']);
    expect(await Promise.all(laterResults)).toEqual([
      ['b', 'c'],
      ['b', 'c'],
    ]);
  });

  test('a batch holds at most MAX_EDITS_PER_REQUEST edits', async () => {
    const addToBatch = createEditBatcher(listUserIds);
    const results = await Promise.all([
      addToBatch('a', createEdits(MAX_EDITS_PER_REQUEST - 1)),
      addToBatch('b', createEdits(1)),
      addToBatch('c', createEdits(1)),
    ]);

    expect(results).toEqual([['a', 'b'], ['a', 'b'], ['c']]);
  });

  test('a failed batch does not fail the next one', async () => {
    const addToBatch = createEditBatcher(
      jest.fn(listUserIds).mockRejectedValueOnce(new Error('connection lost')),
    );

    await expect(addToBatch('a', createEdits(1))).rejects.toThrow(
      'connection lost',
    );
    expect(await addToBatch('b', createEdits(1))).toEqual(['b']);
  });
});

describe('two listeners in one batch', () => {
  let server, applyEdits, albums, first, second;

  beforeAll(async () => {
    server = await startTestServer();
    applyEdits = createEditApplier(server.context);
    const artist = await addArtist(server.db);
    albums = [
      await addAlbum(server.db, artist),
      await addAlbum(server.db, artist),
    ];
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    first = phoneOf(await server.addListener());
    second = phoneOf(await server.addListener());
  });

  const listShelvedIds = async listener =>
    (await listener.shelf()).items.map(item => Number(item.album.id));

  test('may use the same edit id', async () => {
    const swipe = keep(albums[0]);
    await Promise.all([
      applyEdits(first.id, [swipe]),
      applyEdits(second.id, [{...keep(albums[1]), id: swipe.id}]),
    ]);

    expect(await listShelvedIds(first)).toEqual([albums[0].id]);
    expect(await listShelvedIds(second)).toEqual([albums[1].id]);
  });

  test("do not remove each other's item for the same album", async () => {
    const swipe = keep(albums[0]);
    await first.swipe(swipe);
    await second.swipe(swipe);
    await Promise.all([
      applyEdits(first.id, [remove(swipe)]),
      applyEdits(second.id, [skip(albums[1])]),
    ]);

    expect(await listShelvedIds(first)).toEqual([]);
    expect(await listShelvedIds(second)).toEqual([albums[0].id]);
  });

  test("do not wait for each other's lock", async () => {
    let blockedResult;
    await inTransaction(server.db, async tx => {
      await lockListener(tx, first.id);
      blockedResult = applyEdits(first.id, [keep(albums[0])]);
      await applyEdits(second.id, [keep(albums[0])]);

      expect(await listShelvedIds(first)).toEqual([]);
      expect(await listShelvedIds(second)).toEqual([albums[0].id]);
    });
    await blockedResult;

    expect(await listShelvedIds(first)).toEqual([albums[0].id]);
  });

  test('fail separately when one account has been deleted', async () => {
    await first.http.delete('/me').expect(204);
    const outcomes = await Promise.allSettled(
      [first, second].map(({id}) => applyEdits(id, [keep(albums[0])])),
    );

    expect(outcomes).toMatchObject([
      {reason: {code: 'unauthorized'}},
      {status: 'fulfilled'},
    ]);
  });
});
