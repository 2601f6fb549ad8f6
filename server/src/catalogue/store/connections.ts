import type {ConnectedArtist} from '@tapedrop/contract';
import type {Pool, PoolClient} from 'pg';
import {inTransaction} from '../../database/pool';

/** A connection and its match on Deezer arrive in either order, and the later must see the earlier. */
const oneAtATime = (db: Pool, work: (tx: PoolClient) => Promise<unknown>) =>
  inTransaction(db, async tx => {
    await tx.query("select pg_advisory_xact_lock(hashtext('connections'))");
    await work(tx);
  });

/** Connections that are no longer listed are removed only once the list is complete. */
export const saveConnections = (
  db: Pool,
  sourceId: number,
  found: {connections: ConnectedArtist[]; complete: boolean; now: Date},
): Promise<void> =>
  oneAtATime(db, tx =>
    tx.query(
      `with found as (
         select * from json_to_recordset($2) as given (mbid uuid, name text, relation text,
           "followedIsMember" boolean, ended boolean, through text)
       ), removed as (
         delete from connected_artists
         where $3 and source_id = $1 and mbid not in (select mbid from found)
       )
       insert into connected_artists as old (source_id, mbid, name, relation,
         source_is_member, ended, through_name, artist_id, fetched_at)
       select $1, found.*, nullif(artist_matches.artist_id, $1), $4
       from found left join artist_matches using (mbid)
       on conflict (source_id, mbid) do update
         set name = excluded.name, relation = excluded.relation,
           source_is_member = excluded.source_is_member, ended = excluded.ended,
           through_name = excluded.through_name, fetched_at = excluded.fetched_at
         where (old.name, old.relation, old.source_is_member, old.ended, old.through_name)
           is distinct from (excluded.name, excluded.relation, excluded.source_is_member,
             excluded.ended, excluded.through_name)`,
      [sourceId, JSON.stringify(found.connections), found.complete, found.now],
    ),
  );

export const saveMatch = (
  db: Pool,
  mbid: string,
  artistId: number,
): Promise<void> =>
  oneAtATime(db, tx =>
    tx.query(
      `with saved as (
         insert into artist_matches (mbid, artist_id) values ($1, $2)
         on conflict (mbid) do update set artist_id = $2
       )
       update connected_artists set artist_id = $2
       where mbid = $1 and source_id <> $2 and artist_id is distinct from $2`,
      [mbid, artistId],
    ),
  );
