import type {CalendarDate} from '@tapedrop/contract';
import {min} from 'date-fns/min';
import {subHours} from 'date-fns/subHours';
import {subWeeks} from 'date-fns/subWeeks';
import type {Pool, PoolClient} from 'pg';
import {inTransaction} from '../database/pool';
import {firstPeriod, latestDueFriday, periodsAfter} from './dropPeriods';
import {
  LATE_ALBUM_WEEKS,
  matchAlbums,
  readFollows,
  type DropGroup,
} from './matchAlbums';
import {
  appendAlbums,
  deleteExpiredDrops,
  insertDrops,
  readDropGroups,
} from './storedDrops';

/** Bounds how long a chunk's row locks block its listeners' edits. */
const CHUNK_SIZE = 2500;
const MIN_UUID = '00000000-0000-0000-0000-000000000000';
const UNIX_EPOCH = new Date(0);

/** An album's timestamp precedes its import's commit, so a concurrent build can miss it. */
const IMPORT_OVERLAP_HOURS = 1;

/** Listeners with the same time zone and the same latest drop, or none. */
type Cohort = {userIds: string[]; timezone: string} & (
  | {weekOf: CalendarDate; announcedUntil: Date; builtAt: Date}
  | {weekOf: null; builtAt: null; onboardedAt: Date}
);

async function readCohorts(tx: PoolClient, userIds: string[]) {
  const {rows} = await tx.query<Cohort>(
    `select json_agg(id) as "userIds", timezone,
       week_of as "weekOf", announced_until as "announcedUntil", built_at as "builtAt",
       case when week_of is null then onboarded_at end as "onboardedAt"
     from users left join lateral (
       select * from drops where user_id = users.id order by week_of desc limit 1
     ) latest on true
     where id = any($1) and onboarded_at is not null
     group by timezone, "weekOf", "announcedUntil", "builtAt", "onboardedAt"`,
    [userIds],
  );
  return rows;
}

function listDuePeriods(cohort: Cohort, now: Date) {
  if (cohort.weekOf !== null) {
    return periodsAfter(cohort, cohort.timezone, now);
  }
  const first = firstPeriod(cohort.timezone, cohort.onboardedAt);
  return [first, ...periodsAfter(first, cohort.timezone, now)];
}

const listDueGroups = (cohorts: Cohort[], now: Date): DropGroup[] =>
  cohorts.flatMap(cohort =>
    listDuePeriods(cohort, now).map(period => ({
      ...period,
      userIds: cohort.userIds,
      builtAt: now,
      minEligibleAt: UNIX_EPOCH,
    })),
  );

/** Returns the drops that still accepted late albums at the previous build, and those of `rebuildWeeks`. */
async function readOpenGroups(
  tx: PoolClient,
  cohorts: Cohort[],
  rebuildWeeks: CalendarDate[],
): Promise<DropGroup[]> {
  const buildTimes = cohorts.flatMap(cohort => cohort.builtAt ?? []);
  if (buildTimes.length === 0) {
    return [];
  }
  const groups = await readDropGroups(
    tx,
    cohorts.flatMap(cohort => cohort.userIds),
    subWeeks(min(buildTimes), LATE_ALBUM_WEEKS),
    rebuildWeeks,
  );
  return groups.map(group => ({
    ...group,
    minEligibleAt: rebuildWeeks.includes(group.weekOf)
      ? UNIX_EPOCH
      : subHours(group.builtAt, IMPORT_OVERLAP_HOURS),
  }));
}

/**
 * Inserts the drops of `userIds` that are due at `now`, appends late albums to
 * their earlier drops, and matches `rebuildWeeks` against the whole catalogue.
 * The caller holds the users' row locks. Returns the number of inserted drops.
 */
export async function buildListenerDrops(
  tx: PoolClient,
  userIds: string[],
  now: Date,
  rebuildWeeks: CalendarDate[] = [],
): Promise<number> {
  const cohorts = await readCohorts(tx, userIds);
  const follows = await readFollows(tx, userIds);

  const openGroups = await readOpenGroups(tx, cohorts, rebuildWeeks);
  await appendAlbums(tx, await matchAlbums(tx, openGroups, follows));

  const dueGroups = listDueGroups(cohorts, now);
  await deleteExpiredDrops(tx, dueGroups);
  return insertDrops(tx, await matchAlbums(tx, dueGroups, follows));
}

async function readDueFridaysByZone(db: Pool, now: Date) {
  const {rows} = await db.query<{timezone: string}>(
    'select distinct timezone from users',
  );
  return Object.fromEntries(
    rows.map(({timezone}) => [timezone, latestDueFriday(timezone, now)]),
  );
}

/** Skips locked rows. A skipped listener's drop is built by their next read or the next run. */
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

/** Builds every drop that is due at `now` and returns their count. Safe to run concurrently. */
export async function buildDueDrops(db: Pool, now: Date): Promise<number> {
  const dueFridays = await readDueFridaysByZone(db, now);
  const buildChunk = (afterId: string) =>
    inTransaction(db, async tx => {
      const userIds = await lockDueListeners(tx, dueFridays, afterId);
      return {
        lastId: userIds.at(-1),
        dropCount: await buildListenerDrops(tx, userIds, now),
      };
    });

  let totalCount = 0;
  let afterId: string | undefined = MIN_UUID;
  while (afterId) {
    const {lastId, dropCount} = await buildChunk(afterId);
    totalCount += dropCount;
    afterId = lastId;
  }
  return totalCount;
}
