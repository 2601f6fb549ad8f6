import {fork} from 'node:child_process';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {SURVIVABLE_FAULTS} from '../../dev/outside/faults';
import {generateSample} from '../../dev/sample';
import {HOME_GENRE, SUGGESTED_ARTISTS} from '../../dev/sample/artists';
import {startImportFixture, stopAfterTest} from './catalogue/importFixture';
import {waitUntil} from './support/waitUntil';

/** Multiplies each rate limit and divides the matching request interval. */
const LIMIT_SCALE = {deezer: 5, musicBrainz: 50};
const POOLS_PER_WORKER = 3;
const IMPORT_TIMEOUT_MS = 120_000;

const catalogue = generateSample('2027-01-07').filter(
  artist => artist.genres[0] === HOME_GENRE,
);
const followedIds = catalogue
  .filter(artist => SUGGESTED_ARTISTS.includes(artist.name))
  .map(artist => artist.id);

const VISIBLE_ALBUM = "hidden_reason is null and release_date >= '2023-01-07'";
/** Omits the columns whose source data the faults remove: image URLs and the MBIDs of artists and albums. */
const SNAPSHOT_QUERIES = {
  artists:
    'select id, name, fans, genres, related_ids from artists order by id',
  connections: `select source_id, mbid, name, artist_id, relation, source_is_member, ended, through_name
    from connected_artists order by source_id, mbid`,
  albums: `select albums.id, title, artist_name, credited_ids, release_date, record_type,
      track_count, available_track_count, pre_release_seen_at is not null as was_pre_release,
      coalesce(nullif(albums.genres, '{}'), artists.genres) as genres
    from albums join artists on artists.id = artist_id where ${VISIBLE_ALBUM} order by albums.id`,
  tracks: `select album_id, position, tracks.title, duration_sec, rank, preview_url is not null as has_preview
    from tracks join albums on albums.id = album_id where ${VISIBLE_ALBUM} order by album_id, position`,
};

async function queueImport(faults) {
  const fixture = await startImportFixture(catalogue, {
    faults,
    limitScale: LIMIT_SCALE,
  });
  await fixture.queueTaste(followedIds, [HOME_GENRE]);
  return fixture;
}

async function readFinalSnapshot(fixture) {
  await waitUntil(
    async () => expect(await fixture.readPendingSteps()).toEqual([]),
    {timeoutMs: IMPORT_TIMEOUT_MS},
  );
  const snapshot = {};
  for (const [name, sql] of Object.entries(SNAPSHOT_QUERIES)) {
    snapshot[name] = await fixture.queryRows(sql);
  }
  return snapshot;
}

function spawnWorker({context: {settings, now}}) {
  const worker = fork(
    join(__dirname, 'catalogue/fixedClockWorker.ts'),
    [now().toISOString()],
    {
      execArgv: ['--import', 'tsx'],
      env: {
        ...process.env,
        ...settings,
        DEEZER_INTERVAL_MS: 125 / LIMIT_SCALE.deezer,
        MUSICBRAINZ_INTERVAL_MS: 1100 / LIMIT_SCALE.musicBrainz,
      },
    },
  );
  stopAfterTest({stop: () => worker.kill('SIGKILL')});
  return worker;
}

const waitForPoolIds = (fixture, workerCount) =>
  waitUntil(async () => {
    const rows = await fixture.queryRows(
      'select pool_id from worker_heartbeats',
    );
    expect(rows).toHaveLength(workerCount * POOLS_PER_WORKER);
    return rows.map(row => row.pool_id);
  });

/** Suspends `worker` and kills it if one of `poolIds` holds a job lock; otherwise resumes it and retries. */
const killDuringJob = (fixture, worker, poolIds) =>
  waitUntil(async () => {
    worker.kill('SIGSTOP');
    // Lets PostgreSQL finish the statements that the worker has already sent.
    await sleep(50);
    const lockedJobs = await fixture.queryRows(
      'select from graphile_worker.jobs where locked_by = any($1)',
      [poolIds],
    );
    worker.kill(lockedJobs.length > 0 ? 'SIGKILL' : 'SIGCONT');
    expect(lockedJobs).not.toEqual([]);
  });

async function runCleanImport() {
  const fixture = await queueImport([]);
  const worker = await fixture.startWorker();
  const snapshot = await readFinalSnapshot(fixture);
  await worker.stop();
  return snapshot;
}

test(
  'an import with every fault, two workers and one killed equals a clean import, within both rate limits',
  async () => {
    const expected = await runCleanImport();
    expect(expected.albums.length).toBeGreaterThan(50);
    expect(expected.connections.length).toBeGreaterThan(5);

    const fixture = await queueImport(SURVIVABLE_FAULTS);
    const firstWorker = spawnWorker(fixture);
    const firstWorkerPoolIds = await waitForPoolIds(fixture, 1);
    spawnWorker(fixture);
    await waitForPoolIds(fixture, 2);
    await waitUntil(
      async () =>
        expect((await fixture.readAlbums()).length).toBeGreaterThan(
          expected.albums.length / 2,
        ),
      {timeoutMs: IMPORT_TIMEOUT_MS},
    );
    await killDuringJob(fixture, firstWorker, firstWorkerPoolIds);

    expect(await readFinalSnapshot(fixture)).toEqual(expected);
    expect(fixture.outside.counts).toMatchObject({
      deezer: {overLimit: 0},
      musicBrainz: {overLimit: 0},
    });
  },
  3 * IMPORT_TIMEOUT_MS,
);
