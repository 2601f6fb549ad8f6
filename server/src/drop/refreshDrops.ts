import type {CalendarDate} from '@tapedrop/contract';
import type {Pool} from 'pg';
import {lockListener} from '../auth/lockListener';
import type {Listener} from '../auth/sessions';
import {inTransaction} from '../database/pool';
import {buildDropsOf} from './buildDrops';
import {latestDueFriday} from './dropPeriods';
import {topUpDrops} from './fillDrops';

interface StoredDrop {
  weekOf: CalendarDate;
  isSettled: boolean;
}

async function listDrops(db: Pool, userId: string): Promise<StoredDrop[]> {
  const {rows} = await db.query<StoredDrop>(
    `select week_of as "weekOf", is_settled as "isSettled"
     from drops where user_id = $1 order by week_of desc`,
    [userId],
  );
  return rows;
}

/** The listener's drops, newest first, after building any that the worker has not reached. */
export async function catchUp(
  db: Pool,
  listener: Listener,
  now: Date,
): Promise<StoredDrop[]> {
  const drops = await listDrops(db, listener.id);
  if (drops[0] && drops[0].weekOf >= latestDueFriday(listener.timezone, now)) {
    return drops;
  }
  await inTransaction(db, async tx => {
    await lockListener(tx, listener.id);
    await buildDropsOf(tx, [listener.id], now);
  });
  return listDrops(db, listener.id);
}

/**
 * Fills those weeks again from the catalogue. `building` must have been read
 * beforehand, or an import that ends meanwhile would be missed for good.
 */
export const refill = (
  db: Pool,
  userId: string,
  weeks: CalendarDate[],
  building: boolean,
): Promise<void> =>
  inTransaction(db, async tx => {
    await lockListener(tx, userId);
    await topUpDrops(tx, [userId], weeks);
    // What a new listener's own imports bring to their first drop is not late.
    await tx.query(
      `update drops set is_settled = not $3,
         on_time_count = case when is_first and not is_settled
           then cardinality(album_ids) else on_time_count end
       where user_id = $1 and week_of = any($2)`,
      [userId, weeks, building],
    );
  });
