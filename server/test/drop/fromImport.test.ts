import {recheckNewAlbums, sweepArtists} from '../../src/catalogue/upkeep';
import {buildDueDrops} from '../../src/drop/buildDrops';
import {
  createAlbum,
  createMemberLinks,
  startImportFixture,
} from '../catalogue/importFixture';
import {add} from '../support/edits';
import {FRIDAY, fridayTabOf, titlesOf} from './dropScene';

const createFridayAlbum = (title, fields) =>
  createAlbum(title, {releaseDate: FRIDAY, ...fields});

const createPartialAlbum = releaseDate =>
  createAlbum('Soon', {releaseDate, trackCount: 11, availableTrackCount: 4});

/** Completes onboarding on Thursday 7 January without running the queued imports. */
async function onboardListener({bandAlbums = [], soloAlbums = []} = {}) {
  const fixture = await startImportFixture([
    {id: 1, name: 'Glass Harbour', albums: bandAlbums},
    {id: 2, name: 'Glass Moth'},
    {id: 3, name: 'Glass Orchard'},
    {
      id: 4,
      name: 'Ada Marlow',
      links: createMemberLinks(1),
      albums: soloAlbums,
    },
  ]);
  const listener = fridayTabOf(await fixture.addListener());
  await listener.http.get('/artists/search?q=glass').expect(200);
  await listener.change({
    service: 'apple',
    genres: ['jazz'],
    follow: ['1', '2', '3'],
  });

  async function sweepAndBuildDrop(friday) {
    await fixture.runJobOn(friday, sweepArtists);
    await buildDueDrops(fixture.db, fixture.context.now());
    return listener.drop();
  }
  return {fixture, listener, sweepAndBuildDrop};
}

describe('the first drop', () => {
  const onboardWithRecentAlbums = () =>
    onboardListener({
      bandAlbums: [
        createAlbum('A week ago', {releaseDate: '2026-12-31'}),
        createAlbum('Last Friday', {releaseDate: '2027-01-01'}),
        createPartialAlbum('2027-02-05'),
      ],
      soloAlbums: [createAlbum('Today', {releaseDate: '2027-01-07'})],
    });

  test('is empty before onboarding', async () => {
    const fixture = await startImportFixture([]);
    const listener = fridayTabOf(await fixture.addListener());

    expect(await listener.drop()).toMatchObject({entries: [], weeks: []});
  });

  test('reports building until the imports finish', async () => {
    const {fixture, listener} = await onboardWithRecentAlbums();
    expect((await listener.drop()).building).toBe(true);

    await fixture.drainQueue();

    expect((await listener.drop()).building).toBe(false);
  });

  test('contains the releases and announcements of the last 7 days', async () => {
    const {fixture, listener} = await onboardWithRecentAlbums();
    await fixture.drainQueue();

    const drop = await listener.drop();
    expect(titlesOf(drop)).toEqual(['Last Friday', 'Today', 'Soon']);
  });

  test('counts no album from the onboarding imports as late', async () => {
    const {fixture, listener} = await onboardWithRecentAlbums();
    await listener.drop();
    await fixture.drainQueue();

    expect((await listener.drop()).weeks).toMatchObject([
      {weekOf: '2027-01-01', unseenCount: 3, lateCount: 0},
    ]);
  });

  test('has no notice', async () => {
    const {fixture, listener} = await onboardWithRecentAlbums();
    await fixture.drainQueue();
    await listener.drop();

    expect(await listener.notice()).toBeNull();
  });
});

test('acceptance check 2: excluded titles', async () => {
  const {fixture, sweepAndBuildDrop} = await onboardListener({
    bandAlbums: [
      createFridayAlbum('Album (Deluxe Edition)'),
      createFridayAlbum('Paper Moon', {recordType: 'single', trackCount: 1}),
      createFridayAlbum('Low Tide'),
    ],
  });
  await fixture.drainQueue();

  expect(titlesOf(await sweepAndBuildDrop(FRIDAY))).toEqual(['Low Tide']);
});

test('acceptance check 3: connected artists', async () => {
  const soloAlbums = [];
  const {fixture, sweepAndBuildDrop} = await onboardListener({soloAlbums});
  await fixture.drainQueue();
  soloAlbums.push(createFridayAlbum('Second Summer'));

  expect((await sweepAndBuildDrop(FRIDAY)).entries).toMatchObject([
    {
      album: {title: 'Second Summer', artistName: 'Ada Marlow'},
      via: 'Glass Harbour',
      reasons: [{kind: 'connection', relation: 'member'}],
    },
  ]);
});

test('an album whose placeholder date is corrected after the build is added as late', async () => {
  const album = {...createPartialAlbum('2026-01-01'), firstReleaseDate: FRIDAY};
  const {fixture, sweepAndBuildDrop} = await onboardListener({
    bandAlbums: [album],
  });
  await fixture.drainQueue();
  expect(titlesOf(await sweepAndBuildDrop(FRIDAY))).toEqual([]);

  Object.assign(album, {releaseDate: FRIDAY, availableTrackCount: 11});
  await fixture.runJobOn('2027-01-09', recheckNewAlbums);
  const {weeks} = await sweepAndBuildDrop('2027-01-15');

  expect(weeks).toContainEqual(
    expect.objectContaining({weekOf: FRIDAY, lateCount: 1}),
  );
});

describe('case 21: a completed pre-release', () => {
  const RELEASE_DATE = '2027-02-05';
  const EXPECTED_ALBUM = {availableTrackCount: 11, isPreRelease: false};

  async function shelveAndCompletePreRelease() {
    const album = createPartialAlbum(RELEASE_DATE);
    const {fixture, listener, sweepAndBuildDrop} = await onboardListener({
      bandAlbums: [album],
    });
    await fixture.drainQueue();
    const [entry] = (await listener.drop()).entries;
    expect(entry.album.isPreRelease).toBe(true);
    await listener.http
      .post('/shelf')
      .send({edits: [add(entry.album)]})
      .expect(200);

    album.availableTrackCount = 11;
    await fixture.runJobOn(RELEASE_DATE, recheckNewAlbums);
    return {listener, sweepAndBuildDrop};
  }

  test('is in the drop of its release week without the badge', async () => {
    const {sweepAndBuildDrop} = await shelveAndCompletePreRelease();

    expect(await sweepAndBuildDrop(RELEASE_DATE)).toMatchObject({
      weekOf: RELEASE_DATE,
      entries: [{album: EXPECTED_ALBUM}],
    });
  });

  test('has no badge on the shelf', async () => {
    const {listener} = await shelveAndCompletePreRelease();

    const {body} = await listener.http.get('/shelf');
    expect(body.items).toMatchObject([{album: EXPECTED_ALBUM}]);
  });
});
