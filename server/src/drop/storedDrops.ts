import {DROP_HISTORY_WEEKS, type CalendarDate} from '@tapedrop/contract';
import {daysInWeek} from 'date-fns/constants';
import type {Queryable} from '../database/pool';
import type {DropPeriod} from './dropPeriods';
import type {DropGroup, MatchedGroup} from './matchAlbums';

const PERIOD_SQL = `week_of as "weekOf", first_day as "firstDay", last_day as "lastDay",
  announced_from as "announcedFrom", announced_until as "announcedUntil",
  is_first as "isFirst"`;

export interface StoredDrop extends DropPeriod {
  isSettled: boolean;
  albumIds: number[];
  onTimeCount: number;
  seenCount: number | null;
}

type StoredGroup = Omit<DropGroup, 'minEligibleAt'>;

/** Returns the drops of `userId`, newest first. */
export async function listDrops(
  db: Queryable,
  userId: string,
): Promise<StoredDrop[]> {
  const {rows} = await db.query<StoredDrop>({
    name: 'list drops',
    text: `select ${PERIOD_SQL}, is_settled as "isSettled", to_json(album_ids) as "albumIds",
             on_time_count as "onTimeCount", seen_count as "seenCount"
           from drops where user_id = $1 order by week_of desc`,
    values: [userId],
  });
  return rows;
}

/** Groups the drops of `userIds` that were built since `minBuiltAt` or belong to `weeks`. */
export async function readDropGroups(
  db: Queryable,
  userIds: string[],
  minBuiltAt: Date,
  weeks: CalendarDate[],
): Promise<StoredGroup[]> {
  const {rows} = await db.query<StoredGroup>(
    `select ${PERIOD_SQL}, built_at as "builtAt", json_agg(user_id) as "userIds"
     from unnest($1::uuid[]) as listener (id), lateral (
       select * from drops
       where user_id = listener.id and (built_at >= $2 or week_of = any($3))
       offset 0 -- Prevents subquery flattening, which leads to a sequential scan.
     ) drops
     group by week_of, first_day, last_day, announced_from, announced_until, is_first, built_at`,
    [userIds, minBuiltAt, weeks],
  );
  return rows;
}

/** Appends to each stored drop the matched albums that it does not contain yet. */
export async function appendAlbums(
  db: Queryable,
  groups: MatchedGroup[],
): Promise<void> {
  const matches = groups.flatMap(group =>
    group.matches
      .filter(match => match.albumIds.length > 0)
      .map(match => ({...match, weekOf: group.weekOf})),
  );
  await db.query(
    `update drops
     set album_ids = album_ids || array(select unnest("albumIds") except select unnest(album_ids))
     from json_to_recordset($1) as matches ("userId" uuid, "weekOf" date, "albumIds" bigint[])
     where user_id = "userId" and week_of = "weekOf" and not "albumIds" <@ album_ids`,
    [JSON.stringify(matches)],
  );
}

/** Returns the number of inserted drops. */
export async function insertDrops(
  db: Queryable,
  groups: MatchedGroup[],
): Promise<number> {
  const {rowCount} = await db.query(
    `insert into drops (user_id, week_of, first_day, last_day, announced_from,
       announced_until, built_at, is_first, album_ids, on_time_count)
     select "userId", "weekOf", "firstDay", "lastDay", "announcedFrom",
       "announcedUntil", "builtAt", "isFirst", "albumIds", cardinality("albumIds")
     from jsonb_to_recordset($1) as periods (
       "weekOf" date, "firstDay" date, "lastDay" date, "announcedFrom" timestamptz,
       "announcedUntil" timestamptz, "builtAt" timestamptz, "isFirst" boolean, matches jsonb
     ), jsonb_to_recordset(matches) as listeners ("userId" uuid, "albumIds" bigint[])`,
    [JSON.stringify(groups)],
  );
  return rowCount ?? 0;
}

/** Deletes the drops that are `DROP_HISTORY_WEEKS` or more older than those of `newGroups`. */
export async function deleteExpiredDrops(
  db: Queryable,
  newGroups: DropGroup[],
): Promise<void> {
  await db.query(
    `delete from drops using json_to_recordset($1) as built ("userIds" uuid[], "weekOf" date)
     where user_id = any("userIds") and week_of <= "weekOf" - ${DROP_HISTORY_WEEKS * daysInWeek}`,
    [JSON.stringify(newGroups)],
  );
}
