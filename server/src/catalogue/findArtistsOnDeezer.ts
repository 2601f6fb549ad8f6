import type {Context} from '../context';
import {queueSteps} from './queue/requestSteps';
import {step, UPKEEP} from './queue/stepKinds';
import {isSameName} from './rules/sameRecord';
import {connectServices} from './services/connectServices';
import {saveArtists} from './store/artists';

/** Asks Deezer at a waiting listener's priority, stores the hits in `artists` and gives their ids, best first. Rejects on a refusal or abort. */
export async function findArtistsOnDeezer(
  context: Context,
  query: string,
  signal: AbortSignal,
): Promise<number[]> {
  const {db, deezer, now} = connectServices(context, {
    urgency: 'waitingListener',
    signal,
  });
  const artists = await deezer.searchArtists(query);
  await saveArtists(db, artists);

  // MusicBrainz has the words that tell namesakes apart, for the next search.
  const namesakes = artists.filter(artist => isSameName(artist.name, query));
  if (namesakes.length > 1) {
    const steps = namesakes.map(({id}) => step('identify', id, UPKEEP));
    await queueSteps(db, steps, {now: now()});
  }
  return artists.map(artist => artist.id);
}
