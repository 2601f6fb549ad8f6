import {randomUUID} from 'node:crypto';

let lastId = 1_000_000;

export async function insert(db, table, row) {
  const columns = Object.keys(row);
  const {rows} = await db.query(
    `insert into ${table} (${columns}) values (${columns.map((_, i) => `$${i + 1}`)}) returning *`,
    Object.values(row),
  );
  return rows[0];
}

export const addArtist = (db, {id = ++lastId, ...columns} = {}) =>
  insert(db, 'artists', {id, name: `Artist ${id}`, ...columns});

export const addAlbum = (db, artist, {id = ++lastId, ...columns} = {}) =>
  insert(db, 'albums', {
    id,
    title: `Album ${id}`,
    artist_id: artist.id,
    artist_name: artist.name,
    credited_ids: [artist.id],
    release_date: `${new Date().getFullYear() - 1}-03-01`,
    track_count: 10,
    available_track_count: 10,
    ...columns,
  });

export const connect = (db, followed, artist, columns = {}) =>
  insert(db, 'connected_artists', {
    source_id: followed.id,
    mbid: randomUUID(),
    name: artist.name,
    artist_id: artist.id,
    relation: 'member',
    ...columns,
  });
