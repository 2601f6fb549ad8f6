import type {CalendarDate} from '@tapedrop/contract';
import type {Queryable} from '../../database/pool';
import type {ListedAlbum} from '../types';

/** Notes the albums dated before `since`, and gives any that Deezer has re-dated its old date back. */
export async function withOldDates(
  db: Queryable,
  albums: ListedAlbum[],
  since: CalendarDate,
): Promise<ListedAlbum[]> {
  const {rows} = await db.query<Pick<ListedAlbum, 'id' | 'releaseDate'>>(
    // A first of January may be the placeholder of an album that is yet to come.
    `with listed as (
       select * from json_to_recordset($1) as given (id bigint, "releaseDate" date)
     ), noted as (
       insert into old_albums
       select * from listed where "releaseDate" < $2 and date_part('doy', "releaseDate") > 1
       order by id on conflict do nothing
     )
     select id, release_date as "releaseDate" from old_albums join listed using (id)`,
    [JSON.stringify(albums), since],
  );
  const old = new Map(rows.map(row => [row.id, row]));
  return albums.map(album => ({...album, ...old.get(album.id)}));
}
