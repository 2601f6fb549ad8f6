import type {CalendarDate, Shelf, ShelfItem} from '@tapedrop/contract';
import {signedInRow} from '../auth/sessions';
import {ALBUM_JSON, toAlbum, type AlbumRow} from '../catalogue/albumRows';
import type {Queryable} from '../database/pool';

interface ShelfRow {
  revision: number;
  items: (Omit<ShelfItem, 'album'> & {album: AlbumRow})[];
}

/** One statement, so one snapshot: the app overlays the edits that this revision lacks. */
export async function readShelf(
  db: Queryable,
  userId: string,
  today: CalendarDate,
): Promise<Shelf> {
  const {rows} = await db.query<ShelfRow>({
    name: 'read shelf',
    text: `
      select revision,
        (select coalesce(json_agg(item), '[]')
         from (select shelf_items.id, ${ALBUM_JSON} as album, source, added_at as "addedAt",
                 listened_at is not null as listened, listened_at as "listenedAt"
               from shelf_items join albums on albums.id = shelf_items.album_id
               where user_id = $1
               order by sequence desc) item) as items
      from users where id = $1`,
    values: [userId],
  });
  const {items, revision} = signedInRow(rows);
  return {
    items: items.map(item => ({...item, album: toAlbum(item.album, today)})),
    revision,
  };
}
