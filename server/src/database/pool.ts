import {userInfo} from 'node:os';
import {Pool, types, type PoolClient, type PoolConfig} from 'pg';
import type {Logger} from 'pino';

// pg would turn a date into local midnight, and a bigint into a string.
types.setTypeParser(types.builtins.DATE, text => text);
types.setTypeParser(types.builtins.INT8, Number);

/** Short enough for the app, which waits 15 s, to get a 503 instead of silence. */
const CONNECTION_TIMEOUT_MS = 10_000;

/** The pool, or one connection inside a transaction. */
export type Queryable = Pick<Pool, 'query'>;

/**
 * Defaults to the OS user, as psql does, when `databaseUrl` names none.
 * Conditional, because `userInfo` throws for a container UID with no passwd entry.
 */
export function setDefaultUser(databaseUrl: string): void {
  if (!new URL(databaseUrl).username) {
    process.env.PGUSER ??= userInfo().username;
  }
}

export function createPool(
  databaseUrl: string,
  log: Logger,
  config?: PoolConfig,
): Pool {
  setDefaultUser(databaseUrl);
  const pool = new Pool({
    connectionString: databaseUrl,
    // Statements that are not awaited one by one share a round trip.
    pipeline: true,
    // Inflated row estimates would trigger JIT compilation, which takes longer than our queries.
    options: '-c jit=off',
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...config,
  });
  const logLoss = (err: Error) => log.warn({err}, 'database connection lost');
  pool.on('error', logLoss);
  pool.on('connect', client => client.on('error', logLoss));
  return pool;
}

export async function inTransaction<T>(
  pool: Pool,
  work: (tx: PoolClient) => Promise<T>,
): Promise<T> {
  const tx = await pool.connect();
  let broken = false;
  try {
    await tx.query('begin');
    const result = await work(tx);
    await tx.query('commit');
    return result;
  } catch (error) {
    await tx.query('rollback').catch(() => (broken = true));
    throw error;
  } finally {
    tx.release(broken);
  }
}
