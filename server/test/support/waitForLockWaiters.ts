import {waitUntil} from './waitUntil';

/** Resolves once at least `count` connections to the database of `db` are blocked on a lock. */
export const waitForLockWaiters = (db, count) =>
  waitUntil(async () => {
    const {rowCount} = await db.query(
      `select from pg_stat_activity
       where datname = current_database() and wait_event_type = 'Lock'`,
    );
    expect(rowCount).toBeGreaterThanOrEqual(count);
  });
