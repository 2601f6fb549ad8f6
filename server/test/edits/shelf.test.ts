import {MAX_SHELF_ITEMS} from '@tapedrop/contract';
import {
  add,
  keep,
  listened,
  phoneOf,
  remove,
  skip,
  undo,
} from '../support/edits';
import {addAlbum, addArtist, insert} from '../support/rows';
import {startTestServer} from '../support/testServer';

let server, artist, a, b, c, phone;

beforeAll(async () => {
  server = await startTestServer({now: '2027-01-08T03:00:00Z'});
  artist = await addArtist(server.db);
  a = await addAlbum(server.db, artist);
  b = await addAlbum(server.db, artist);
  c = await addAlbum(server.db, artist);
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.setNow('2027-01-08T03:00:00Z');
  phone = phoneOf(await server.addListener());
});

const items = async () => (await phone.shelf()).items;
const shelved = async () => (await items()).map(item => Number(item.album.id));

test('the shelf is newest first, also within one request', async () => {
  const edits = [add(b, 'friday'), add(c, 'detail')];
  await phone.swipe(keep(a));
  await phone.editShelf(...edits);

  expect(await items()).toMatchObject([
    {id: edits[1].id, source: 'detail', album: {title: c.title}},
    {id: edits[0].id, source: 'friday', album: {title: b.title}},
    {source: 'deck', listened: false, listenedAt: null},
  ]);
});

test('listened is a value: setting it twice keeps its time and the order', async () => {
  const first = keep(a);
  await phone.swipe(first, keep(b));
  await phone.editShelf(listened(first));
  server.setNow('2027-01-09T03:00:00Z');
  await phone.editShelf(listened(first));

  const [, item] = await items();
  expect(item).toMatchObject({id: first.id, listened: true});
  expect(new Date(item.listenedAt)).toEqual(new Date('2027-01-08T03:00:00Z'));

  await phone.editShelf(listened(first, false));
  expect((await items())[1]).toMatchObject({listened: false, listenedAt: null});
});

test('keeping or adding a shelved album changes nothing', async () => {
  await phone.editShelf(add(a, 'friday'), add(b));
  const before = await items();
  await phone.swipe(keep(a));
  await phone.editShelf(add(a));

  expect(await items()).toEqual(before);
});

test('the id of a second keep reaches the real item', async () => {
  const [first, second] = [add(a), keep(a)];
  await phone.editShelf(first);
  await phone.swipe(second);

  await phone.editShelf(listened(second));
  expect(await items()).toMatchObject([{id: first.id, listened: true}]);
  await phone.unshelve(remove(second));
  expect(await items()).toEqual([]);
});

test('a late removal spares the album if it has been shelved anew', async () => {
  const [old, anew] = [add(a), add(a)];
  await phone.editShelf(old);
  await phone.unshelve(remove(old));
  await phone.editShelf(anew);

  expect((await phone.unshelve(remove(old))).refused).toEqual([]);
  expect(await items()).toMatchObject([{id: anew.id}]);
});

test('an undo and a new keep in one request put the album first', async () => {
  const [first, again] = [keep(a), keep(a)];
  await phone.swipe(first, keep(b));
  await phone.editShelf(listened(first));
  await phone.swipe(undo(first), keep(c), again);

  expect(await shelved()).toEqual([a.id, c.id, b.id]);
  expect((await items())[0]).toMatchObject({id: again.id, listened: false});
});

test('a skip never unshelves', async () => {
  const skipped = skip(a);
  await phone.swipe(keep(a), skipped);
  expect(await shelved()).toEqual([a.id]);
  await phone.swipe(undo(skipped));
  expect(await shelved()).toEqual([a.id]);
});

test("another copy's id shelves the same album, once", async () => {
  const copy = await insert(server.db, 'album_aliases', {
    id: 7,
    album_id: a.id,
  });
  await phone.swipe(keep(copy), keep(a));

  expect(await shelved()).toEqual([a.id]);
});

test('an album that the catalogue has hidden can still be kept', async () => {
  const hidden = await addAlbum(server.db, artist, {hidden_reason: 'title'});
  await phone.swipe(keep(hidden));

  expect(await shelved()).toEqual([hidden.id]);
});

test("the Pre-release badge follows the listener's own date", async () => {
  const album = await addAlbum(server.db, artist, {
    release_date: '2027-01-08',
    available_track_count: 4,
  });
  await phone.editShelf(add(album));
  expect((await items())[0].album.isPreRelease).toBe(false);

  await phone.http.put('/me').send({timezone: 'America/Los_Angeles'});
  expect((await items())[0].album.isPreRelease).toBe(true);
});

test('a full shelf refuses new albums until one is removed', async () => {
  await server.db.query('update users set shelf_size = $2 where id = $1', [
    phone.id,
    MAX_SHELF_ITEMS - 1,
  ]);
  const [last, tooMany] = [keep(a), keep(b)];
  const verdict = await phone.swipe(last, tooMany, keep(a), skip(c));
  expect(verdict.refused).toEqual([{id: tooMany.id, reason: 'shelf_full'}]);

  await phone.unshelve(remove(last));
  await phone.swipe(keep(b));
  expect(await shelved()).toEqual([b.id]);
});

test('a long shelf travels compressed', async () => {
  await phone.swipe(keep(a), keep(b), keep(c));
  const reply = await phone.http.get('/shelf').set('Accept-Encoding', 'gzip');

  expect(reply.headers['content-encoding']).toBe('gzip');
  expect(reply.body.items).toHaveLength(3);
});
