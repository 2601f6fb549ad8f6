/** Select list for an `AlbumDates`. Requires `albums` in scope. */
export const ALBUM_DATES_SQL = `albums.release_date as "releaseDate",
  albums.pre_release_seen_at as "announcedAt"`;

/**
 * Subquery `links`: the artists whose followers receive the current `albums` row.
 * `connection` is null for a credited artist and a `Connection` for a connected one.
 */
export const ALBUM_LINKS_SQL = `(
  select unnest(albums.credited_ids) as artist_id, null::json as connection
  union all
  select source_id, json_build_object(
    'relation', relation,
    'followedIsMember', source_is_member,
    'ended', ended,
    'through', through_name)
  from connected_artists where artist_id = any(albums.credited_ids)
) links`;
