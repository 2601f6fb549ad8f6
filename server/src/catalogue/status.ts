import type {Queryable} from '../database/pool';
import {isAnyWorkerAlive} from '../worker/heartbeat';
import {DEEPENING, UPKEEP} from './queue/stepKinds';
import {servicesDown} from './services/pace';

const FAILURES_SHOWN = 10;

/** What an operator needs to see whether the import is well. The keys are the printed headings. */
export async function readStatus(db: Queryable) {
  const counts = await db.query<{name: string; count: number}>(
    `select 'artists' as name, count(*) from artists
     union all select 'artists found on MusicBrainz', count(mbid) from artists
     union all select 'followed artists', count(distinct artist_id) from followed_artists
     union all select 'connections', count(*) from connected_artists
     union all select 'albums', count(*) from albums where hidden_reason is null
     union all (
       select 'albums hidden: ' || hidden_reason, count(*) from albums
       where hidden_reason is not null group by 1 order by 1)`,
  );
  const backlog = await db.query(
    `select split_part(key, ':', 1) as step,
       count(*) filter (where priority < $1) as "for new listeners",
       count(*) filter (where priority >= $1 and priority < $2) as upkeep,
       count(*) filter (where priority >= $2) as deepening,
       count(*) filter (where failures > 0) as failing
     from imports where priority is not null group by 1 order by 1`,
    [UPKEEP, DEEPENING],
  );
  const failures = await db.query(
    `select to_char(failed_at at time zone 'UTC', 'YYYY-MM-DD HH24:MI "UTC"') as at,
       left(key, 50) as step,
       case when failures = 0 then 'mended' when priority is null then 'given up' else 'retrying' end as state,
       left(regexp_replace(failure, '\\s+', ' ', 'g'), 100) as error
     from imports where failed_at is not null order by failed_at desc limit $1`,
    [FAILURES_SHOWN],
  );
  return {
    workerAlive: await isAnyWorkerAlive(db),
    servicesDown: await servicesDown(db),
    counts: Object.fromEntries(counts.rows.map(row => [row.name, row.count])),
    backlog: backlog.rows,
    failures: failures.rows,
  };
}
