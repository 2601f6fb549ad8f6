import type {CalendarDate} from '@tapedrop/contract';
import type {Queryable} from '../../database/pool';
import type {ArtistRecord} from './ArtistTable';
import type {AlbumRecord} from './CatalogueIndex';

/** The rows to load in order to be up to date with a PostgreSQL snapshot. */
export interface Changes {
  snapshot: string;
  artistIds: number[];
  albumIds: number[];
}

/** Includes ineligible albums that are on a shelf, because dealing learns from them. */
export async function listCatalogue(
  db: Queryable,
  releasedFrom: CalendarDate,
): Promise<Changes> {
  const {rows} = await db.query<Changes>(
    `select pg_current_snapshot()::text as snapshot,
       to_json(array(select id from artists)) as "artistIds",
       to_json(array(
         select id from albums where hidden_reason is null and release_date >= $1
         union all
         select distinct album_id from shelf_items join albums on albums.id = album_id
         where hidden_reason is not null or release_date < $1
       )) as "albumIds"`,
    [releasedFrom],
  );
  return rows[0]!;
}

/**
 * Written by a transaction that was still open at snapshot $1, or began later.
 * A single range keeps this an index scan even when a bulk load gave many rows the same `changed_in`.
 */
const CHANGED_SINCE_SNAPSHOT = `changed_in >= pg_snapshot_xmin($1)
  and changed_in < pg_snapshot_xmax(pg_current_snapshot())
  and not pg_visible_in_snapshot(changed_in, $1)`;

export async function listChanges(
  db: Queryable,
  sinceSnapshot: string,
): Promise<Changes> {
  const {rows} = await db.query<Changes>({
    name: 'list catalogue changes',
    text: `select pg_current_snapshot()::text as snapshot,
       to_json(array(select id from artists where ${CHANGED_SINCE_SNAPSHOT})) as "artistIds",
       to_json(array(select id from albums where ${CHANGED_SINCE_SNAPSHOT})) as "albumIds"`,
    values: [sinceSnapshot],
  });
  return rows[0]!;
}

export async function readArtists(
  db: Queryable,
  ids: number[],
): Promise<ArtistRecord[]> {
  const {rows} = await db.query<ArtistRecord>(
    `select id, name, fans, to_json(genres) as genres, to_json(related_ids) as "relatedIds"
     from artists where id = any($1)`,
    [ids],
  );
  return rows;
}

export async function readAlbums(
  db: Queryable,
  ids: number[],
): Promise<AlbumRecord[]> {
  const {rows} = await db.query<AlbumRecord>(
    `select id, artist_id as "artistId", to_json(credited_ids) as "creditedIds",
       release_date as "releaseDate", to_json(genres) as genres,
       hidden_reason is not null as hidden
     from albums where id = any($1)`,
    [ids],
  );
  return rows;
}
