import type {CalendarDate, DropEntry, DropWeek} from '@tapedrop/contract';
import {ALBUM_JSON, toAlbum, type AlbumRow} from '../catalogue/albumRows';
import type {Queryable} from '../database/pool';
import {byInterest, toEntry, type Link} from './dropEntries';
import {ALBUM_LINKS, albumFits} from './dropRules';

const FOLLOWED_LINKS = `${ALBUM_LINKS}
  join followed_artists follows
    on follows.user_id = $1 and follows.artist_id = links.artist_id`;

/** The albums that a row of `drops` shows to listener $1. */
const SHOWN_ALBUMS = `
  unnest(drops.album_ids) with ordinality as stored (id, position)
  join albums using (id)
  where ${albumFits('drops')} and exists (select from ${FOLLOWED_LINKS})`;

/** The listener's history, newest first. */
export async function readWeeks(
  db: Queryable,
  userId: string,
): Promise<DropWeek[]> {
  const {rows} = await db.query<DropWeek>(
    `select week_of as "weekOf", counts.*
     from drops, lateral (
       select count(*) as "albumCount",
         count(*) filter (where position > coalesce(seen_count, 0)) as "unseenCount",
         count(*) filter (where position > greatest(seen_count, on_time_count)) as "lateCount"
       from ${SHOWN_ALBUMS}
     ) counts
     where user_id = $1 order by week_of desc`,
    [userId],
  );
  return rows;
}

export async function readEntries(
  db: Queryable,
  userId: string,
  weekOf: CalendarDate,
  today: CalendarDate,
): Promise<DropEntry[]> {
  const {rows} = await db.query<{album: AlbumRow; links: Link[]}>(
    `select ${ALBUM_JSON} as album, (
       select json_agg(json_build_object(
         'artist', json_build_object('id', artists.id::text, 'name', artists.name),
         'connection', connection) order by artists.name, artists.id)
       from ${FOLLOWED_LINKS} join artists on artists.id = links.artist_id
     ) as links
     from drops, ${SHOWN_ALBUMS} and user_id = $1 and week_of = $2
     order by lower(albums.artist_name), albums.title, albums.id`,
    [userId, weekOf],
  );
  return rows
    .map(({album, links}) => toEntry(toAlbum(album, today), links))
    .sort(byInterest);
}

/** The albums to announce for that week: 0 when no notice is due. Late ones never count. */
export async function countForNotice(
  db: Queryable,
  userId: string,
  weekOf: CalendarDate,
): Promise<number> {
  const {rows} = await db.query<{count: number}>(
    `select count(*)
     from drops join users on users.id = user_id, ${SHOWN_ALBUMS}
       and user_id = $1 and week_of = $2 and position <= on_time_count
       and notify_friday and not is_first and seen_count is null`,
    [userId, weekOf],
  );
  return rows[0]?.count ?? 0;
}
