import {join} from 'node:path';
import {runMigrations} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Pool} from 'pg';
import type {Logger} from 'pino';

export async function migrate(db: Pool, log: Logger): Promise<void> {
  const dbClient = await db.connect();
  try {
    await runner({
      dbClient,
      dir: join(__dirname, '../../migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: message => log.debug(message),
    });
    await runMigrations({pgPool: db});
  } finally {
    dbClient.release();
  }
}
