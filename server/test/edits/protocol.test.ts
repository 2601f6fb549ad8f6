import {randomUUID} from 'node:crypto';
import {MAX_EDITS_PER_REQUEST} from '@tapedrop/contract';
import fc from 'fast-check';
import {createEditApplier} from '../../src/edits/applyEdits';
import {
  add,
  keep,
  listened,
  phoneOf,
  remove,
  skip,
  undo,
} from '../support/edits';
import {addAlbum} from '../support/rows';
import {startServerWithScene} from '../support/scene';

let server, artists, albums, phone;

beforeAll(async () => {
  ({server, artists, albums} = await startServerWithScene({now: new Date()}));
});
afterAll(() => server.stop());
beforeEach(async () => {
  phone = phoneOf(await server.addListener());
});

test('a malformed or impossible edit is refused alone', async () => {
  const good = [keep(albums[0]), keep(albums[1])];
  const bad = [
    [{id: randomUUID(), action: 'love'}, 'invalid_edit'],
    [{...keep(albums[2]), id: 'not-a-uuid'}, 'invalid_edit'],
    [add(albums[2]), 'invalid_edit'],
    [{...keep({id: 404}), id: randomUUID().toUpperCase()}, 'unknown_album'],
    [undo({id: randomUUID()}), 'unknown_swipe'],
  ];
  const {refused} = await phone.swipe(
    good[0],
    ...bad.map(([edit]) => edit),
    null,
    good[1],
  );

  expect(refused).toEqual([
    ...bad.map(([{id}, reason]) => ({id, reason})),
    {id: '', reason: 'invalid_edit'},
  ]);
  expect((await phone.shelf()).items).toMatchObject([
    {id: good[1].id},
    {id: good[0].id},
  ]);
});

test('only a swipe can be undone, and only an item marked listened', async () => {
  const [added, skipped] = [add(albums[0]), skip(albums[0])];
  await phone.editShelf(added);

  expect((await phone.swipe(skipped, undo(added))).refused).toMatchObject([
    {reason: 'unknown_swipe'},
  ]);
  expect((await phone.editShelf(listened(skipped))).refused).toMatchObject([
    {reason: 'unknown_item'},
  ]);
});

test('a replay changes nothing, even after later edits', async () => {
  const swipe = keep(albums[0]);
  await phone.swipe(swipe);
  const {revision} = await phone.unshelve(remove(swipe));

  expect(await phone.swipe(swipe)).toEqual({revision, refused: []});
  expect(await phone.shelf()).toEqual({revision, items: []});
});

test('a replay keeps its refusal when the cause has gone', async () => {
  const swipe = keep({id: 77});
  const verdict = await phone.swipe(swipe);
  await addAlbum(server.db, artists[0], {id: 77});

  expect(verdict.refused).toEqual([{id: swipe.id, reason: 'unknown_album'}]);
  expect(await phone.swipe(swipe)).toEqual(verdict);
});

test('a request racing its own retries is applied once', async () => {
  const swipes = albums.slice(0, 10).map(keep);
  const verdicts = await Promise.all(
    [1, 2, 3, 4].map(() => phone.swipe(...swipes)),
  );

  expect(verdicts).toEqual(Array(4).fill({revision: 10, refused: []}));
  expect((await phone.shelf()).items).toHaveLength(10);
});

test("another listener's ids reach nothing of theirs", async () => {
  const theirs = keep(albums[0]);
  await phone.swipe(theirs);
  const before = await phone.shelf();
  const stranger = phoneOf(await server.addListener());

  const verdicts = [
    await stranger.swipe(undo(theirs)),
    await stranger.editShelf(listened(theirs)),
    await stranger.unshelve(remove(theirs)),
    await stranger.swipe({...keep(albums[1]), id: theirs.id}),
  ];

  expect(verdicts.map(({refused}) => refused[0]?.reason)).toEqual([
    'unknown_swipe',
    'unknown_item',
    undefined,
    undefined,
  ]);
  expect(await phone.shelf()).toEqual(before);
  expect((await stranger.shelf()).items).toMatchObject([
    {album: {title: albums[1].title}},
  ]);
});

test("the shelf's revision counts exactly the edits that its items include", async () => {
  const snapshots = [];
  let swiping = true;
  const reading = (async () => {
    while (swiping) {
      snapshots.push(await phone.shelf());
    }
  })();
  for (const album of albums) {
    await phone.swipe(keep(album));
  }
  swiping = false;
  await reading;

  expect(snapshots.map(shelf => shelf.items.length)).toEqual(
    snapshots.map(shelf => shelf.revision),
  );
});

test('a request holds at most 200 edits', async () => {
  const swipes = Array.from({length: MAX_EDITS_PER_REQUEST + 1}, () =>
    skip(albums[0]),
  );
  const reply = await phone.http.post('/deck/swipes').send({swipes});

  expect(reply.status).toBe(400);
  expect(reply.body.message).toMatch(/^swipes: .*200/);
  expect((await phone.swipe(...swipes.slice(1))).revision).toBe(200);
});

test('a history ends the same whether it comes whole or edit by edit', async () => {
  const step = fc.record({
    make: fc.constantFrom(keep, keep, skip, add, undo, undo, listened, remove),
    pick: fc.nat(),
  });
  const toEdits = steps =>
    steps.reduce(
      (earlier, {make, pick}) => {
        const targets = [keep, skip, add].includes(make)
          ? albums.slice(0, 3)
          : earlier.filter(edit => edit.albumId);
        return [...earlier, make(targets[pick % targets.length])];
      },
      [keep(albums[0])],
    );

  const applyEdits = createEditApplier(server.context);

  async function getStateAfter(batches) {
    const listener = phoneOf(await server.addListener());
    for (const batch of batches) {
      await applyEdits(listener.id, batch);
    }
    const {rows: cards} = await server.db.query(
      `select album_id, state, shelf_size from deck_cards join users on id = user_id
       where user_id = $1 order by position, album_id`,
      [listener.id],
    );
    return {cards, shelf: await listener.shelf()};
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 6, maxLength: 16}).map(toEdits),
      async edits => {
        const whole = await getStateAfter([edits]);
        expect(whole.cards[0].shelf_size).toBe(whole.shelf.items.length);
        expect(await getStateAfter(edits.map(edit => [edit]))).toEqual(whole);
        expect(await getStateAfter([edits.slice(0, 4), edits])).toEqual(whole);
      },
    ),
    {seed: 2027, numRuns: 60},
  );
});
