import {sumBy, uniq} from 'es-toolkit';
import type {PoolClient} from 'pg';
import type {Context} from '../../context';
import type {Queryable} from '../../database/pool';
import {
  haveSameSongs,
  plainTitle,
  titleKey,
  type DeezerRecord,
} from '../rules/sameRecord';
import {saveArtists} from './artists';
import {changeEvidence} from './evidence';
import {saveTracks} from './tracks';

/** Every id of an album, starting with the copy whose tracks are stored. */
export async function copyIdsOf(
  db: Queryable,
  albumId: number,
): Promise<number[]> {
  const {rows} = await db.query<{id: number}>(
    `select id from (
       select $1::bigint as id union select id from album_aliases where album_id = $1
     ) copies
     order by id = (select copy_id from deezer_albums where album_id = $1) desc, id`,
    [albumId],
  );
  return rows.map(row => row.id);
}

async function findAlbum(tx: PoolClient, record: DeezerRecord) {
  const {rows: known} = await tx.query<{id: number}>(
    `select id from albums where id = any($1)
     union select album_id from album_aliases where id = any($1) order by id`,
    [record.copyIds],
  );
  if (known[0]) {
    return known[0].id;
  }
  const {rows: sameTitle} = await tx.query<{
    id: number;
    tracks: {title: string}[];
  }>(
    `select id, array(select json_build_object('title', title) from tracks where album_id = id) as tracks
     from albums join deezer_albums on album_id = id
     where artist_id = $1 and title_key = $2 order by id`,
    [record.artist.id, titleKey(record.title)],
  );
  return sameTitle.find(({tracks}) => haveSameSongs(tracks, record.tracks))?.id;
}

/** The columns that are left out here are decided from all the evidence, before the commit. */
const saveAlbumRow = (
  tx: PoolClient,
  id: number,
  record: DeezerRecord,
  now: Date,
) =>
  tx.query(
    `insert into albums as old (id, title, artist_id, artist_name, credited_ids, cover_url,
       track_count, available_track_count, record_type, release_date, first_seen_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     on conflict (id) do update
       set (title, artist_id, artist_name, credited_ids, cover_url,
         track_count, available_track_count, record_type) = ($2, $3, $4, $5, $6, $7, $8, $9)
       where (old.title, old.artist_id, old.artist_name, old.credited_ids, old.cover_url,
         old.track_count, old.available_track_count, old.record_type)
         is distinct from ($2, $3, $4, $5, $6, $7, $8, $9)`,
    [
      id,
      plainTitle(record.title),
      record.artist.id,
      record.artist.name,
      uniq(record.credited.map(artist => artist.id)),
      record.coverUrl,
      record.trackCount,
      record.availableTrackCount,
      record.recordType,
      record.releaseDate,
      now,
    ],
  );

/** Null if a track is missing from the list or has no duration, as a locked one may. */
const getDurationSec = ({tracks, trackCount}: DeezerRecord) =>
  tracks.filter(track => track.durationSec > 0).length < trackCount
    ? null
    : sumBy(tracks, track => track.durationSec);

/** Once `seen_complete` is true, `release_date` can only decrease. */
const saveDeezerAlbumRow = (tx: PoolClient, id: number, record: DeezerRecord) =>
  tx.query(
    `insert into deezer_albums as old
       (album_id, copy_id, title_key, duration_sec, genres, release_date, seen_complete)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (album_id) do update
       set (copy_id, title_key, duration_sec, genres, withdrawn) = ($2, $3, $4, $5, false),
         release_date = least($6, case when old.seen_complete then old.release_date end),
         seen_complete = old.seen_complete or $7`,
    [
      id,
      record.id,
      titleKey(record.title),
      getDurationSec(record),
      record.genres,
      record.releaseDate,
      record.availableTrackCount === record.trackCount,
    ],
  );

/** A copy that already has its own `albums` row is hidden instead, because shelves and swipes refer to its id. */
const saveAliases = (tx: PoolClient, albumId: number, copyIds: number[]) =>
  tx.query(
    `with duplicates as (
       update albums set hidden_reason = 'duplicate' where id = any($2) returning id
     )
     insert into album_aliases (id, album_id)
     select id, $1 from unnest($2::bigint[]) as id where id not in (table duplicates)
     on conflict do nothing`,
    [albumId, copyIds.filter(copyId => copyId !== albumId)],
  );

/** Upserts `record` and returns its album id, which does not change when copies are added or removed. */
export async function saveRecord(
  context: Context,
  record: DeezerRecord,
): Promise<number> {
  await saveArtists(context.db, record.credited);
  return changeEvidence(context, record.artist.id, async tx => {
    const id = (await findAlbum(tx, record)) ?? record.id;
    await saveAlbumRow(tx, id, record, context.now());
    await saveDeezerAlbumRow(tx, id, record);
    await saveTracks(tx, id, record.tracks);
    await saveAliases(tx, id, record.copyIds);
    return id;
  });
}

export async function withdrawAlbum(
  context: Context,
  albumId: number,
): Promise<void> {
  const {rows} = await context.db.query<{artistId: number}>(
    'select artist_id as "artistId" from albums where id = $1',
    [albumId],
  );
  for (const {artistId} of rows) {
    await changeEvidence(context, artistId, tx =>
      tx.query(
        'update deezer_albums set withdrawn = true where album_id = $1',
        [albumId],
      ),
    );
  }
}
