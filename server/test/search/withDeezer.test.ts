import {searchResultSchema} from '@tapedrop/contract';
import {
  createMemberLinks,
  startImportFixture,
} from '../catalogue/importFixture';
import {tablesHolding} from '../support/tablesHolding';

const NAMES_BY_QUERY = {
  bjork: 'Björk',
  cure: 'The Cure',
  'AC/DC': 'AC/DC',
  '!!!': '!!!',
  'sigur ros': 'Sigur Rós',
  宇多田: '宇多田ヒカル',
};

async function startSearchFixture() {
  const fixture = await startImportFixture([
    ...Object.values(NAMES_BY_QUERY).map((name, index) => ({
      id: index + 1,
      name,
    })),
    {id: 10, name: 'Glass Harbour', similar: [11]},
    {id: 11, name: 'Paper Moth'},
    {id: 12, name: 'Ada Marlow', links: createMemberLinks(10)},
    {id: 20, name: 'Vega', fans: 40, disambiguation: 'German rapper'},
    {id: 21, name: 'Vega', fans: 900, disambiguation: 'Spanish singer'},
  ]);
  const {http} = await fixture.addListener();
  async function searchArtists(q) {
    const {body} = await http.get('/artists/search').query({q}).expect(200);
    return searchResultSchema.parse(body).artists;
  }
  return {...fixture, http, searchArtists};
}

describe.each(Object.entries(NAMES_BY_QUERY))(
  '"%s" finds %s',
  (query, name) => {
    test('through Deezer when the catalogue is empty', async () => {
      const {searchArtists} = await startSearchFixture();
      expect(await searchArtists(query)).toMatchObject([{name}]);
    });

    test('in the catalogue when Deezer is down', async () => {
      const {searchArtists, outside, db} = await startSearchFixture();
      await searchArtists(query);
      await db.query('delete from deezer_searches');
      outside.faults.add('deezerDown');
      expect(await searchArtists(query)).toMatchObject([{name}]);
    });
  },
);

test.each(['deezerDown', 'deezerSilent'])(
  'a search that fails under %s is not cached',
  async fault => {
    const {searchArtists, outside} = await startSearchFixture();
    outside.faults.add(fault);
    expect(await searchArtists('cure')).toEqual([]);

    outside.faults.clear();
    expect(await searchArtists('cure')).toMatchObject([{name: 'The Cure'}]);
  },
);

test('queries that differ in case or whitespace share one Deezer request', async () => {
  const {searchArtists, countRequests} = await startSearchFixture();
  await searchArtists('the cure');
  await searchArtists(' The  CURE ');
  expect(countRequests()).toBe(1);
});

test('a cached Deezer result expires after 24 hours', async () => {
  const {searchArtists, countRequests, setNow} = await startSearchFixture();
  await searchArtists('the cure');
  setNow('2027-01-08T13:00Z');
  await searchArtists('the cure');
  expect(countRequests()).toBe(2);
});

test('the query text is not stored', async () => {
  const {searchArtists, db} = await startSearchFixture();
  await searchArtists('nobody at all');
  expect(await tablesHolding(db, ['nobody at all'])).toEqual([]);
});

test('one listener causes at most 60 Deezer searches a minute', async () => {
  const {searchArtists, countRequests} = await startSearchFixture();
  for (let index = 0; index < 65; index++) {
    await searchArtists(`query ${index}`);
  }
  expect(countRequests()).toBe(60);
});

test('artists stored by an import are found when Deezer is down', async () => {
  const {searchArtists, importTaste, outside} = await startSearchFixture();
  await importTaste([10]);
  outside.faults.add('deezerDown');

  expect(await searchArtists('moth')).toMatchObject([{name: 'Paper Moth'}]);
  expect(await searchArtists('marlow')).toMatchObject([{name: 'Ada Marlow'}]);
});

test('case 18: two artists called Vega differ in fans and disambiguation', async () => {
  const {searchArtists, drainQueue} = await startSearchFixture();
  await searchArtists('vega');
  await drainQueue();
  expect(await searchArtists('vega')).toMatchObject([
    {id: '21', fans: 900, disambiguation: 'Spanish singer'},
    {id: '20', fans: 40, disambiguation: 'German rapper'},
  ]);
});

test.each([
  ['missing', ''],
  ['blank', 'q=%20'],
  ['201-character', `q=${'a'.repeat(201)}`],
  ['repeated', 'q=a&q=b'],
])('a %s q parameter returns HTTP 400', async (_description, queryString) => {
  const {http} = await startSearchFixture();
  const {body} = await http.get(`/artists/search?${queryString}`).expect(400);
  expect(body.error).toBe('invalid_request');
});
