import {uniq} from 'es-toolkit';
import type {ImportContext} from '../services/connectServices';
import {judgeAgain} from '../store/evidence';
import {saveReleaseGroups} from '../store/releaseGroups';
import {ensureGenreNames} from './genres';

/** Asks MusicBrainz what Deezer does not tell: first release dates, live and best-of records, fine genres. */
export async function vetAlbums(
  context: ImportContext,
  albumIds: number[],
): Promise<void> {
  const {db, musicBrainz} = context;
  const {rows: albums} = await db.query<{
    artistId: number;
    artistName: string;
    title: string;
  }>(
    `select artist_id as "artistId", artist_name as "artistName", title
     from albums where id = any($1) order by id`,
    [albumIds],
  );
  await ensureGenreNames(context);
  await saveReleaseGroups(db, await musicBrainz.albumsNamed(albums));
  for (const artistId of uniq(albums.map(album => album.artistId))) {
    await judgeAgain(context, artistId);
  }
}
