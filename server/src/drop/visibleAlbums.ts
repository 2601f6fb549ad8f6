import {ALBUM_JSON, type AlbumRow} from '../catalogue/albumRows';
import type {Queryable} from '../database/pool';
import {ALBUM_DATES_SQL, ALBUM_LINKS_SQL} from './albumLinks';
import type {Link} from './dropEntries';
import {isInPeriod, type AlbumDates} from './dropPeriods';
import type {StoredDrop} from './storedDrops';

interface LinkedAlbum extends AlbumDates {
  id: number;
  album: AlbumRow;
  /** Null when the listener follows none of the album's linked artists. */
  links: Link[] | null;
}

type LinkedAlbumsById = Map<number, LinkedAlbum>;

export interface VisibleAlbum {
  album: AlbumRow;
  links: Link[];
  isLate: boolean;
  isSeen: boolean;
}

/** Reads the albums of `drops` that are not hidden, with their links to the follows of `userId`. */
export async function readLinkedAlbums(
  db: Queryable,
  userId: string,
  drops: StoredDrop[],
): Promise<LinkedAlbumsById> {
  const {rows} = await db.query<LinkedAlbum>({
    name: 'read linked albums',
    text: `select id, ${ALBUM_DATES_SQL}, ${ALBUM_JSON} as album, (
             select json_agg(json_build_object(
               'artist', json_build_object('id', artists.id::text, 'name', artists.name),
               'connection', connection) order by artists.name, artists.id)
             from ${ALBUM_LINKS_SQL} join artists on artists.id = links.artist_id
             where links.artist_id = any(array(
               select artist_id from followed_artists where user_id = $1))
           ) as links
           from albums where id = any($2) and hidden_reason is null`,
    values: [userId, drops.flatMap(drop => drop.albumIds)],
  });
  return new Map(rows.map(row => [row.id, row]));
}

/** Omits the albums of `drop` that were hidden, re-dated or unfollowed after its build. */
export function listVisibleAlbums(
  drop: StoredDrop,
  albumsById: LinkedAlbumsById,
): VisibleAlbum[] {
  return drop.albumIds.flatMap((albumId, index) => {
    const row = albumsById.get(albumId);
    if (!row?.links || !isInPeriod(row, drop)) {
      return [];
    }
    return {
      album: row.album,
      links: row.links,
      isLate: index >= drop.onTimeCount,
      isSeen: index < (drop.seenCount ?? 0),
    };
  });
}
