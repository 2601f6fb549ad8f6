import {albumDetailSchema} from '@tapedrop/contract';
import {createAlbum, startImportFixture} from './importFixture';

const AFTER_PREVIEW_EXPIRY = '2027-01-07T12:20:00Z';

async function importAlbum(fields) {
  const albums = [createAlbum('Second Summer', {trackCount: 6, ...fields})];

  const fixture = await startImportFixture([{id: 1, name: 'Vega', albums}]);
  const {http} = await fixture.importTaste([1]);
  const getDetail = async () =>
    albumDetailSchema.parse((await http.get('/albums/10000').expect(200)).body);
  return {fixture, http, getDetail};
}

const fetchPreviewStatus = async ({tracks}) =>
  (await fetch(tracks[0].previewUrl, {method: 'HEAD'})).status;

test('the detail lists every track, with or without a preview', async () => {
  const {getDetail} = await importAlbum({previewTracks: [3]});
  const {tracks} = await getDetail();
  expect(tracks.map(track => track.position)).toEqual([1, 2, 3, 4, 5, 6]);
  expect(tracks.filter(track => track.previewUrl)).toMatchObject([
    {position: 3},
  ]);
});

test('the detail includes the listener’s reasons', async () => {
  const {getDetail} = await importAlbum();
  expect((await getDetail()).reasons[0]).toMatchObject({kind: 'followed'});
});

test.each([
  ['77', 404],
  ['1e3', 400],
])('the album id %s returns HTTP %i', async (id, status) => {
  const {http} = await importAlbum();
  await http.get(`/albums/${id}`).expect(status);
});

test('case 11: an expired preview URL is replaced by one that plays', async () => {
  const {fixture, getDetail} = await importAlbum();
  const expiredDetail = await getDetail();
  fixture.setNow(AFTER_PREVIEW_EXPIRY);
  expect(await fetchPreviewStatus(expiredDetail)).toBe(403);
  expect(await fetchPreviewStatus(await getDetail())).toBe(200);
});

test('renewed preview URLs are reused until they expire', async () => {
  const {fixture, getDetail} = await importAlbum();
  fixture.setNow(AFTER_PREVIEW_EXPIRY);
  const requestCount = fixture.countRequests();
  await getDetail();
  await getDetail();
  expect(fixture.countRequests()).toBe(requestCount + 1);
});

test.each(['deezerDown', 'deezerSilent'])(
  'the stored detail is returned under the fault %s',
  async fault => {
    const {fixture, getDetail} = await importAlbum();
    const storedDetail = await getDetail();
    fixture.setNow(AFTER_PREVIEW_EXPIRY);
    fixture.outside.faults.add(fault);
    expect(await getDetail()).toEqual(storedDetail);
  },
);

test('an album that Deezer withdrew has no previews', async () => {
  const {fixture, getDetail} = await importAlbum();
  fixture.setNow(AFTER_PREVIEW_EXPIRY);
  fixture.outside.setCatalogue([]);
  const {tracks} = await getDetail();
  expect(tracks.map(track => track.previewUrl)).toEqual(Array(6).fill(null));
});

test('an album is hidden when a renewal finds it withdrawn', async () => {
  const {fixture, getDetail} = await importAlbum();
  fixture.setNow(AFTER_PREVIEW_EXPIRY);
  fixture.outside.setCatalogue([]);
  await getDetail();
  await fixture.drainQueue();
  expect(await fixture.readAlbums()).toMatchObject([
    {hidden_reason: 'withdrawn'},
  ]);
});

test('one listener causes at most 120 renewals a minute', async () => {
  const {fixture, getDetail} = await importAlbum();
  const requestCount = fixture.countRequests();
  for (let index = 0; index < 125; index++) {
    await fixture.db.query("update tracks set preview_expires_at = 'epoch'");
    await getDetail();
  }
  expect(fixture.countRequests()).toBe(requestCount + 120);
});
