import type {Context} from '../context';
import {migrate} from '../database/migrate';
import {createPool} from '../database/pool';
import {createLog} from '../log';
import type {WorkerSettings} from '../settings';

/** Under the 30 s that most supervisors allow before they kill. */
const STOP_DEADLINE_MS = 25_000;

const reasonOf = (error: unknown): string =>
  error instanceof AggregateError
    ? reasonOf(error.errors[0])
    : String(error instanceof Error ? error.message : error);

async function openContext<S extends WorkerSettings>(settings: S) {
  const log = createLog(settings.LOG_LEVEL);
  const db = createPool(settings.DATABASE_URL, log);
  await db.query('select 1').catch((error: unknown) => {
    throw new Error(`DATABASE_URL cannot be opened: ${reasonOf(error)}`);
  });
  await migrate(db, log);
  return {settings, db, log, now: () => new Date()};
}

/** Runs an entry point on a migrated database. A failure is one line and exit code 1. */
export async function runProcess<S extends WorkerSettings>(
  readSettings: (environment: NodeJS.ProcessEnv) => S,
  main: (context: Context & {settings: S}) => Promise<void>,
): Promise<void> {
  try {
    const context = await openContext(readSettings(process.env));
    await main(context);
    await context.db.end();
  } catch (error) {
    console.error(reasonOf(error));
    process.exit(1);
  }
}

/** Resolves at SIGTERM or SIGINT, and from then on bounds how long stopping may take. */
export const untilStopped = (): Promise<void> =>
  new Promise(resolve => {
    // Not `once`: npm passes on a Ctrl-C that the terminal has already delivered.
    for (const signal of ['SIGTERM', 'SIGINT']) {
      process.on(signal, () => {
        setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
        resolve();
      });
    }
  });
