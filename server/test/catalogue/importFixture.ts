import {startOutsideServices} from '../../../dev/outside';
import {
  isBuilding,
  requestTasteImports,
} from '../../src/catalogue/importRequests';
import {saveArtists} from '../../src/catalogue/store/artists';
import {startWorker} from '../../src/startWorker';
import {startTestServer} from '../support/testServer';
import {waitUntil} from '../support/waitUntil';

/** A Thursday. */
const START_TIME = '2027-01-07T12:00:00Z';

const resources = [];
afterEach(async () => {
  for (const resource of resources.splice(0).reverse()) {
    await resource.stop();
  }
});

export function stopAfterTest(resource) {
  resources.push(resource);
  return resource;
}

export const createAlbum = (title, fields = {}) => ({
  title,
  releaseDate: '2026-05-08',
  ...fields,
});

export const createMemberLinks = (...bandIds) =>
  bandIds.map(to => ({type: 'member of band', to}));

/** Starts the real API against stand-ins that serve `catalogue`. No worker runs before `startWorker` or `drainQueue`. */
export async function startImportFixture(
  catalogue,
  {faults = [], settings = {}, limitScale = undefined} = {},
) {
  const outside = stopAfterTest(
    await startOutsideServices({
      catalogue,
      limitScale,
      now: () => server.context.now(),
    }),
  );
  faults.forEach(fault => outside.faults.add(fault));
  const server = stopAfterTest(
    await startTestServer({
      now: START_TIME,
      settings: {
        DEEZER_URL: outside.deezerUrl,
        MUSICBRAINZ_URL: outside.musicBrainzUrl,
        ...settings,
      },
    }),
  );
  const {db, context} = server;
  const queryRows = async (sql, values) => (await db.query(sql, values)).rows;
  let worker;

  const fixture = {
    ...server,
    outside,
    queryRows,

    async startWorker() {
      worker ??= stopAfterTest(await startWorker(context));
      return worker;
    },

    /** Runs the worker until no import step is pending. */
    async drainQueue() {
      await fixture.startWorker();
      await waitUntil(async () =>
        expect(await fixture.readPendingSteps()).toEqual([]),
      );
    },

    /** Adds a listener and queues their imports without running them. */
    async queueTaste(artistIds, genres = []) {
      await saveArtists(
        db,
        catalogue.filter(({id}) => artistIds.includes(id)),
      );
      const listener = await server.addListener({follows: artistIds, genres});
      await requestTasteImports(
        db,
        listener.id,
        {artistIds, genres},
        context.now(),
      );
      return {...listener, isBuilding: () => isBuilding(db, listener.id)};
    },

    /** Adds a listener and runs their imports to completion. */
    async importTaste(artistIds, genres) {
      const listener = await fixture.queueTaste(artistIds, genres);
      await fixture.drainQueue();
      return listener;
    },

    /** Sets the clock to noon UTC on `date`, reloads `catalogue`, runs the scheduled `job` and drains the queue. */
    async runJobOn(date, job) {
      server.setNow(`${date}T12:00:00Z`);
      outside.setCatalogue(catalogue);
      await job(context);
      await fixture.drainQueue();
    },

    readPendingSteps: () =>
      queryRows('select key, failure from imports where priority is not null'),

    readAlbums: () => queryRows('select * from albums order by id'),

    readEligibleTitles: async () =>
      (await fixture.readAlbums())
        .filter(row => row.hidden_reason === null)
        .map(row => row.title),

    countRequests: () =>
      outside.counts.deezer.requests + outside.counts.musicBrainz.requests,
  };
  return fixture;
}
