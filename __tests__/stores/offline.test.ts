import {albumOf} from '../../dev/memory/fixtures';
import {TEST_CODE} from '../../dev/memory/memoryBackend';
import {newShelfItem} from '../../src/stores/shelfStore';
import {settle, startStores} from '../support/startStores';
import {createWorld} from '../support/world';

const shelfOf = length =>
  Array.from({length}, (_, index) =>
    newShelfItem(`item-${index}`, albumOf(1000 + index), 'deck'),
  );

test('a cold start with no network shows the cached deck and shelf, sent and unsent edits included', async () => {
  const {swipe, top, shelved, goOffline, restart} = await startStores();
  swipe('keep');
  await settle();
  goOffline();
  swipe('keep');

  await restart();

  expect(top()).toBe('Album 3');
  expect(shelved()).toEqual(['Album 2', 'Album 1']);
});

test('a slow server holds up neither the cached deck nor a swipe', async () => {
  const {app, server, swipe, top, restart} = await startStores();
  server.hold('everything');

  await restart();
  swipe('keep');
  await settle();
  swipe('skip');
  await settle();

  expect([top(), app.deck.refreshing]).toEqual(['Album 3', true]);
  expect(server.requestsTo('sendSwipes')).toHaveLength(1);
});

test.each(['timeout', 'rate_limited', 'internal', 'invalid_request'])(
  'after %s an edit stays, one message shows, and the queue drains by itself',
  async reason => {
    const {app, server, swipe, shelved, message} = await startStores();
    server.fail('sendSwipes', reason);

    swipe('keep');
    await settle();
    expect([message(), shelved()]).toEqual(['edits_waiting', ['Album 1']]);
    app.toast.dismiss();
    await settle(60_000);
    expect(message()).toBeUndefined();
    expect(server.requestsTo('sendSwipes').length).toBeLessThan(10);

    server.mend();
    await settle(30_000);
    expect([server.edits.length, app.sync.unsentCount]).toEqual([1, 0]);
  },
);

test('a refused edit is dropped alone, with a message', async () => {
  const {app, server, swipe, shelved, message} = await startStores();
  const {sendSwipes} = server.calls;
  server.calls.sendSwipes = async ([first, ...rest]) => ({
    ...(await sendSwipes(rest)),
    refused: [{id: first.id, reason: 'unknown_album'}],
  });

  swipe('keep');
  swipe('keep');
  await settle();

  expect([message(), shelved(), app.sync.unsentCount]).toEqual([
    'unknown_album',
    ['Album 2'],
    0,
  ]);
  expect(app.swipes.history).toHaveLength(1);
});

test('a long queue goes in bounded requests', async () => {
  const {app, server, goOffline, goOnline, restart} = await startStores(
    createWorld({shelf: shelfOf(450)}),
  );
  goOffline();
  app.shelf.items.forEach(item => app.shelf.setListened(item, true));
  await restart();

  goOnline();
  await settle();

  const lastRequests = server.requestsTo('sendShelfEdits').slice(-3);
  expect(lastRequests.map(([edits]) => edits.length)).toEqual([200, 200, 50]);
  expect(server.data.shelf.filter(item => item.listened)).toHaveLength(450);
});

test('a 401 signs out and clears the caches, but keeps the outbox for that account alone', async () => {
  const {app, server, phone, swipe, shelved} = await startStores();
  const ada = server.data.profile;
  async function signInAs(profile) {
    server.data.profile = profile;
    await app.session.verifyCode(profile.email, TEST_CODE);
    await settle();
  }
  server.fail('everything', 'unauthorized');

  swipe('keep');
  await settle();
  expect([app.session.listener, phone.session]).toEqual([null, null]);
  expect([...phone.stored.keys()]).toEqual([`v1/${ada.id}/outbox`]);

  server.mend();
  await signInAs({...ada, id: 'someone-else'});
  expect([server.edits, shelved()]).toEqual([[], []]);

  await app.session.signOut();
  await signInAs(ada);
  expect(server.edits).toMatchObject([{action: 'keep', albumId: '101'}]);
});

test('when storage is full the caches give way to the outbox', async () => {
  const {server, phone, swipe, goOffline, goOnline, restart} =
    await startStores(createWorld({shelf: shelfOf(200)}));
  const used = () => [...phone.stored.values()].join('').length;
  const capacity = used();
  const {set} = phone.ports.storage;
  phone.ports.storage.set = async (key, value) => {
    if (used() + value.length > capacity) {
      throw new Error('database or disk is full');
    }
    await set(key, value);
  };
  goOffline();

  swipe('keep');
  await restart();
  goOnline();
  await settle();

  expect(server.edits).toMatchObject([{action: 'keep', albumId: '101'}]);
});

test('an outbox that cannot be read is not written over', async () => {
  const {server, phone, swipe, message, goOffline, goOnline, restart} =
    await startStores();
  goOffline();
  swipe('keep');
  jest
    .spyOn(phone.ports.storage, 'get')
    .mockRejectedValueOnce(new Error('I/O error'));

  await restart();
  expect(message()).toBe('storage_failed');

  goOnline();
  await restart();
  expect(server.edits).toHaveLength(1);
});

test('the zone is sent at sign-in and whenever it changes', async () => {
  const world = createWorld();
  world.phone.timezone = 'Europe/Berlin';
  const {server, phone} = await startStores(world);
  expect(server.data.profile.timezone).toBe('Europe/Berlin');

  phone.setInForeground(false);
  phone.timezone = 'Asia/Tokyo';
  phone.setInForeground(true);
  await settle();

  expect(server.requestsTo('changeProfile')).toEqual([
    [{timezone: 'Europe/Berlin'}],
    [{timezone: 'Asia/Tokyo'}],
  ]);
});
