import {join} from 'node:path';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';
import type {Logger} from 'pino';

/** Brings our tables and the job queue's up to date. Processes that start together take turns. */
export async function migrate(db: Pool, log: Logger): Promise<void> {
  const dbClient = await db.connect();
  try {
    await dbClient.query("select pg_advisory_lock(hashtext('migrations'))");
    await runner({
      dbClient,
      dir: join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: message => log.debug(message),
    });
    await runMigrations({pgPool: db});
  } finally {
    // Closing the connection frees the lock.
    dbClient.release(true);
  }
}
