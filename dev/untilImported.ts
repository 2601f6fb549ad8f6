import {setTimeout as sleep} from 'node:timers/promises';
import type {Queryable} from '../server/src/database/pool';

const POLL_MS = 100;

/** Waits until no import is left to run, or none `aheadOf` a priority. */
export async function untilImported(
  db: Queryable,
  {aheadOf = Infinity, patienceMs = Infinity} = {},
): Promise<void> {
  for (let waited = 0; waited < patienceMs; waited += POLL_MS) {
    const {rowCount} = await db.query(
      'select from imports where priority < $1::float limit 1',
      [aheadOf],
    );
    if (rowCount === 0) {
      return;
    }
    await sleep(POLL_MS);
  }
}
