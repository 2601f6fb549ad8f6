import {setTimeout as sleep} from 'node:timers/promises';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Context} from '../context';
import {migrate} from '../database/migrate';
import {createPool} from '../database/pool';
import {createLog} from '../log';
import type {DatabaseSettings} from '../settings';

/** Under the 30 s that most supervisors allow before SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** When either host vanishes without a word, the other gives up its connection and locks. */
const SILENCE_LIMIT_MS = 60_000;

const reasonOf = (error: unknown): string =>
  error instanceof AggregateError
    ? reasonOf(error.errors[0])
    : String(error instanceof Error ? error.message : error);

async function openDatabase(url: string, log: Logger): Promise<Pool> {
  const patient = createPool(url, log);
  await patient.query('select 1').catch((error: unknown) => {
    throw new Error(`DATABASE_URL cannot be opened: ${reasonOf(error)}`);
  });
  await migrate(patient, log);
  await patient.end();
  return createPool(url, log, {
    query_timeout: SILENCE_LIMIT_MS,
    idle_in_transaction_session_timeout: SILENCE_LIMIT_MS,
  });
}

/** Runs an entry point on a migrated database. A failure is one line and exit code 1. */
export async function runProcess<S extends DatabaseSettings>(
  readSettings: (environment: NodeJS.ProcessEnv) => S,
  main: (context: Omit<Context, 'settings'> & {settings: S}) => Promise<void>,
): Promise<void> {
  try {
    const settings = readSettings(process.env);
    const log = createLog(settings.LOG_LEVEL);
    const db = await openDatabase(settings.DATABASE_URL, log);
    await main({settings, db, log, now: () => new Date()});
    await db.end();
  } catch (error) {
    console.error(reasonOf(error));
    process.exit(1);
  }
}

async function exitAfterTimeout(): Promise<never> {
  await sleep(SHUTDOWN_TIMEOUT_MS, undefined, {ref: false});
  console.error(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms`);
  process.exit(1);
}

/** Resolves at SIGTERM or SIGINT. A process still running SHUTDOWN_TIMEOUT_MS later exits with code 1. */
export async function waitForStopSignal(): Promise<void> {
  // Not `once`: npm forwards a SIGINT that the terminal has already delivered.
  await new Promise(resolve =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  void exitAfterTimeout();
}
