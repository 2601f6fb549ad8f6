import type {StepResult} from '../queue/runStep';
import {DEEPENING, step} from '../queue/stepKinds';
import type {ImportContext} from '../services/connectServices';
import {saveArtists} from '../store/artists';

/** Fetches the fans of an artist whom Deezer has so far only mentioned. */
export async function importArtist(
  {db, deezer}: ImportContext,
  artistId: number,
): Promise<void> {
  const {rowCount: hasFans} = await db.query(
    'select from artists where id = $1 and fans > 0',
    [artistId],
  );
  const artist = hasFans ? null : await deezer.artist(artistId);
  if (artist) {
    await saveArtists(db, [artist]);
  }
}

async function saveRelated({db, deezer}: ImportContext, artistId: number) {
  const related = await deezer.relatedArtists(artistId);
  const ids = related.map(artist => artist.id).filter(id => id !== artistId);
  await saveArtists(db, related);
  await db.query(
    'update artists set related_ids = $2 where id = $1 and related_ids <> $2',
    [artistId, ids],
  );
  return ids;
}

const albumSteps = (artistIds: number[]) =>
  artistIds.map((id, rank) => step('albums', id, rank + 1));

/** Deezer's related artists, and their albums. */
export const importRelated = async (
  context: ImportContext,
  artistId: number,
): Promise<StepResult> => ({
  followUps: albumSteps(await saveRelated(context, artistId)),
});

/** For a followed artist: also the second step of related artists, when nothing else is waiting. */
export async function importNeighbours(
  context: ImportContext,
  artistId: number,
): Promise<StepResult> {
  const ids = await saveRelated(context, artistId);
  return {
    followUps: [
      ...albumSteps(ids),
      ...ids.map((id, rank) => step('related', id, DEEPENING + rank)),
    ],
  };
}
