import {
  add,
  keep,
  listened,
  phoneOf,
  remove,
  skip,
  undo,
} from '../support/edits';
import {startServerWithScene} from '../support/scene';

let server, taste, phone, a, b, c;

const deck = async () =>
  (await phone.http.get('/deck').expect(200)).body.cards.map(
    card => card.album,
  );
const items = async () => (await phone.shelf()).items;
const stateOf = async album => {
  const {rows} = await server.db.query(
    'select state from deck_cards where user_id = $1 and album_id = $2',
    [phone.id, album.id],
  );
  return rows[0]?.state;
};

beforeAll(async () => {
  ({server, taste} = await startServerWithScene());
});
afterAll(() => server.stop());
beforeEach(async () => {
  phone = phoneOf(await server.addListener(taste));
  [a, b, c] = await deck();
});

test('acceptance check 5: swipe right', async () => {
  await phone.editShelf(add(c));
  const swipe = keep(a);
  await phone.swipe(swipe);

  expect((await items())[0]).toMatchObject({
    id: swipe.id,
    album: a,
    source: 'deck',
  });
  expect((await deck())[0]).toEqual(b);
});

test('acceptance check 6: undo', async () => {
  const swipe = keep(a);
  await phone.swipe(swipe);
  await phone.swipe(undo(swipe));

  expect((await deck()).slice(0, 2)).toEqual([a, b]);
  expect(await items()).toEqual([]);
});

test('undoing several swipes restores their order, in one request or many', async () => {
  const swipes = [keep(a), skip(b), keep(c)];
  await phone.swipe(...swipes);
  await phone.swipe(undo(swipes[2]));
  await deck();
  await phone.swipe(undo(swipes[1]), undo(swipes[0]));

  expect((await deck()).slice(0, 3)).toEqual([a, b, c]);
});

test.each(['before', 'after'])(
  'an undone card is on top when the slider moves %s the undo',
  async order => {
    const swipe = skip(c);
    await phone.swipe(swipe);
    if (order === 'before') {
      await phone.http.put('/me').send({distance: 90}).expect(200);
      await phone.swipe(undo(swipe));
    } else {
      await phone.swipe(undo(swipe));
      await phone.http.put('/me').send({distance: 90}).expect(200);
    }

    const cards = await deck();
    expect(cards[0]).toEqual(c);
    expect(cards).toHaveLength(30);
  },
);

test('case 7: keep, undo and skip, sent twice, leave the album skipped', async () => {
  const kept = keep(a);
  const queue = [kept, undo(kept), skip(a)];
  const verdict = await phone.swipe(...queue);

  expect(await phone.swipe(...queue)).toEqual(verdict);
  expect(await stateOf(a)).toBe('skipped');
  expect(await items()).toEqual([]);
  expect((await deck())[0]).toEqual(b);
});

describe('two phones swipe the same album', () => {
  test('case 10: undoing a stale keep leaves the album shelved and listened', async () => {
    const [first, stale] = [keep(a), keep(a)];
    await phone.swipe(first);
    await phone.editShelf(listened(first));
    await phone.swipe(stale, undo(stale));

    expect(await items()).toMatchObject([{id: first.id, listened: true}]);
    expect(await deck()).not.toContainEqual(a);
    expect(await stateOf(a)).toBe('kept');
  });

  test('case 10, mirrored: the later keep holds the album until it is undone too', async () => {
    const [first, second] = [keep(a), keep(a)];
    await phone.swipe(first, second);
    await phone.swipe(undo(first));
    expect(await items()).toMatchObject([{album: a}]);
    expect(await stateOf(a)).toBe('kept');

    await phone.swipe(undo(second));
    expect(await items()).toEqual([]);
    expect((await deck())[0]).toEqual(a);
  });

  test('an add from Album Detail holds the album as a keep does', async () => {
    const swipe = keep(a);
    await phone.swipe(swipe);
    await phone.editShelf(add(a));
    await phone.swipe(undo(swipe));

    expect(await items()).toMatchObject([{album: a}]);
    expect(await deck()).not.toContainEqual(a);
  });

  test('a later skip stands when the earlier keep is undone', async () => {
    const swipe = keep(a);
    await phone.swipe(swipe, skip(a));
    await phone.swipe(undo(swipe));

    expect(await items()).toEqual([]);
    expect(await stateOf(a)).toBe('skipped');
  });

  test('an undo spares an item that was removed and shelved anew', async () => {
    const [swipe, anew] = [keep(a), add(a)];
    await phone.swipe(swipe);
    await phone.unshelve(remove(swipe));
    await phone.editShelf(anew);
    await phone.swipe(undo(swipe));

    expect(await items()).toMatchObject([{id: anew.id}]);
  });

  test('a second undo of one swipe does not bring the card back again', async () => {
    const [first, second] = [skip(a), skip(b)];
    await phone.swipe(first, second, undo(first), undo(second));
    expect((await phone.swipe(undo(first))).refused).toEqual([]);

    expect((await deck()).slice(0, 2)).toEqual([b, a]);
  });
});
