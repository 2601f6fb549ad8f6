import {uniqBy} from 'es-toolkit';
import type {Pool} from 'pg';
import type {Context} from '../../context';
import {inTransaction} from '../../database/pool';
import {makeSearchable} from '../../search/makeSearchable';
import type {DeezerArtist, MusicBrainzArtist} from '../types';
import {changeEvidence} from './evidence';

export const saveArtists = (db: Pool, artists: DeezerArtist[]): Promise<void> =>
  inTransaction(db, async tx => {
    // A mention comes without fans, and must not undo what is known.
    const {rows} = await tx.query<{id: number}>(
      `insert into artists (id, name, picture_url, fans)
       select id, name, "pictureUrl", coalesce(fans, 0)
       from json_to_recordset($1) as given (id bigint, name text, "pictureUrl" text, fans integer)
       where not exists (
         select from artists known
         where known.id = given.id and (given.fans is null
           or (known.name, known.picture_url, known.fans)
             is not distinct from (given.name, given."pictureUrl", given.fans))
       )
       order by id
       on conflict (id) do update
         set name = excluded.name, picture_url = excluded.picture_url, fans = excluded.fans
         where excluded.fans > 0
       returning id`,
      [JSON.stringify(uniqBy(artists, artist => artist.id))],
    );
    if (rows.length > 0) {
      await makeSearchable(
        tx,
        rows.map(row => row.id),
      );
    }
  });

/** Stores who a Deezer artist is on MusicBrainz. */
export const describeArtist = (
  context: Context,
  artistId: number,
  {mbid, disambiguation, tags}: MusicBrainzArtist,
): Promise<unknown> =>
  changeEvidence(context, artistId, tx =>
    tx.query(
      `update artists set mbid = $2, disambiguation = $3, genres = genres_among($4)
       where id = $1
         and (mbid, disambiguation, genres) is distinct from ($2, $3, genres_among($4))`,
      [artistId, mbid, disambiguation, tags],
    ),
  );
