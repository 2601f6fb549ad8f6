import {readStatus} from '../../src/catalogue/status';
import {warmGenres} from '../../src/catalogue/warm';
import {waitUntil} from '../support/waitUntil';
import {createAlbum, startImportFixture} from './importFixture';

const CATALOGUE = [
  {id: 1, name: 'Vega', albums: [createAlbum('Haze', {genres: ['shoegaze']})]},
  {
    id: 2,
    name: 'Okoro Trio',
    albums: [createAlbum('Blue', {genres: ['jazz']})],
  },
  {
    id: 3,
    name: 'Die Buam',
    albums: [createAlbum('Oompah', {genres: ['polka']})],
  },
];

const waitForStatus = ({db}, expected) =>
  waitUntil(async () => expect(await readStatus(db)).toMatchObject(expected));

async function warmCatalogue(options) {
  const fixture = await startImportFixture(CATALOGUE, options);
  await fixture.startWorker();
  await waitForStatus(fixture, {workerAlive: true});
  const onProgress = jest.fn();
  await warmGenres(fixture.db, fixture.context.now(), onProgress);
  return {fixture, onProgress};
}

test('warmGenres imports the onboarding genres only', async () => {
  const {fixture} = await warmCatalogue();
  expect(await fixture.readEligibleTitles()).toEqual(['Haze', 'Blue']);
});

test('warmGenres reports every step as done at the end', async () => {
  const {onProgress} = await warmCatalogue();
  const [doneCount, totalCount] = onProgress.mock.lastCall;
  expect(doneCount).toBe(totalCount);
});

test('warmGenres rejects if no worker is running', async () => {
  const {db, context} = await startImportFixture(CATALOGUE);
  await expect(warmGenres(db, context.now(), jest.fn())).rejects.toThrow(
    'no worker is running',
  );
});

test('warmGenres rejects if MusicBrainz is down', async () => {
  await expect(warmCatalogue({faults: ['musicBrainzDown']})).rejects.toThrow(
    'catalogue:status',
  );
});

test('the status counts artists and albums', async () => {
  const fixture = await startImportFixture(CATALOGUE);
  await fixture.importTaste([1], ['jazz']);
  expect((await readStatus(fixture.db)).counts).toMatchObject({
    artists: 2,
    'followed artists': 1,
    albums: 2,
  });
});

test('the status lists the backlog by step kind', async () => {
  const fixture = await startImportFixture(CATALOGUE);
  await fixture.queueTaste([], ['jazz', 'shoegaze']);
  expect((await readStatus(fixture.db)).backlog).toMatchObject([
    {step: 'genre', 'for new listeners': 2},
  ]);
});

test('the status reports an outage with its errors', async () => {
  const fixture = await startImportFixture(CATALOGUE, {
    faults: ['musicBrainzDown'],
  });
  await fixture.queueTaste([], ['jazz', 'shoegaze']);
  await fixture.startWorker();
  const failure = {state: 'retrying', error: expect.stringContaining('503')};
  await waitForStatus(fixture, {
    servicesDown: ['MusicBrainz'],
    failures: [failure, failure],
  });
});
