import type {PoolClient} from 'pg';
import type {Context} from '../../context';
import {inTransaction} from '../../database/pool';
import {catalogueDate} from '../importDates';
import {verdictOn, type AlbumSourceData} from '../rules/albumVerdict';

async function updateDerivedColumns(
  tx: PoolClient,
  artistId: number,
  now: Date,
) {
  const {rows} = await tx.query<AlbumSourceData & {id: number}>({
    name: 'albumSourceData',
    text: `select albums.id, albums.title, albums.record_type as "recordType",
       albums.track_count as "trackCount", albums.available_track_count as "availableTrackCount",
       deezer.release_date as "releaseDate", deezer.duration_sec as "durationSec",
       deezer.genres, deezer.seen_complete as "seenComplete", deezer.withdrawn,
       albums.pre_release_seen_at is not null as "seenAsPreRelease",
       to_json(artists) as artist,
       array(
         select json_build_object(
           'mbid', mbid, 'artistMbids', artist_mbids, 'artistNames', artist_names,
           'firstReleaseDate', first_release_date, 'secondaryTypes', secondary_types, 'genres', genres)
         from release_groups where title_key = deezer.title_key order by mbid
       ) as groups,
       array(
         select namesake.release_date::text
         from albums other join deezer_albums namesake on namesake.album_id = other.id
         where other.artist_id = $1 and other.id <> albums.id and namesake.title_key = deezer.title_key
       ) as "namesakeDates"
     from albums
     join deezer_albums deezer on deezer.album_id = albums.id
     join artists on artists.id = albums.artist_id
     where albums.artist_id = $1 and hidden_reason is distinct from 'duplicate'`,
    values: [artistId],
  });
  if (rows.length === 0) {
    return;
  }
  const today = catalogueDate(now);
  await tx.query(
    `update albums
     set mb_release_group_id = "releaseGroupMbid", release_date = "releaseDate",
       genres = derived.genres, hidden_reason = "hiddenReason",
       pre_release_seen_at = coalesce(pre_release_seen_at, case when "isPreRelease" then $2::timestamptz end),
       eligibility_changed_at = case
         when (release_date, hidden_reason) is distinct from ("releaseDate", "hiddenReason") then $2
         else eligibility_changed_at end
     from json_to_recordset($1) as derived (id bigint, "releaseGroupMbid" uuid, "releaseDate" date,
       genres text[], "hiddenReason" text, "isPreRelease" boolean)
     where albums.artist_id = $3 and albums.id = derived.id and (
       (mb_release_group_id, release_date, albums.genres, hidden_reason)
         is distinct from ("releaseGroupMbid", "releaseDate", derived.genres, "hiddenReason")
       or ("isPreRelease" and pre_release_seen_at is null))`,
    [
      JSON.stringify(rows.map(row => ({id: row.id, ...verdictOn(row, today)}))),
      now,
      artistId,
    ],
  );
}

/**
 * Makes a change to what is known of an artist or their albums, and in the same
 * transaction decides each album's date, genres and eligibility afresh.
 */
export const changeEvidence = <T>(
  {db, now}: Context,
  artistId: number,
  change: (tx: PoolClient) => Promise<T>,
): Promise<T> =>
  inTransaction(db, async tx => {
    await tx.query('select from artists where id = $1 for no key update', [
      artistId,
    ]);
    const result = await change(tx);
    await updateDerivedColumns(tx, artistId, now());
    return result;
  });

export const judgeAgain = (context: Context, artistId: number): Promise<void> =>
  changeEvidence(context, artistId, async () => {});
