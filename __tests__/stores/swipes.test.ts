import {cardOf, cardsOf} from '../../dev/memory/fixtures';
import {settle, startStores} from '../support/startStores';
import {createWorld} from '../support/world';

test('case 6: five quick swipes, one fired twice, are five albums in order', async () => {
  const {app, server, phone} = await startStores();

  for (const albumId of ['101', '102', '102', '103', '104', '105']) {
    app.swipes.swipe(albumId, 'keep');
    await settle(150);
  }

  expect(server.edits.map(edit => edit.albumId)).toEqual([
    '101',
    '102',
    '103',
    '104',
    '105',
  ]);
  expect(phone.hapticTicks).toBe(5);
});

test('case 7: keep, undo and skip offline leave the album skipped', async () => {
  const {app, server, swipe, top, shelved, goOffline, goOnline} =
    await startStores();
  goOffline();

  swipe('keep');
  app.swipes.undo();
  swipe('skip');
  await settle();
  expect([top(), shelved(), app.sync.unsentCount]).toEqual(['Album 2', [], 3]);

  goOnline();
  await settle();
  expect(server.edits.map(edit => edit.action)).toEqual([
    'keep',
    'undo',
    'skip',
  ]);
  expect([top(), shelved(), app.sync.unsentCount]).toEqual(['Album 2', [], 0]);
});

test('case 8: a slow refill arrives by itself, and undo works throughout', async () => {
  const {app, server, swipe, top} = await startStores(
    createWorld({cards: cardsOf(1)}),
  );
  server.data.cards = cardsOf(30);
  const deliverRefill = server.hold('getDeck');

  swipe('skip');
  await settle(1000);
  expect(app.deck).toMatchObject({cards: [], exhausted: false});

  app.swipes.undo();
  expect(top()).toBe('Album 1');
  await settle(2000);
  deliverRefill();
  await settle();
  expect(top()).toBe('Album 1');
  expect(app.deck.cards).toHaveLength(30);
});

test('case 9: keep on an empty deck records nothing', async () => {
  const {app, server, phone, swipe} = await startStores(
    createWorld({cards: []}),
  );

  expect(swipe('keep')).toBe(false);
  await settle();

  expect([server.edits, phone.hapticTicks, app.deck.exhausted]).toEqual([
    [],
    0,
    true,
  ]);
});

test('a refill is asked for only when fewer than five cards remain', async () => {
  const {server, swipe} = await startStores(createWorld({cards: cardsOf(6)}));

  swipe('skip');
  await settle();
  expect(server.requestsTo('getDeck')).toHaveLength(1);

  swipe('skip');
  await settle();
  expect(server.requestsTo('getDeck')).toHaveLength(2);
});

test('undo goes twelve swipes back after a sync, a slider move and a restart', async () => {
  const {app, swipe, top, shelved, restart} = await startStores();
  for (let count = 0; count < 12; count++) {
    swipe(count % 2 ? 'skip' : 'keep');
  }
  app.profile.prefer({distance: 70});
  await restart();

  for (let number = 12; number > 0; number--) {
    expect(app.swipes.undo().action).toBe(number % 2 ? 'keep' : 'skip');
    expect(top()).toBe(`Album ${number}`);
  }
  expect(shelved()).toEqual([]);
  expect(app.swipes.undo()).toBeUndefined();
});

test('a deck that was read before a swipe never brings the card back', async () => {
  const {app, server, swipe, top} = await startStores();
  const deliverOldDeck = server.hold('getDeck');
  app.deck.refresh();
  await settle();
  swipe('skip');
  await settle();

  deliverOldDeck();
  server.hold('getDeck');
  await settle();

  expect(top()).toBe('Album 2');
});

test('the late reply to an earlier slider position is ignored', async () => {
  const {app, server, top} = await startStores();
  const deliverLateDeck = server.hold('getDeck');
  server.data.cards = [cardOf(40)];
  app.profile.prefer({distance: 40});
  await settle();

  const deliverSecondMove = server.hold('changeProfile');
  server.data.cards = [cardOf(90)];
  app.profile.prefer({distance: 90});
  await settle();
  deliverLateDeck();
  await settle();
  expect(top()).toBe('Album 1');

  deliverSecondMove();
  await settle();
  expect([top(), app.deck.dealtAt]).toEqual(['Album 90', 90]);
});

test('the card in hand stays on top when finished imports deal the deck again', async () => {
  const {app, server} = await startStores(createWorld({building: true}));

  Object.assign(server.data, {
    building: false,
    cards: [cardOf(50), cardOf(51)],
  });
  await settle(60_000);

  expect(app.deck.cards.map(card => card.album.title)).toEqual([
    'Album 1',
    'Album 50',
    'Album 51',
  ]);
  expect(server.requestsTo('getDeck')).toHaveLength(2);
});

test('a change of follows replaces every card', async () => {
  const {app, server, top} = await startStores(createWorld({building: true}));

  server.data.cards = [cardOf(50)];
  await app.profile.save({follow: ['4']});
  await settle();

  expect(top()).toBe('Album 50');
});
