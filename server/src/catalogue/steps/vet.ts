import {uniq} from 'es-toolkit';
import type {StepResult} from '../queue/runStep';
import {BATCH_DELAY, step} from '../queue/stepKinds';
import type {ImportContext} from '../services/connectServices';
import {judgeAgain} from '../store/evidence';
import {saveReleaseGroups} from '../store/releaseGroups';
import {ensureGenreNames} from './genres';
import {identitiesByAlbums} from './identities';

/** Asks MusicBrainz what Deezer does not tell: first release dates, live and best-of records, fine genres. */
export async function vetAlbums(
  context: ImportContext,
  albumIds: number[],
): Promise<StepResult> {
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
  await saveReleaseGroups(db, await musicBrainz.searchAlbumsByName(albums));
  const artistIds = uniq(albums.map(album => album.artistId));
  for (const artistId of artistIds) {
    await judgeAgain(context, artistId);
  }
  const found = await identitiesByAlbums(db, artistIds);
  return {
    // After `identify`, since a link is the better proof.
    followUps: found.map(({id}) =>
      step('identifyByAlbums', id, 4 * BATCH_DELAY),
    ),
  };
}
