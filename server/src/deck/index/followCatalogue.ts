import {setTimeout as sleep} from 'node:timers/promises';
import type {PoolClient} from 'pg';
import {dateIn} from '../../calendar';
import type {Context} from '../../context';
import {inTransaction, type Queryable} from '../../database/pool';
import {oldestReleaseDate} from '../dealing/eligibility';
import {CatalogueIndex} from './CatalogueIndex';
import {
  listCatalogue,
  listChanges,
  readAlbums,
  readArtists,
  type Changes,
} from './catalogueRecords';

const POLL_MS = 1000;
/** Rows applied in one go: other requests are served between batches. */
const BATCH_SIZE = 500;
/** UTC−12, where the window of release dates moves on last. */
const LATEST_ZONE = 'Etc/GMT+12';

export interface CatalogueFeed {
  catalogue: CatalogueIndex;
  /** Resolves once the index holds all that was committed before the call. */
  catchUp(connection: PoolClient): Promise<void>;
  stop(): Promise<void>;
}

function* batchesOf(ids: number[]) {
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    yield ids.slice(start, start + BATCH_SIZE);
  }
}

/** Loads the index and keeps it up to date with what other processes import. */
export async function followCatalogue({
  db,
  log,
  now,
}: Context): Promise<CatalogueFeed> {
  const catalogue = new CatalogueIndex();
  const stopping = new AbortController();
  let snapshot = '';
  let queue: Promise<unknown> = Promise.resolve();

  async function load(source: Queryable, changes: Changes) {
    for (const ids of batchesOf(changes.artistIds)) {
      (await readArtists(source, ids)).forEach(row => catalogue.putArtist(row));
    }
    for (const ids of batchesOf(changes.albumIds)) {
      (await readAlbums(source, ids)).forEach(row => catalogue.putAlbum(row));
    }
    snapshot = changes.snapshot;
  }

  // Callers take turns, each on a connection that it already holds: the first
  // in line must never wait for a pool that those behind it have emptied.
  function catchUp(connection: PoolClient) {
    const turn = queue.then(async () =>
      load(connection, await listChanges(connection, snapshot)),
    );
    queue = turn.catch(() => {});
    return turn;
  }

  // Polling leaves a deal little to catch up on.
  async function poll() {
    const {signal} = stopping;
    while (await sleep(POLL_MS, true, {signal}).catch(() => false)) {
      await inTransaction(db, catchUp).catch(err =>
        log.warn({err}, 'could not refresh the dealing index'),
      );
    }
  }

  const releasedFrom = oldestReleaseDate(dateIn(LATEST_ZONE, now()));
  await load(db, await listCatalogue(db, releasedFrom));
  const polling = poll();

  return {
    catalogue,
    catchUp,
    async stop() {
      stopping.abort();
      await polling;
    },
  };
}
