import {DROP_HISTORY_WEEKS, type CalendarDate} from '@tapedrop/contract';
import {daysInWeek} from 'date-fns/constants';
import type {PoolClient} from 'pg';
import type {DropPeriod} from './dropPeriods';
import {ALBUM_LINKS, albumFits} from './dropRules';

const LATE_LIMIT = "interval '4 weeks'";
// An import stamps an album a little before a build can see it.
const IMPORT_OVERLAP = "interval '1 hour'";

const albumBelongs = (drop: string) => `${albumFits(drop)}
  and albums.first_seen_at
    between ${drop}.arrived_from and ${drop}.built_at + ${LATE_LIMIT}`;

/**
 * Defines `found`: the albums for each row of `wanted`, whose listeners are $1.
 * Each week's albums are traced back to artists once for all those listeners,
 * which is far less work than tracing each listener's artists forward.
 */
const FOUND_ALBUMS = `
  weeks as materialized (
    select week_of, min(first_day) as first_day, max(last_day) as last_day,
      min(announced_from) as announced_from, max(announced_until) as announced_until,
      min(arrived_from) as arrived_from, max(built_at) as built_at
    from wanted group by week_of
  ), releases as materialized (
    select week_of, links.artist_id, albums.id,
      hidden_reason, release_date, pre_release_seen_at, first_seen_at
    from weeks join albums on ${albumBelongs('weeks')}, ${ALBUM_LINKS}
  ), follows as materialized (
    select user_id, artist_id from followed_artists where user_id = any($1)
  ), matches as materialized (
    select * from follows join releases using (artist_id)
  ), found as materialized (
    select user_id, week_of, array_agg(distinct albums.id) as ids
    from matches as albums join wanted using (user_id, week_of)
    where ${albumBelongs('wanted')}
    group by user_id, week_of
  )`;

export interface PlannedDrops extends DropPeriod {
  userIds: string[];
}

/** Also removes the drops that the new ones push out of the history. */
export async function insertDrops(
  tx: PoolClient,
  plans: PlannedDrops[],
  now: Date,
): Promise<number> {
  const {rowCount} = await tx.query(
    `with wanted as materialized (
       select unnest("userIds") as user_id, "weekOf" as week_of,
         "firstDay" as first_day, "lastDay" as last_day,
         "announcedFrom" as announced_from, "announcedUntil" as announced_until,
         "isFirst" as is_first, $3::timestamptz as built_at,
         timestamptz '-infinity' as arrived_from
       from json_to_recordset($2) as plan (
         "userIds" uuid[], "weekOf" date, "firstDay" date, "lastDay" date,
         "announcedFrom" timestamptz, "announcedUntil" timestamptz, "isFirst" boolean)
     ), ${FOUND_ALBUMS}, expired as (
       delete from drops using wanted
       where drops.user_id = wanted.user_id
         and drops.week_of <= wanted.week_of - ${DROP_HISTORY_WEEKS * daysInWeek}
     )
     insert into drops (user_id, week_of, first_day, last_day, announced_from,
       announced_until, built_at, is_first, album_ids, on_time_count)
     select user_id, week_of, first_day, last_day, announced_from, announced_until,
       built_at, is_first, coalesce(ids, '{}'), coalesce(cardinality(ids), 0)
     from wanted left join found using (user_id, week_of)`,
    [plans.flatMap(plan => plan.userIds), JSON.stringify(plans), now],
  );
  return rowCount ?? 0;
}

/**
 * Adds to earlier drops the albums that reached the catalogue after they were
 * built. Drops of `wholeWeeks` gain whatever they lack, as after a new follow.
 */
export async function topUpDrops(
  tx: PoolClient,
  userIds: string[],
  wholeWeeks: CalendarDate[] = [],
): Promise<void> {
  await tx.query(
    `with wanted as materialized (
       select *,
         case when week_of = any($2) then '-infinity'
           else built_at - ${IMPORT_OVERLAP} end as arrived_from
       from (
         select user_id, week_of, first_day, last_day, announced_from, announced_until,
           built_at, max(built_at) over (partition by user_id) as last_built_at
         from drops where user_id = any($1)
       ) history
       where built_at + ${LATE_LIMIT} >= last_built_at or week_of = any($2)
     ), ${FOUND_ALBUMS}
     update drops
     set album_ids = album_ids || array(select unnest(ids) except select unnest(album_ids))
     from found
     where (drops.user_id, drops.week_of) = (found.user_id, found.week_of)
       and not ids <@ album_ids`,
    [userIds, wholeWeeks],
  );
}
