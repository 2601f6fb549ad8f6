import {setTimeout as sleep} from 'node:timers/promises';
import type {Queryable} from '../server/src/database/pool';

const POLL_MS = 100;

/** Waits until no import is left to run, and tells whether that came in time. */
export async function untilImported(
  db: Queryable,
  patienceMs = Infinity,
): Promise<boolean> {
  for (let waited = 0; waited < patienceMs; waited += POLL_MS) {
    const {rowCount} = await db.query(
      'select from imports where priority is not null limit 1',
    );
    if (rowCount === 0) {
      return true;
    }
    await sleep(POLL_MS);
  }
  return false;
}
