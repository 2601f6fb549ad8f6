import {startOutsideServices} from '../outside';
import {deezerAlbumId} from '../outside/library';

const catalogue = [
  {
    id: 1,
    name: 'Glass Harbour',
    similar: [5080, 2],
    albums: [
      {title: 'Tides', releaseDate: '2024-03-01', trackCount: 36},
      {title: 'Anchors', releaseDate: '2025-03-07', trackCount: 5},
      {
        title: 'Pylons',
        releaseDate: '2027-02-05',
        trackCount: 11,
        availableTrackCount: 4,
      },
    ],
  },
  {id: 2, name: 'Björk'},
  {id: 3, name: '!!!'},
  {id: 5080, name: 'North Parade'},
];
const [LONG, SHORT, COMING] = [0, 1, 2].map(index => deezerAlbumId(1, index));

let outside, now;
beforeEach(async () => {
  now = Date.parse('2027-01-08T12:00Z');
  outside = await startOutsideServices({
    catalogue,
    now: () => new Date(now),
    // Windows that outlast any test.
    limitScale: {deezer: 0.001, musicBrainz: 0.001},
  });
});
afterEach(() => outside.stop());

const get = async path => (await fetch(outside.deezerUrl + path)).json();
const column = async (path, field) =>
  (await get(path)).data.map(row => row[field]);

test('the 51st request gets code 4 under HTTP 200, and is counted', async () => {
  outside.faults.add('deezerQuota');
  for (let sent = 0; sent < 50; sent++) {
    expect((await get('/artist/1')).name).toBe('Glass Harbour');
  }
  const reply = await fetch(`${outside.deezerUrl}/artist/1`);
  expect([reply.status, (await reply.json()).error.code]).toEqual([200, 4]);
  expect(outside.counts.deezer).toMatchObject({requests: 51, overLimit: 1});
});

test('it answers code 700 and HTML on demand, and 800 for an unknown id', async () => {
  outside.faults.add('deezerBusy').add('deezerHtml');
  expect((await get('/artist/1')).error.code).toBe(700);
  await expect(get('/artist/1')).rejects.toThrow('not valid JSON');
  expect((await get('/artist/9')).error.code).toBe(800);
});

test('an album embeds 25 tracks, and its duration sums only those', async () => {
  const album = await get(`/album/${LONG}`);
  const durations = await column(`/album/${LONG}/tracks?limit=99`, 'duration');
  expect([album.tracks.data.length, durations.length]).toEqual([25, 36]);
  expect(album.duration).toBe(durations.slice(0, 25).reduce((a, b) => a + b));
});

test('an album of five tracks still runs for over 25 minutes', async () => {
  expect((await get(`/album/${SHORT}`)).duration).toBeGreaterThan(25 * 60);
});

test('a short page leads on to the real host, and dates are unsorted', async () => {
  outside.faults.add('shortPages');
  const {data, next} = await get('/artist/1/albums?limit=100');
  expect(data.map(row => row.id)).toEqual([SHORT, COMING]);
  expect(data[0]).not.toHaveProperty('artist');
  expect(next).toBe('https://api.deezer.com/artist/1/albums?limit=100&index=2');
  expect(await column('/artist/1/albums?index=2', 'id')).toEqual([LONG]);
});

test('copies have ids of their own, and only released albums are re-dated', async () => {
  outside.faults.add('twins').add('swappedIds').add('redatedAlbums');
  expect(new Set(await column('/artist/1/albums', 'id')).size).toBe(6);
  const copy = await get(`/album/${SHORT}`);
  expect(copy).toMatchObject({title: 'Anchors', release_date: '2027-01-08'});
  expect(copy.id).not.toBe(SHORT);
  expect((await get(`/album/${COMING}`)).release_date).toBe('2027-02-05');
});

test('a pre-release completes under the same id', async () => {
  const playable = async () =>
    (await column(`/album/${COMING}/tracks`, 'preview')).filter(Boolean);
  expect(await playable()).toHaveLength(4);
  const later = structuredClone(catalogue);
  delete later[0].albums[2].availableTrackCount;
  outside.setCatalogue(later);
  expect(await playable()).toHaveLength(11);
});

test("a catalogue's artist 5080 is not Various Artists", async () => {
  const [id] = await column('/artist/1/related', 'id');
  expect(id).not.toBe(5080);
  expect((await get(`/artist/${id}`)).name).toBe('North Parade');
  expect(await column(`/artist/${id}/related`, 'id')).toEqual([]);
});

test.each([
  ['BJORK', 'Björk'],
  ['!!!', '!!!'],
  ['harb', 'Glass Harbour'],
])('a search for %s finds %s', async (typed, name) => {
  expect(await column(`/search/artist?q=${typed}`, 'name')).toEqual([name]);
});

test('a clip is served in ranges for 900 s, and then refused', async () => {
  const [link] = await column(`/album/${SHORT}/tracks`, 'preview');
  now += 900_000;
  const part = await fetch(link, {headers: {range: 'bytes=8-11'}});
  expect([part.status, await part.text()]).toEqual([206, 'WAVE']);
  expect((await fetch(link.replace('exp=1', 'exp=2'))).status).toBe(403);
  now += 1000;
  expect((await fetch(link)).status).toBe(403);
});

test('covers and clips differ from each other', async () => {
  const links = [
    ...(await column('/artist/1/albums', 'cover_xl')),
    ...(await column(`/album/${SHORT}/tracks`, 'preview')),
  ];
  const files = await Promise.all(
    links.map(async link => (await fetch(link)).text()),
  );
  expect(new Set(files).size).toBe(8);
});
