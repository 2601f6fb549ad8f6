import fc from 'fast-check';
import {createBackendService} from '../../../src/services/BackendService';
import {openSession} from '../../src/auth/sessions';
import {addAlbum, addArtist} from '../support/rows';
import {startTestServer} from '../support/testServer';
import {expectedShelf} from './expectedShelf';
import {createScriptedNetwork, letAppRun} from './scriptedNetwork';
import {createTestPhone} from './testPhone';

const HISTORIES = Number(process.env.HISTORIES ?? 40);

const shelfRows = items =>
  items?.map(item => [item.id, item.album.id, item.listened]);
const albumIds = cards => cards.map(card => card.album.id);
const pick = (list, index) => list?.[index % list.length];
const screensOf = phone => ({
  deck: albumIds(phone.store('deck').cards),
  shelf: shelfRows(phone.store('shelf').items),
});

const swipe =
  action =>
  ({phone}) =>
    phone.store('swipes').swipe(phone.store('deck').cards[0]?.album.id, action);

const onShelfItem =
  edit =>
  ({phone, index}) => {
    const item = pick(phone.store('shelf').items, index);
    return item && edit(phone.store('shelf'), item);
  };

/** Each step that a history can take, after how often it is drawn. */
const STEPS = {
  keep: [6, swipe('keep')],
  skip: [3, swipe('skip')],
  undo: [4, ({phone}) => phone.store('swipes').undo()],
  listened: [
    2,
    onShelfItem((shelf, item) => shelf.setListened(item, !item.listened)),
  ],
  remove: [1, onShelfItem((shelf, item) => shelf.remove(item))],
  add: [
    1,
    ({phone, index}) => {
      const card = pick(phone.store('deck').cards, index % 3);
      return card && phone.store('shelf').add(card.album, 'detail');
    },
  ],
  refresh: [
    2,
    ({phone, index}) => {
      phone.store(index % 2 ? 'deck' : 'shelf').refresh();
    },
  ],
  advance: [16, ({network, index}) => network.advance(index)],
  lose: [4, ({network, index}) => network.lose(index)],
  replay: [2, ({network, index}) => network.replay(index)],
  restart: [
    2,
    async ({phone}) => {
      const before = screensOf(phone);
      await phone.restart();
      expect(screensOf(phone)).toEqual(before);
    },
  ],
  signOut: [1, ({phone}) => phone.session().signOut()],
  revokeToken: [
    1,
    ({phone, realBackend}) =>
      realBackend.signedInWith(phone.keychain().token).signOut(),
  ],
};

const histories = fc.array(
  fc.tuple(
    fc.oneof(
      ...Object.entries(STEPS).map(([name, [weight]]) => ({
        weight,
        arbitrary: fc.constant(name),
      })),
    ),
    fc.nat(1),
    fc.nat(59),
  ),
  {maxLength: 80, size: 'max'},
);

let server;
let follows;

beforeAll(async () => {
  server = await startTestServer();
  const artists = [];
  for (let count = 0; count < 48; count++) {
    artists.push(await addArtist(server.db, {genres: ['shoegaze']}));
    await addAlbum(server.db, artists[count]);
  }
  follows = artists.slice(0, 3).map(artist => artist.id);
});

afterAll(() => server.stop());

async function startWorld() {
  const taste = {follows, genres: ['shoegaze']};
  const users = [
    await server.addListener(taste),
    await server.addListener(taste),
  ];
  const realBackend = createBackendService(server.url);
  const network = createScriptedNetwork(realBackend);
  const ownerOf = new Map();

  async function verifyCode(email) {
    const userId = users.find(user => user.email === email).id;
    const token = await openSession(server.db, userId);
    ownerOf.set(token, userId);
    return {token, userId};
  }

  const phones = [0, 1].map(() => createTestPhone({...network, verifyCode}));
  for (const phone of phones) {
    await phone.restart();
    await phone.session().verifyCode(users[0].email);
  }
  await network.deliverAll();
  return {users, phones, network, realBackend, ownerOf};
}

async function syncEverythingOf(user, {phones, network}) {
  for (const phone of [...phones, ...phones, ...phones]) {
    if (phone.keychain()?.userId !== user.id) {
      await phone.session().signOut();
      await phone.session().verifyCode(user.email);
    } else {
      phone.store('sync').sync();
    }
    await network.deliverAll();
  }
}

async function expectAllInOrder(user, {phones, network, ownerOf}) {
  const arrivals = network.arrivals.filter(
    ({token}) => ownerOf.get(token) === user.id,
  );
  const received = new Map(arrivals.map(({edit}) => [edit.id, edit]));
  const madeOn = phones.map(phone =>
    phone.editsMade
      .filter(edit => edit.userId === user.id)
      .map(edit => edit.id),
  );

  expect([...received.keys()].sort()).toEqual(madeOn.flat().sort());
  for (const made of madeOn) {
    expect([...received.keys()].filter(id => made.includes(id))).toEqual(made);
  }

  const edits = [...received.values()];
  const shelf = shelfRows((await user.http.get('/shelf')).body.items);
  const deck = albumIds((await user.http.get('/deck')).body.cards);
  const undone = edits.map(edit => edit.swipeId);
  const swipes = edits.filter(({action}) => ['keep', 'skip'].includes(action));
  const lastSwipes = new Map(swipes.map(edit => [edit.albumId, edit.id]));
  const isSwiped = albumId =>
    lastSwipes.has(albumId) && !undone.includes(lastSwipes.get(albumId));

  expect(shelf).toEqual(expectedShelf(edits));
  expect(deck.filter(isSwiped)).toEqual([]);
  expect(phones.map(screensOf)).toEqual([
    {deck, shelf},
    {deck, shelf},
  ]);
}

async function play(history) {
  const world = await startWorld();
  try {
    for (const [name, phoneNumber, index] of history) {
      const phone = world.phones[phoneNumber];
      if (!phone.keychain()) {
        await phone.session().verifyCode(pick(world.users, index).email);
      }
      await STEPS[name][1]({...world, phone, index});
      await letAppRun();
    }
    for (const user of world.users) {
      await syncEverythingOf(user, world);
      await expectAllInOrder(user, world);
    }
  } finally {
    await Promise.all(world.phones.map(phone => phone.stop()));
  }
}

test(
  'two phones on a bad network lose no edit, double none, and send none as the wrong listener',
  () =>
    fc.assert(fc.asyncProperty(histories, play), {
      seed: 1994,
      numRuns: HISTORIES,
    }),
  60_000 + HISTORIES * 2000,
);
