import {range} from 'es-toolkit';
import {requestRelatedImports} from '../../src/catalogue/importRequests';
import {sweepArtists} from '../../src/catalogue/upkeep';
import {tablesHolding} from '../support/tablesHolding';
import {waitUntil} from '../support/waitUntil';
import {
  createAlbum,
  createMemberLinks,
  startImportFixture,
} from './importFixture';

const CATALOGUE = [
  {id: 1, name: 'Followed', similar: [4]},
  {id: 2, name: 'Member', links: createMemberLinks(1, 3)},
  {id: 3, name: 'Side Project'},
  {id: 4, name: 'Related', similar: [6]},
  {id: 5, name: 'Genre Match', genres: ['shoegaze']},
  {id: 6, name: 'Second Level'},
].map(artist => ({
  ...artist,
  albums: [createAlbum(`Opus ${artist.id}`, {genres: artist.genres})],
}));

const waitUntilBuilt = listener =>
  waitUntil(async () => expect(await listener.isBuilding()).toBe(false));

async function queueFirstListener(options) {
  const fixture = await startImportFixture(CATALOGUE, options);
  return {fixture, listener: await fixture.queueTaste([1], ['shoegaze'])};
}

/** Completes one listener's imports, stops the worker and queues a sweep. */
async function queueSweep() {
  const {fixture, listener} = await queueFirstListener();
  const worker = await fixture.startWorker();
  await fixture.drainQueue();
  await worker.stop();
  fixture.setNow('2027-01-08T00:05:00Z');
  await sweepArtists(fixture.context);
  return {fixture, listener};
}

/** Imports the albums Bad and Good, and waits until a constraint has rejected Bad. */
async function importWithRejectedAlbum() {
  const fixture = await startImportFixture([
    {id: 1, name: 'Vega', albums: [createAlbum('Bad'), createAlbum('Good')]},
  ]);
  await fixture.db.query(
    "alter table albums add constraint reject_bad check (title <> 'Bad')",
  );
  await fixture.queueTaste([1]);
  await fixture.startWorker();
  await waitUntil(async () =>
    expect(
      await fixture.queryRows('select from imports where failures > 0'),
    ).toHaveLength(1),
  );
  return fixture;
}

test('building ends only after connections, related artists and genres are imported', async () => {
  const {fixture, listener} = await queueFirstListener();
  await fixture.startWorker();
  await waitUntilBuilt(listener);
  expect(await fixture.readEligibleTitles()).toEqual(
    expect.arrayContaining([1, 2, 3, 4, 5].map(id => `Opus ${id}`)),
  );
});

test('a listener is building while steps that another listener queued are pending', async () => {
  const {fixture} = await queueFirstListener();
  const secondListener = await fixture.queueTaste([1], ['shoegaze']);
  expect(await secondListener.isBuilding()).toBe(true);
});

test('two listeners with the same taste cause one lookup per album', async () => {
  const {fixture} = await queueFirstListener();
  await fixture.importTaste([1], ['shoegaze']);
  expect(fixture.outside.counts.deezer.byEndpoint['/album/:id']).toBe(
    CATALOGUE.length,
  );
});

test('a listener whose taste is already imported is not building', async () => {
  const {fixture} = await queueFirstListener();
  await fixture.drainQueue();
  const secondListener = await fixture.queueTaste([1], ['shoegaze']);
  expect(await secondListener.isBuilding()).toBe(false);
});

test('steps queued by a sweep or a keep do not set building', async () => {
  const {fixture, listener} = await queueSweep();
  await requestRelatedImports(fixture.db, [3], fixture.context.now());
  expect(await fixture.readPendingSteps()).toHaveLength(4);
  expect(await listener.isBuilding()).toBe(false);
});

test('a new follow waits for a step that a sweep has already queued', async () => {
  const {fixture} = await queueSweep();
  const newListener = await fixture.queueTaste([1]);
  expect(await newListener.isBuilding()).toBe(true);
});

test('with MusicBrainz down, building ends with the albums from Deezer', async () => {
  const {fixture, listener} = await queueFirstListener({
    faults: ['musicBrainzDown'],
  });
  await fixture.startWorker();
  await waitUntilBuilt(listener);
  expect(await fixture.readEligibleTitles()).toEqual(
    expect.arrayContaining(['Opus 1', 'Opus 4']),
  );
});

test.each(['deezerDown', 'musicBrainzDown'])(
  'the import completes after %s ends',
  async fault => {
    const {fixture, listener} = await queueFirstListener({faults: [fault]});
    await fixture.startWorker();
    await waitUntilBuilt(listener);

    fixture.outside.faults.clear();
    await fixture.drainQueue();
    expect(await fixture.readEligibleTitles()).toHaveLength(CATALOGUE.length);
  },
);

test('an album that cannot be saved does not block other albums', async () => {
  const fixture = await importWithRejectedAlbum();
  await waitUntil(async () =>
    expect(await fixture.readEligibleTitles()).toEqual(['Good']),
  );
});

test('a failed step is retried', async () => {
  const fixture = await importWithRejectedAlbum();
  await fixture.db.query('alter table albums drop constraint reject_bad');
  await fixture.drainQueue();
  expect(await fixture.readEligibleTitles()).toEqual(['Bad', 'Good']);
});

test('a listener with 500 follows does not starve a later listener', async () => {
  const artistIds = range(1000, 1500);
  const artists = artistIds.map(id => ({
    id,
    name: `Artist ${id}`,
    albums: [createAlbum('Debut')],
  }));
  const fixture = await startImportFixture([...CATALOGUE, ...artists], {
    settings: {DEEZER_INTERVAL_MS: '25', MUSICBRAINZ_INTERVAL_MS: '25'},
  });
  await fixture.queueTaste(artistIds);
  const laterListener = await fixture.queueTaste([1], ['shoegaze']);
  await fixture.startWorker();
  await waitUntilBuilt(laterListener);
  expect((await fixture.readAlbums()).length).toBeLessThan(artists.length / 2);
});

test('deleting an account with pending imports removes its id from every table', async () => {
  const {fixture, listener} = await queueFirstListener();
  await listener.http.delete('/me').expect(204);
  expect(await tablesHolding(fixture.db, [listener.id])).toEqual([]);
});
