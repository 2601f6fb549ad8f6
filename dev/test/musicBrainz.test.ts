import {startOutsideServices} from '../outside';

const album = (title, releaseDate, rest) => ({
  title,
  releaseDate,
  genres: ['indie rock'],
  ...rest,
});
const catalogue = [
  {
    id: 1,
    name: 'Salt/Ash',
    albums: [
      album('"Tides"', '2024-03-01', {trackCount: 10}),
      album('Tides on Stage', '2024-09-06', {secondaryTypes: ['Live']}),
      album('Anchors', '2024-03-01', {firstReleaseDate: '2009-04-06'}),
    ],
  },
  {id: 2, name: 'Ada Marlow', links: [{type: 'member of band', to: 1}]},
  {
    id: 3,
    name: 'Prolific',
    albums: Array.from({length: 150}, (_, n) => ({title: `Volume ${n}`})),
  },
];

let outside;
beforeEach(async () => {
  outside = await startOutsideServices({
    catalogue,
    limitScale: {deezer: 1, musicBrainz: 0.001},
  });
});
afterEach(() => outside.stop());

async function get(path, query = {}, agent = 'Test/1 ( a@tapedrop.test )') {
  const reply = await fetch(
    `${outside.musicBrainzUrl}${path}?fmt=json&${new URLSearchParams(query)}`,
    {headers: {'user-agent': agent}},
  );
  const {status, redirected} = reply;
  return {status, redirected, ...(await reply.json())};
}

const titlesOf = async query =>
  (await get('/release-group', query))['release-groups'].map(row => row.title);

const lookUpLinks = (...ids) =>
  get('/url', [
    ['inc', 'artist-rels'],
    ...ids.map(id => ['resource', `https://www.deezer.com/artist/${id}`]),
  ]);

const mbidOf = async id => (await lookUpLinks(id)).relations[0].artist.id;

test('it refuses a second request in a second, and a generic agent', async () => {
  outside.faults.add('musicBrainzLimit');
  expect((await lookUpLinks(1)).status).toBe(200);
  expect((await lookUpLinks(1)).status).toBe(503);
  expect((await get('/url', {}, 'node')).status).toBe(403);
});

test('when busy it refuses half, some under HTTP 200', async () => {
  outside.faults.add('musicBrainzBusy');
  const replies = await Promise.all(
    Array.from({length: 8}, () => lookUpLinks(1)),
  );
  const statuses = replies.filter(each => each.error).map(each => each.status);
  expect(statuses.sort()).toEqual([200, 503, 503, 503]);
});

test('several links change the shape of the reply, and misses are left out', async () => {
  expect((await lookUpLinks(9)).status).toBe(404);
  const {urls} = await lookUpLinks(1, 9, 2);
  expect(urls.map(url => url.relations[0].artist.name)).toEqual([
    'Ada Marlow',
    'Salt/Ash',
  ]);
});

test('a merged artist redirects, and a band lists its members backward', async () => {
  outside.faults.add('mergedArtists').add('repeatedMembers');
  const former = await mbidOf(1);
  const band = await get(`/artist/${former}`, {inc: 'artist-rels'});
  expect(band.id).not.toBe(former);
  const member = {direction: 'backward', artist: {name: 'Ada Marlow'}};
  expect(band).toMatchObject({redirected: true, relations: [member, member]});
});

test.each([
  [
    'tag:"rock" AND firstreleasedate:[2023-01-08 TO *] AND -secondarytype:(compilation OR live)',
    ['"Tides"'],
  ],
  [
    '(artist:"Salt\\/Ash" AND releasegroup:"\\"Tides\\"") OR (artist:Nobody AND releasegroup:Anchors)',
    ['"Tides"', 'Tides on Stage'],
  ],
  ['anchors stage', ['Tides on Stage', 'Anchors']],
])('it understands %s', async (query, titles) => {
  expect(await titlesOf({query})).toEqual(titles);
});

test.each([
  {query: 'artist:"Salt'},
  {query: 'Anchors)'},
  {query: 'volume', offset: 450, limit: 100},
  {artist: 'not-an-mbid'},
])('%j is a bad request', async query => {
  expect((await get('/release-group', query)).status).toBe(400);
});

test('a partial date matches any range that it overlaps', async () => {
  const query = 'firstreleasedate:[2024-07-01 TO 2024-07-07]';
  expect(await titlesOf({query})).toEqual([]);
  outside.faults.add('partialDates');
  expect(await titlesOf({query})).toContain('"Tides"');
});

test('a limit above 100 becomes 25 in a search and 100 in a browse', async () => {
  expect(await titlesOf({query: 'volume', limit: 101})).toHaveLength(25);
  expect(await titlesOf({artist: await mbidOf(3), limit: 101})).toHaveLength(
    100,
  );
});

test('shuffled search pages repeat and lose rows', async () => {
  outside.faults.add('shuffledPages');
  const pageAt = offset => titlesOf({query: 'volume', limit: 100, offset});
  const titles = [...(await pageAt(0)), ...(await pageAt(100))];
  expect(titles).toHaveLength(150);
  expect(new Set(titles).size).toBeLessThan(150);
});
