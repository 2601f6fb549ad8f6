import type {Context} from '../context';
import type {Queryable} from '../database/pool';
import {pause} from './pause';

const BEAT_MS = 2000;
const DEAD_AFTER_MS = 8000;

/**
 * graphile-worker leaves a killed worker's jobs locked for four hours. So each
 * pool reports that it lives, and frees the jobs of any that fell silent.
 */
export async function keepHeartbeat(
  {db, log}: Context,
  poolId: string,
  signal: AbortSignal,
): Promise<void> {
  // After a database outage everyone looks dead, until they have had time to report.
  let heardSince = performance.now();
  while (!signal.aborted) {
    try {
      await db.query(
        `insert into worker_heartbeats values ($1, now())
         on conflict (pool_id) do update set beat_at = now()`,
        [poolId],
      );
      if (performance.now() - heardSince > 2 * BEAT_MS) {
        await db.query(
          `with dead as (
             delete from worker_heartbeats where beat_at < now() - $1 * interval '1 ms'
             returning pool_id
           )
           select graphile_worker.force_unlock_workers(array_agg(pool_id))
           from dead having count(*) > 0`,
          [DEAD_AFTER_MS],
        );
      }
    } catch (err) {
      log.warn({err}, 'heartbeat failed');
      heardSince = performance.now();
    }
    await pause(BEAT_MS, signal);
  }
}

export async function isAnyWorkerAlive(db: Queryable): Promise<boolean> {
  const {rowCount} = await db.query(
    "select from worker_heartbeats where beat_at >= now() - $1 * interval '1 ms'",
    [DEAD_AFTER_MS],
  );
  return Boolean(rowCount);
}
