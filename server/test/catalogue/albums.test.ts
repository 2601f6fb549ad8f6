import {range} from 'es-toolkit';
import {createAlbum, startImportFixture} from './importFixture';

const THIS_WEEK = {releaseDate: '2027-01-01', genres: ['shoegaze']};

const createCatalogue = albums => [{id: 1, name: 'Vega', albums}];

async function getVisibleTitles({http}) {
  const deck = await http.get('/deck').expect(200);
  const drop = await http.post('/drop/rebuild').send({}).expect(200);
  return {
    deck: deck.body.cards.map(card => card.album.title),
    drop: drop.body.entries.map(entry => entry.album.title),
  };
}

test('only recent studio albums become eligible', async () => {
  const fixture = await startImportFixture(
    createCatalogue([
      createAlbum('Second Summer'),
      createAlbum('Second Summer (Deluxe Edition)'),
      createAlbum('Radio Song', {recordType: 'single'}),
      createAlbum('First Winter', {releaseDate: '2019-02-01'}),
      createAlbum('Alive 2025', {secondaryTypes: ['live']}),
      createAlbum('Four Songs', {trackCount: 4}),
      createAlbum('Sketches', {trackCount: 10, trackSeconds: 60}),
    ]),
    {faults: ['variousArtists', 'shortPages']},
  );
  await fixture.importTaste([1]);
  expect(await fixture.readEligibleTitles()).toEqual(['Second Summer']);
});

test('case 16: an old record that Deezer dates this week is in neither deck nor drop', async () => {
  const redated = {...THIS_WEEK, firstReleaseDate: '2009'};
  const fixture = await startImportFixture([
    {
      id: 1,
      name: 'Vega',
      similar: [2, 3],
      albums: [
        createAlbum('Old Maps', redated),
        createAlbum('New Maps', THIS_WEEK),
      ],
    },
    {id: 2, name: 'Ada Marlow', albums: [createAlbum('Old Salt', redated)]},
    {
      id: 3,
      name: 'Glass Harbour',
      albums: [createAlbum('New Salt', THIS_WEEK)],
    },
  ]);
  const listener = await fixture.importTaste([1]);
  expect(await getVisibleTitles(listener)).toEqual({
    deck: ['New Salt'],
    drop: ['New Maps'],
  });
});

test('case 17: an album with no valid date is skipped and the import continues', async () => {
  const fixture = await startImportFixture(
    createCatalogue([
      createAlbum('Null Date', {releaseDate: null}),
      createAlbum('Zero Date', {releaseDate: '0000-00-00'}),
      createAlbum('Placeholder Date', {releaseDate: '1900-01-01'}),
      createAlbum('Second Summer'),
    ]),
  );
  await fixture.importTaste([1]);
  expect(await fixture.readAlbums()).toMatchObject([{title: 'Second Summer'}]);
});

test('case 18: of two artists called Vega, only the followed one is in the drop', async () => {
  const fixture = await startImportFixture([
    {id: 1, name: 'Vega', fans: 900, albums: [createAlbum('Beton', THIS_WEEK)]},
    {id: 2, name: 'Vega', fans: 40, albums: [createAlbum('Mirlo', THIS_WEEK)]},
  ]);
  await fixture.importTaste([1]);
  const listener = await fixture.importTaste([2]);
  expect((await getVisibleTitles(listener)).drop).toEqual(['Mirlo']);
});

test('case 19: a genre id with a German and an English name is one genre', async () => {
  const fixture = await startImportFixture(
    createCatalogue([
      createAlbum('Etudes', {genres: ['classical']}),
      createAlbum('Preludes', {genres: ['classical']}),
    ]),
    {faults: ['translatedGenres', 'unknownAlbums']},
  );
  await fixture.importTaste([1]);
  expect(await fixture.readAlbums()).toMatchObject([
    {genres: ['classical']},
    {genres: ['classical']},
  ]);
});

test('the ids of clean, explicit and regional copies resolve to one album', async () => {
  const fixture = await startImportFixture(
    createCatalogue([createAlbum('Second Summer')]),
    {faults: ['twins', 'swappedIds']},
  );
  const {http} = await fixture.importTaste([1]);
  for (const copyId of [10_000, 10_001, 10_002, 10_003]) {
    expect((await http.get(`/albums/${copyId}`)).body.album.id).toBe('10000');
  }
});

test('an album with more than 25 tracks is imported completely', async () => {
  const album = createAlbum('Miniatures', {trackCount: 36, trackSeconds: 50});
  const fixture = await startImportFixture(createCatalogue([album]), {
    faults: ['shortPages'],
  });
  await fixture.importTaste([1]);
  expect(await fixture.readAlbums()).toMatchObject([
    {available_track_count: 36, hidden_reason: null},
  ]);
  expect(await fixture.queryRows('select from tracks')).toHaveLength(36);
});

test('an album by two artists is stored once and credits both', async () => {
  const fixture = await startImportFixture([
    ...createCatalogue([createAlbum('Duets', {coArtists: [2]})]),
    {id: 2, name: 'Ada Marlow'},
  ]);
  await fixture.importTaste([2, 1]);
  expect(await fixture.readAlbums()).toMatchObject([
    {credited_ids: ['1', '2']},
  ]);
});

test('Lucene syntax in a name or title is escaped in the MusicBrainz query', async () => {
  const title = 'Say "No" \\ (AND) [20/20]: #1?';
  const albums = [createAlbum(title, {genres: ['slowcore']})];
  const fixture = await startImportFixture([
    {id: 1, name: 'AC/DC & !!!', albums},
  ]);
  await fixture.importTaste([1]);
  expect(await fixture.readAlbums()).toMatchObject([
    {title, genres: ['slowcore']},
  ]);
});

test('only the 25 newest titles of an artist are imported', async () => {
  const albums = range(1, 31).map(day =>
    createAlbum(`Volume ${day}`, {
      releaseDate: `2026-03-${String(day).padStart(2, '0')}`,
    }),
  );
  const fixture = await startImportFixture(createCatalogue(albums));
  await fixture.importTaste([1]);
  expect(await fixture.readEligibleTitles()).toEqual(
    albums.slice(-25).map(album => album.title),
  );
});
