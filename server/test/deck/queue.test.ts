import {randomUUID} from 'node:crypto';
import {addAlbum, addArtist, insert} from '../support/rows';
import {startTestServer} from '../support/testServer';
import {
  addDebut,
  addScene,
  change,
  dealtIds,
  deckOf,
  idsOf,
  NOW,
  RECENT,
  swipe,
  undo,
} from './support';

let server;
beforeAll(async () => {
  server = await startTestServer({now: NOW});
});
afterAll(() => server.stop());

test('a deck is 30 cards in order of score, and the same when read again', async () => {
  const {listener, genre} = await addScene(server, 28);
  await addDebut(server.db, [genre, 'dub']);
  await addDebut(server.db, [genre, 'dub', 'ska']);
  await addDebut(server.db, [genre, 'dub', 'ska', 'soca']);

  const deck = await deckOf(listener);
  const scores = deck.cards.map(card => card.score);
  expect(deck).toMatchObject({building: false, distance: 20, revision: 0});
  expect(new Set(idsOf(deck)).size).toBe(30);
  expect(new Set(scores).size).toBeGreaterThan(1);
  expect(scores).toEqual(scores.toSorted((a, b) => b - a));
  expect(await deckOf(listener)).toEqual(deck);
});

test('a refill waits until fewer than 5 remain, and goes under them', async () => {
  const {listener} = await addScene(server, 60);
  const first = await dealtIds(listener);

  await swipe(listener, 'skip', first.slice(0, 25));
  expect(await dealtIds(listener)).toEqual(first.slice(25));

  await swipe(listener, 'skip', [first[25]]);
  const refilled = await dealtIds(listener);
  expect(refilled).toHaveLength(30);
  expect(refilled.filter(id => first.includes(id))).toEqual(first.slice(26));
  expect(refilled.slice(0, 4)).toEqual(first.slice(26));
});

test('a catalogue of 40 albums is out of tapes only after all 40', async () => {
  const {listener, albums} = await addScene(server, 40, {distance: 100});
  const first = await dealtIds(listener);
  await swipe(listener, 'skip', first);
  const second = await dealtIds(listener);
  await swipe(listener, 'keep', second);

  expect(first).toHaveLength(30);
  expect([...first, ...second].sort()).toEqual(albums.map(album => album.id));
  expect(await dealtIds(listener)).toEqual([]);
});

test('a change of distance deals again and leaves swiped cards alone', async () => {
  const {listener} = await addScene(server, 80, {distance: 0});
  const [kept, skipped, ...near] = await dealtIds(listener);
  await swipe(listener, 'keep', [kept]);
  await swipe(listener, 'skip', [skipped]);
  const swiped = () =>
    server.db.query(
      "select * from deck_cards where user_id = $1 and state <> 'queued' order by state",
      [listener.id],
    );
  const before = (await swiped()).rows;

  const {body: profile} = await change(listener, {distance: 100});
  const far = await deckOf(listener);

  expect(far).toMatchObject({distance: 100, revision: profile.revision});
  expect(far.cards).toHaveLength(30);
  expect(idsOf(far).filter(id => near.includes(id))).toEqual([]);
  expect(before.map(row => row.album_id)).toEqual([kept, skipped]);
  expect((await swiped()).rows).toEqual(before);
});

test('undone cards lie on top of a new deal, in their order', async () => {
  const {listener} = await addScene(server, 80);
  const swiped = (await dealtIds(listener)).slice(0, 6);
  const swipeIds = await swipe(listener, 'skip', swiped);

  await undo(listener, swipeIds.slice(3).reverse());
  await change(listener, {distance: 100});
  await undo(listener, swipeIds.slice(0, 3).reverse());
  const deck = await deckOf(listener);

  expect(idsOf(deck).slice(0, 6)).toEqual(swiped);
  expect(deck.cards).toHaveLength(30);
  expect(deck.cards[0].score).toBeCloseTo(0.4, 6);
  expect(deck.cards[0].reasons[0].kind).toBe('genre');
});

test('an undone card with no link left says that it was restored', async () => {
  const {listener} = await addScene(server, 2);
  const [undone, other] = await dealtIds(listener);
  const swipeIds = await swipe(listener, 'skip', [undone]);
  await server.db.query(
    "update albums set genres = '{polka}' where id = any($1)",
    [[undone, other]],
  );
  await undo(listener, swipeIds);

  expect((await deckOf(listener)).cards).toMatchObject([
    {album: {id: String(undone)}, reasons: [{kind: 'restored'}]},
  ]);
});

test('a card leaves once its album is hidden, re-dated or shelved elsewhere', async () => {
  const {listener} = await addScene(server, 10);
  const [hidden, old, shelved, ...rest] = await dealtIds(listener);
  await server.db.query(
    "update albums set hidden_reason = 'live' where id = $1",
    [hidden],
  );
  await server.db.query(
    "update albums set release_date = '2009-05-01' where id = $1",
    [old],
  );
  await listener.http
    .post('/shelf')
    .send({
      edits: [
        {
          id: randomUUID(),
          action: 'add',
          albumId: String(shelved),
          source: 'friday',
        },
      ],
    })
    .expect(200);

  expect(await dealtIds(listener)).toEqual(rest);
});

test('undoing a keep undoes its effect', async () => {
  const {listener, genre} = await addScene(server, 70, {distance: 0});
  const addNeighbour = async columns =>
    addAlbum(server.db, await addArtist(server.db, columns), {
      genres: [genre],
      release_date: RECENT,
    });
  const neighbour = await addNeighbour();
  const kept = await addNeighbour({related_ids: [neighbour.artist_id]});
  const dealAgain = async () => {
    await change(listener, {distance: 1});
    await change(listener, {distance: 0});
    return (await deckOf(listener)).cards;
  };
  const shelfReasons = cards =>
    cards.flatMap(card => card.reasons).filter(({kind}) => kind === 'shelf');
  const before = await dealAgain();

  const swipeIds = await swipe(listener, 'keep', [kept.id]);
  expect(shelfReasons(await dealAgain())).toMatchObject([
    {artist: {name: kept.artist_name}, sameArtist: false},
  ]);

  await undo(listener, swipeIds);
  expect(shelfReasons((await deckOf(listener)).cards)).toEqual([]);
  expect(await dealAgain()).toEqual(before);
});

test('a card plays the best-ranked track that has a preview, if any', async () => {
  const {listener, albums} = await addScene(server, 2);
  const addTrack = (album, position, rank, preview_url) =>
    insert(server.db, 'tracks', {
      album_id: album.id,
      position,
      title: `Track ${position}`,
      duration_sec: 200,
      rank,
      preview_url,
    });
  await addTrack(albums[0], 1, 900, null);
  await addTrack(albums[0], 2, 100, 'https://clips.example/2');
  await addTrack(albums[0], 3, 500, 'https://clips.example/3');
  await addTrack(albums[1], 1, 900, null);

  const {cards} = await deckOf(listener);
  const trackOf = ({id}) =>
    cards.find(card => card.album.id === String(id)).previewTrack;
  expect(trackOf(albums[0])).toMatchObject({
    position: 3,
    previewUrl: 'https://clips.example/3',
  });
  expect(trackOf(albums[1])).toBeNull();
});
