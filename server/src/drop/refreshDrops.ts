import type {CalendarDate} from '@tapedrop/contract';
import {lockListener} from '../auth/lockListener';
import type {Listener} from '../auth/sessions';
import type {Context} from '../context';
import {inTransaction} from '../database/pool';
import {buildListenerDrops} from './buildDrops';
import {latestDueFriday} from './dropPeriods';
import {listDrops, type StoredDrop} from './storedDrops';

/** Builds the due drops that the worker has not built yet. Returns all the listener's drops. */
export async function ensureDueDrops(
  {db, now}: Context,
  listener: Listener,
): Promise<StoredDrop[]> {
  const drops = await listDrops(db, listener.id);
  const dueFriday = latestDueFriday(listener.timezone, now());
  if (drops.some(drop => drop.weekOf >= dueFriday)) {
    return drops;
  }
  return inTransaction(db, async tx => {
    await lockListener(tx, listener.id);
    await buildListenerDrops(tx, [listener.id], now());
    return listDrops(tx, listener.id);
  });
}

/**
 * Rebuilds the drops of `weeks` and returns all the listener's drops. Read
 * `hasPendingImports` before the call, or an import that finishes during it is missed.
 */
export const rebuildDrops = (
  {db, now}: Context,
  listener: Listener,
  weeks: CalendarDate[],
  hasPendingImports: boolean,
): Promise<StoredDrop[]> =>
  inTransaction(db, async tx => {
    await lockListener(tx, listener.id);
    await buildListenerDrops(tx, [listener.id], now(), weeks);
    // Albums that the onboarding imports add to the first drop count as on time.
    await tx.query(
      `update drops set is_settled = not $3,
         on_time_count = case when is_first and not is_settled
           then cardinality(album_ids) else on_time_count end
       where user_id = $1 and week_of = any($2)`,
      [listener.id, weeks, hasPendingImports],
    );
    return listDrops(tx, listener.id);
  });
