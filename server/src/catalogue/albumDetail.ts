import {isPreviewStale, type Track} from '@tapedrop/contract';
import type {Context} from '../context';
import type {Queryable} from '../database/pool';
import {Refusal} from '../http/Refusal';
import {ALBUM_JSON, TRACK_JSON, type AlbumRow} from './albumRows';
import {queueSteps} from './queue/requestSteps';
import {step, UPKEEP} from './queue/stepKinds';
import {connectServices} from './services/connectServices';
import {copyIdsOf} from './store/albums';
import {saveTracks} from './store/tracks';

const RENEWAL_DEADLINE_MS = 4000;

interface AlbumWithTracks {
  album: AlbumRow;
  tracks: Track[];
}

async function readAlbum(db: Queryable, id: number): Promise<AlbumWithTracks> {
  const {rows} = await db.query<AlbumWithTracks>({
    name: 'albumWithTracks',
    text: `select ${ALBUM_JSON} as album,
       (select coalesce(json_agg(${TRACK_JSON} order by position), '[]')
        from tracks where album_id = albums.id) as tracks
     from albums
     where id = coalesce((select album_id from album_aliases where id = $1), $1)`,
    values: [id],
  });
  if (!rows[0]) {
    throw new Refusal('not_found', `There is no album ${id}`);
  }
  return rows[0];
}

async function renewPreviews(context: Context, albumId: number) {
  const {db, deezer} = connectServices(context, {
    urgency: 'waitingListener',
    signal: AbortSignal.timeout(RENEWAL_DEADLINE_MS),
  });
  for (const copyId of await copyIdsOf(db, albumId)) {
    const copy = await deezer.album(copyId);
    if (copy?.tracks.length) {
      return saveTracks(db, albumId, copy.tracks);
    }
  }
  // Deezer returned no copy. The recheck hides the album, or restores its previews if the error was transient.
  await db.query(
    'update tracks set preview_url = null, preview_expires_at = null where album_id = $1',
    [albumId],
  );
  await queueSteps(db, [step('recheck', albumId, UPKEEP)], {
    now: context.now(),
    hours: {recheck: 0},
  });
}

/** Reads an album by any of its ids. Stale preview URLs are renewed unless Deezer or `consumeQuota` rejects. */
export async function getAlbumWithPreviews(
  context: Context,
  id: number,
  consumeQuota: () => Promise<unknown>,
): Promise<AlbumWithTracks> {
  const stored = await readAlbum(context.db, id);
  if (!stored.tracks.some(track => isPreviewStale(track, context.now()))) {
    return stored;
  }
  try {
    await consumeQuota();
    await renewPreviews(context, Number(stored.album.id));
  } catch (err) {
    context.log.warn({err, albumId: id}, 'preview renewal failed');
    return stored;
  }
  return readAlbum(context.db, id);
}
