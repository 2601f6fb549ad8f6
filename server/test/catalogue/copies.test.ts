import {recordsAmong} from '../../src/catalogue/rules/sameRecord';
import {copyIdsOf, saveRecord} from '../../src/catalogue/store/albums';
import {startTestServer} from '../support/testServer';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** `trackTitles` is an array, or a string with one title per character. */
function createCopy(id, title, trackTitles, fields = {}) {
  const artist = {id: 1, name: 'Vega', pictureUrl: null, fans: null};
  return {
    id,
    answeredId: id,
    title,
    artist,
    credited: [artist],
    recordType: 'album',
    releaseDate: '2026-05-08',
    coverUrl: null,
    genres: [],
    trackCount: trackTitles.length,
    availableTrackCount: trackTitles.length,
    tracks: [...trackTitles].map((trackTitle, index) => ({
      position: index + 1,
      title: trackTitle,
      durationSec: 400,
      rank: 0,
    })),
    ...fields,
  };
}

const saveCopies = (...copies) =>
  Promise.all(
    recordsAmong(copies).map(record => saveRecord(server.context, record)),
  );

test('case 3: a copy imported later becomes an alias of the album', async () => {
  await saveCopies(createCopy(102, 'Night Bus (Explicit)', 'abcde'));
  const trackTitles = ['A (Edited)', 'B', 'C - Radio Edit', 'D**n', 'E'];
  expect(
    await saveCopies(createCopy(101, 'night bus [Clean]', trackTitles)),
  ).toEqual([102]);
  expect(await copyIdsOf(server.db, 102)).toEqual([101, 102]);
});

test('copies that two workers save at once are one album', async () => {
  const saved = await Promise.all(
    [201, 202, 203].map(id => saveCopies(createCopy(id, 'Low Tide', 'abcde'))),
  );
  expect(new Set(saved.flat()).size).toBe(1);
});

test('two self-titled records are two albums', async () => {
  expect(
    await saveCopies(
      createCopy(301, 'Vega', 'abcde'),
      createCopy(302, 'Vega', 'avwxy'),
    ),
  ).toEqual([301, 302]);
  expect(await saveCopies(createCopy(303, 'Vega', 'klmno'))).toEqual([303]);
});

test('a record takes the tracks of its most complete copy and the earliest date', () => {
  const locked = {availableTrackCount: 1, releaseDate: '2009-03-02'};
  expect(
    recordsAmong([
      createCopy(1, 'Ash', 'abcde', locked),
      createCopy(2, 'Ash', 'abcde'),
    ]),
  ).toMatchObject([{id: 2, releaseDate: '2009-03-02'}]);
});

test('an album whose locked tracks have no duration is not too short', async () => {
  const copy = createCopy(401, 'Thaw', 'abcde', {availableTrackCount: 1});
  for (const track of copy.tracks.slice(1)) {
    track.durationSec = 0;
  }
  await saveCopies(copy);
  const {rows} = await server.db.query(
    'select hidden_reason from albums where id = 401',
  );
  expect(rows).toEqual([{hidden_reason: null}]);
});

describe('when two stored albums prove to be copies of one record', () => {
  beforeAll(async () => {
    await saveCopies(createCopy(501, 'Ember', 'abcde'));
    await saveCopies(createCopy(502, 'Embre', 'abcde'));
    await saveCopies(
      createCopy(501, 'Ember', 'abcde'),
      createCopy(502, 'Ember', 'abcde'),
    );
  });

  test('the higher id is hidden', async () => {
    const {rows} = await server.db.query(
      'select hidden_reason from albums where id in (501, 502) order by id',
    );
    expect(rows).toEqual([{hidden_reason: null}, {hidden_reason: 'duplicate'}]);
  });

  test('the higher id does not become an alias', async () => {
    expect(await copyIdsOf(server.db, 501)).toEqual([501]);
  });
});
