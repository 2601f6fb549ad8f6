// Building and reading both apply these, so an album leaves every drop as soon
// as it is hidden or re-dated, or the follow that brought it ends.

/** Whether a row of `albums` belongs in the period of the named row. */
export const albumFits = (drop: string) => `(
  albums.hidden_reason is null and (
    albums.release_date between ${drop}.first_day and ${drop}.last_day
    or albums.release_date > ${drop}.last_day
      and albums.pre_release_seen_at >= ${drop}.announced_from
      and albums.pre_release_seen_at < ${drop}.announced_until))`;

/**
 * The artists whose followers get a row of `albums`: those credited, and those
 * connected to them, each with their `Connection`.
 */
export const ALBUM_LINKS = `lateral (
  select unnest(albums.credited_ids) as artist_id, null::json as connection
  union all
  select source_id, json_build_object(
    'relation', relation,
    'followedIsMember', source_is_member,
    'ended', ended,
    'through', through_name)
  from connected_artists where artist_id = any(albums.credited_ids)
) links`;
