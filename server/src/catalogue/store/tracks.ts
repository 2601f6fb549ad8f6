import type {Queryable} from '../../database/pool';
import type {CopyTrack} from '../types';

export async function saveTracks(
  db: Queryable,
  albumId: number,
  tracks: CopyTrack[],
): Promise<void> {
  await db.query(
    `with removed as (
       delete from tracks where album_id = $1 and position > json_array_length($2)
     )
     insert into tracks (album_id, position, title, duration_sec, rank, preview_url, preview_expires_at)
     select $1, * from json_to_recordset($2) as given (position integer, title text,
       "durationSec" integer, rank integer, "previewUrl" text, "previewExpiresAt" timestamptz)
     on conflict (album_id, position) do update
       set title = excluded.title, duration_sec = excluded.duration_sec, rank = excluded.rank,
         preview_url = excluded.preview_url, preview_expires_at = excluded.preview_expires_at
       where tracks is distinct from excluded`,
    [albumId, JSON.stringify(tracks)],
  );
}
