import {setTimeout as sleep} from 'node:timers/promises';
import {chunk, Mutex} from 'es-toolkit';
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

const POLL_INTERVAL_MS = 1000;
/** Rows per query. The event loop serves other requests between batches. */
const BATCH_SIZE = 500;
/** UTC−12, the last time zone to reach each date. */
const WESTERNMOST_ZONE = 'Etc/GMT+12';

export interface IndexSync {
  catalogue: CatalogueIndex;
  /** Resolves once the index has every change that was committed before the call. */
  refreshIndex(connection: PoolClient): Promise<void>;
  stop(): Promise<void>;
}

/** Loads the index, then applies the catalogue changes that other processes commit. */
export async function startIndexSync({
  db,
  log,
  now,
}: Omit<Context, 'settings'>): Promise<IndexSync> {
  const catalogue = new CatalogueIndex();
  const abortController = new AbortController();
  const refreshMutex = new Mutex();
  let snapshot = '';

  async function applyChanges(source: Queryable, changes: Changes) {
    for (const ids of chunk(changes.artistIds, BATCH_SIZE)) {
      (await readArtists(source, ids)).forEach(row => catalogue.putArtist(row));
    }
    for (const ids of chunk(changes.albumIds, BATCH_SIZE)) {
      (await readAlbums(source, ids)).forEach(row => catalogue.putAlbum(row));
    }
    snapshot = changes.snapshot;
  }

  // Takes the caller's `connection`: if the mutex holder needed one from the pool,
  // it would deadlock with the callers that hold the others and wait for the mutex.
  async function refreshIndex(connection: PoolClient) {
    await refreshMutex.acquire();
    try {
      await applyChanges(connection, await listChanges(connection, snapshot));
    } finally {
      refreshMutex.release();
    }
  }

  // Polling keeps the refresh before each deal small.
  async function pollChanges() {
    const {signal} = abortController;
    while (await sleep(POLL_INTERVAL_MS, true, {signal}).catch(() => false)) {
      await inTransaction(db, refreshIndex).catch(err =>
        log.warn({err}, 'could not refresh the dealing index'),
      );
    }
  }

  const releasedFrom = oldestReleaseDate(dateIn(WESTERNMOST_ZONE, now()));
  await applyChanges(db, await listCatalogue(db, releasedFrom));
  const polling = pollChanges();

  return {
    catalogue,
    refreshIndex,
    async stop() {
      abortController.abort();
      await polling;
    },
  };
}
