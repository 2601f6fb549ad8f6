import type {Context} from '../../context';
import {DeezerService} from './DeezerService';
import {MusicBrainzService} from './MusicBrainzService';
import {pacedTransport, type Caller} from './transport';

export interface ImportContext extends Context {
  deezer: DeezerService;
  musicBrainz: MusicBrainzService;
}

/** Adds both services, paced for this caller. */
export function connectServices(
  context: Context,
  caller: Caller,
): ImportContext {
  const {settings} = context;
  const toDeezer = pacedTransport(context, caller, {
    service: 'Deezer',
    baseUrl: settings.DEEZER_URL,
    intervalMs: settings.DEEZER_INTERVAL_MS,
    oneAtATime: false,
    backOff: caller.urgency === 'waitingListener' ? [0, 0] : [0, 2, 4, 8],
  });
  const toMusicBrainz = pacedTransport(context, caller, {
    service: 'MusicBrainz',
    baseUrl: settings.MUSICBRAINZ_URL,
    intervalMs: settings.MUSICBRAINZ_INTERVAL_MS,
    oneAtATime: true,
    // Its refusals come at random, and slowing down does not help.
    backOff: Array<number>(9).fill(0),
  });
  return {
    ...context,
    deezer: new DeezerService(toDeezer),
    musicBrainz: new MusicBrainzService(toMusicBrainz),
  };
}
