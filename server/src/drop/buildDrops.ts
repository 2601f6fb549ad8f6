import type {CalendarDate} from '@tapedrop/contract';
import type {Pool, PoolClient} from 'pg';
import {inTransaction} from '../database/pool';
import {firstPeriod, latestDueFriday, periodsAfter} from './dropPeriods';
import {insertDrops, topUpDrops} from './fillDrops';

/** A listener's swipes wait while their chunk is built, so chunks stay short. */
const CHUNK_SIZE = 1000;
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

/** Listeners in one zone whose drops have come equally far. */
type Cohort = {userIds: string[]; timezone: string} & (
  | {weekOf: CalendarDate; announcedUntil: Date}
  | {weekOf: null; onboardedAt: Date}
);

function duePeriods(cohort: Cohort, now: Date) {
  if (cohort.weekOf !== null) {
    return periodsAfter(cohort, cohort.timezone, now);
  }
  const first = firstPeriod(cohort.timezone, cohort.onboardedAt);
  return [first, ...periodsAfter(first, cohort.timezone, now)];
}

/** Builds the drops that these listeners are owed. The caller holds their locks. */
export async function buildDropsOf(
  tx: PoolClient,
  userIds: string[],
  now: Date,
): Promise<number> {
  const {rows: cohorts} = await tx.query<Cohort>(
    `select array_agg(id) as "userIds", timezone,
       week_of as "weekOf", announced_until as "announcedUntil",
       case when week_of is null then onboarded_at end as "onboardedAt"
     from users left join lateral (
       select week_of, announced_until from drops
       where user_id = users.id order by week_of desc limit 1
     ) latest on true
     where id = any($1) and onboarded_at is not null
     group by timezone, "weekOf", "announcedUntil", "onboardedAt"`,
    [userIds],
  );
  const plans = cohorts.flatMap(cohort =>
    duePeriods(cohort, now).map(period => ({
      ...period,
      userIds: cohort.userIds,
    })),
  );
  await topUpDrops(tx, userIds);
  return insertDrops(tx, plans, now);
}

async function dueFridayByZone(db: Pool, now: Date) {
  const {rows} = await db.query<{timezone: string}>(
    'select distinct timezone from users',
  );
  return Object.fromEntries(
    rows.map(({timezone}) => [timezone, latestDueFriday(timezone, now)]),
  );
}

/** Skips whoever is busy or being deleted: their next read, or the next run, builds theirs. */
async function lockDueListeners(
  tx: PoolClient,
  dueFridays: Record<string, CalendarDate>,
  afterId: string,
): Promise<string[]> {
  const {rows} = await tx.query<{id: string}>(
    `select id from users
     where id > $1 and onboarded_at is not null
       and ($2::jsonb ->> timezone)::date > coalesce(
         (select max(week_of) from drops where user_id = users.id), '-infinity')
     order by id limit ${CHUNK_SIZE}
     for no key update skip locked`,
    [afterId, dueFridays],
  );
  return rows.map(row => row.id);
}

/** Builds every drop that is due at `now`, and tells how many. Safe to run side by side. */
export async function buildDueDrops(db: Pool, now: Date): Promise<number> {
  const dueFridays = await dueFridayByZone(db, now);
  const buildChunkAfter = (afterId: string) =>
    inTransaction(db, async tx => {
      const userIds = await lockDueListeners(tx, dueFridays, afterId);
      return {
        lastId: userIds.at(-1),
        built: await buildDropsOf(tx, userIds, now),
      };
    });

  let total = 0;
  let afterId: string | undefined = BEFORE_EVERY_ID;
  while (afterId) {
    const {lastId, built} = await buildChunkAfter(afterId);
    total += built;
    afterId = lastId;
  }
  return total;
}
