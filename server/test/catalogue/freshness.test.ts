import {
  recheckNewAlbums,
  refreshTastes,
  sweepArtists,
} from '../../src/catalogue/upkeep';
import {
  createAlbum,
  createMemberLinks,
  startImportFixture,
} from './importFixture';

/** Imports one followed artist. Later changes to `albums` are served from the next `runJobOn`. */
async function importAlbums(albums, options) {
  const fixture = await startImportFixture(
    [{id: 1, name: 'Vega', albums}],
    options,
  );
  await fixture.importTaste([1]);
  return fixture;
}

const createPreRelease = () =>
  createAlbum('Thaw', {
    releaseDate: '2027-01-22',
    trackCount: 11,
    availableTrackCount: 4,
  });

const createBandCatalogue = () =>
  [
    {id: 1, name: 'Followed', similar: [2]},
    {id: 2, name: 'Related'},
    {id: 3, name: 'Member', links: createMemberLinks(1)},
  ].map(artist => ({
    ...artist,
    fans: 10,
    genres: ['slowcore'],
    albums: [createAlbum('Debut')],
  }));

test('a sweep imports new albums by followed and connected artists only', async () => {
  const catalogue = createBandCatalogue();
  const fixture = await startImportFixture(catalogue);
  await fixture.importTaste([1]);
  for (const {albums} of catalogue) {
    albums.push(createAlbum('Sequel', {releaseDate: '2027-01-08'}));
  }
  await fixture.runJobOn('2027-01-08', sweepArtists);
  expect(
    await fixture.queryRows(
      "select artist_name from albums where title = 'Sequel' order by id",
    ),
  ).toEqual([{artist_name: 'Followed'}, {artist_name: 'Member'}]);
});

test('a complete album keeps its date when Deezer moves it forward', async () => {
  const album = createAlbum('Second Summer', {releaseDate: '2026-05-08'});
  const fixture = await importAlbums([album], {faults: ['unknownAlbums']});
  album.releaseDate = '2027-01-08';
  await fixture.runJobOn('2027-01-08', sweepArtists);
  expect(await fixture.readAlbums()).toMatchObject([
    {release_date: '2026-05-08'},
  ]);
});

test('an album that was too old is not imported when Deezer moves its date forward', async () => {
  const album = createAlbum('Debut', {releaseDate: '2013-04-19'});
  const fixture = await importAlbums([album], {faults: ['unknownAlbums']});
  album.releaseDate = '2027-01-08';
  await fixture.runJobOn('2027-01-08', sweepArtists);
  expect(await fixture.readAlbums()).toEqual([]);
});

test('a pre-release is eligible and records when it was first seen', async () => {
  const fixture = await importAlbums([createPreRelease()]);
  expect(await fixture.readAlbums()).toMatchObject([
    {hidden_reason: null, pre_release_seen_at: fixture.context.now()},
  ]);
});

test('the recheck imports newly unlocked tracks', async () => {
  const album = createPreRelease();
  const fixture = await importAlbums([album]);
  album.availableTrackCount = 5;
  await fixture.runJobOn('2027-01-08', recheckNewAlbums);
  expect(await fixture.readAlbums()).toMatchObject([
    {available_track_count: 5},
  ]);
});

test('a postponed pre-release has its new date once it is complete', async () => {
  const album = createPreRelease();
  const fixture = await importAlbums([album]);
  Object.assign(album, {releaseDate: '2027-02-05', availableTrackCount: 11});
  await fixture.runJobOn('2027-02-05', recheckNewAlbums);
  expect(await fixture.readAlbums()).toMatchObject([
    {available_track_count: 11, release_date: '2027-02-05'},
  ]);
});

test('a new live album is hidden once MusicBrainz lists it', async () => {
  const album = createAlbum('Roskilde', {
    releaseDate: '2027-01-01',
    secondaryTypes: ['live'],
  });
  const fixture = await importAlbums([album], {faults: ['unknownAlbums']});
  expect(await fixture.readEligibleTitles()).toEqual(['Roskilde']);
  fixture.outside.faults.clear();
  await fixture.runJobOn('2027-01-10', recheckNewAlbums);
  expect(await fixture.readEligibleTitles()).toEqual([]);
});

test.each([
  ['withdrawn', []],
  ['record type', [createAlbum('Thaw', {recordType: 'ep'})]],
  ['title word', [createAlbum('Thaw (Deluxe)')]],
])(
  'an album has the hidden reason "%s" only while it applies',
  async (reason, changedAlbums) => {
    const artist = {id: 1, name: 'Vega', albums: [createAlbum('Thaw')]};
    const fixture = await startImportFixture([artist]);
    await fixture.importTaste([1]);

    artist.albums = changedAlbums;
    await fixture.runJobOn('2027-01-14', sweepArtists);
    expect(await fixture.readAlbums()).toMatchObject([{hidden_reason: reason}]);

    artist.albums = [createAlbum('Thaw')];
    await fixture.runJobOn('2027-01-28', sweepArtists);
    expect(await fixture.readEligibleTitles()).toEqual(['Thaw']);
  },
);

test('a repeated import updates no unchanged row', async () => {
  const fixture = await startImportFixture(createBandCatalogue());
  await fixture.importTaste([1]);
  const readRowVersions = () =>
    fixture.queryRows(
      `select xmin::text from artists union all select xmin::text from albums
       union all select xmin::text from connected_artists order by 1`,
    );
  const {byEndpoint} = fixture.outside.counts.deezer;
  const lookupsPerImport = byEndpoint['/album/:id'];
  const expectedVersions = await readRowVersions();

  await fixture.runJobOn('2027-12-01', refreshTastes);

  expect(byEndpoint['/album/:id']).toBe(2 * lookupsPerImport);
  expect(await readRowVersions()).toEqual(expectedVersions);
});
