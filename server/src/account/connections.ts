import type {ConnectedArtist, Connections} from '@tapedrop/contract';
import {isBuilding} from '../catalogue/importRequests';
import type {Queryable} from '../database/pool';

export async function readConnections(
  db: Queryable,
  userId: string,
): Promise<Connections> {
  // Asked first, so that "not building" is never said of an unfinished list.
  const building = await isBuilding(db, userId);
  const {rows} = await db.query<{id: number; connected: ConnectedArtist[]}>(
    `select followed.artist_id as id,
       (select coalesce(json_agg(connection), '[]')
        from (select mbid, name, relation, source_is_member as "followedIsMember",
                ended, through_name as through
              from connected_artists where source_id = followed.artist_id
              order by ended, lower(name), mbid) connection) as connected
     from followed_artists followed where user_id = $1`,
    [userId],
  );
  return {
    connections: Object.fromEntries(rows.map(row => [row.id, row.connected])),
    building,
  };
}
