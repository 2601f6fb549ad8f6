import {createPool, inTransaction} from '../../src/database/pool';
import {startIndexSync} from '../../src/deck/index/startIndexSync';
import {createLog} from '../../src/log';
import {addAlbum, addArtist, insert} from '../support/rows';
import {createTestDatabase} from '../support/testServer';
import {waitUntil} from '../support/waitUntil';
import {addDebut, NOW, RECENT} from './support';

const log = createLog('silent');
const startSync = () => startIndexSync({db, log, now: () => new Date(NOW)});

let db, sync;
beforeAll(async () => {
  db = createPool(await createTestDatabase(), log);
  sync = await startSync();
});
afterAll(async () => {
  await sync.stop();
  await db.end();
});

const refreshIndex = () => inTransaction(db, sync.refreshIndex);

const getAlbumIds = genre =>
  sync.catalogue.albumsIn(genre).map(slot => sync.catalogue.albumAt(slot).id);

test('polling loads a new album without a request', async () => {
  const album = await addDebut(db, ['dub']);
  await waitUntil(() => expect(getAlbumIds('dub')).toEqual([album.id]));
});

test('a transaction that commits after a later one is still loaded', async () => {
  const albumIds = await inTransaction(db, async tx => {
    const earlier = await addDebut(tx, ['ska']);
    const later = await addDebut(db, ['ska']);
    await refreshIndex();
    expect(getAlbumIds('ska')).toEqual([later.id]);
    return [later.id, earlier.id];
  });
  await refreshIndex();
  expect(getAlbumIds('ska')).toEqual(albumIds);
});

test("an album with no genres follows a change of its artist's", async () => {
  const artist = await addArtist(db, {genres: ['soca']});
  const album = await addAlbum(db, artist, {release_date: RECENT});
  await refreshIndex();

  await db.query("update artists set genres = '{zouk}' where id = $1", [
    artist.id,
  ]);
  await refreshIndex();
  expect(getAlbumIds('soca')).toEqual([]);
  expect(getAlbumIds('zouk')).toEqual([album.id]);
});

test('a restart loads an album older than four years only if it is shelved', async () => {
  const shelved = await addDebut(db, ['mento'], {release_date: '2021-01-07'});
  await addDebut(db, ['mento'], {release_date: '2021-01-07'});
  const {id} = await insert(db, 'users', {email: 'ada@example.com'});
  await insert(db, 'shelf_items', {
    user_id: id,
    id,
    album_id: shelved.id,
    source: 'deck',
  });

  await sync.stop();
  sync = await startSync();
  expect(getAlbumIds('mento')).toEqual([shelved.id]);
});
