import {signedInRow} from '../auth/sessions';
import {dateIn} from '../calendar';
import type {Queryable} from '../database/pool';
import {SWIPE_MEMORY_DAYS} from './dealing/eligibility';
import type {ListenerRecord} from './dealing/listener';

type Row = Omit<ListenerRecord, 'today'> & {timezone: string};

export async function readListener(
  db: Queryable,
  userId: string,
  now: Date,
  {swipeMemoryDays = SWIPE_MEMORY_DAYS} = {},
): Promise<ListenerRecord> {
  const {rows} = await db.query<Row>({
    name: 'read listener for dealing',
    text: `select distance, timezone, swipes.*,
      to_json(array(
        select artist_id from followed_artists where user_id = $1
        order by added_at desc, artist_id
      )) as "followedIds",
      to_json(array(
        select genre from genre_picks where user_id = $1 order by genre
      )) as "pickedGenres",
      (select coalesce(json_agg(connection), '[]') from (
        select source_id as "followedId", artist_id as "artistId", relation,
          source_is_member as "followedIsMember", ended, through_name as through
        from connected_artists
        where artist_id is not null and source_id = any(array(
          select artist_id from followed_artists where user_id = $1))
        order by source_id
      ) connection) as connections,
      to_json(array(
        select album_id from shelf_items where user_id = $1 order by sequence desc
      )) as "shelvedIds"
    from users, (
      select coalesce(json_agg(album_id) filter (where state = 'kept'), '[]') as "keptIds",
        coalesce(json_agg(album_id order by swiped_at desc)
          filter (where state = 'skipped'), '[]') as "skippedIds"
      from deck_cards
      where user_id = $1 and swiped_at > $2::timestamptz - make_interval(hours => 24 * $3)
    ) swipes
    where id = $1`,
    values: [userId, now, swipeMemoryDays],
  });
  const {timezone, ...listener} = signedInRow(rows);
  return {...listener, today: dateIn(timezone, now)};
}
