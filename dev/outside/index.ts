import express, {type Express} from 'express';
import {listen} from '../listen';
import type {Catalogue} from './catalogue';
import {deezerRoutes} from './deezer/deezerRoutes';
import type {Fault} from './faults';
import {indexCatalogue} from './library';
import {mediaRoutes} from './media/mediaRoutes';
import {musicBrainzRoutes} from './musicBrainz/musicBrainzRoutes';
import {watchTraffic, type ServiceCounts} from './traffic';
import type {World} from './world';

interface OutsideOptions {
  catalogue: Catalogue;
  /** Dates replies and expires preview links. Rate limits run on real time. */
  now?(): Date;
  port?: number;
  /** How many times its real rate each service allows. */
  limitScale?: {deezer: number; musicBrainz: number};
  /** Added to every request, in place of the way across the internet. */
  latencyMs?: number;
}

export interface OutsideServices {
  url: string;
  deezerUrl: string;
  musicBrainzUrl: string;
  /** Add a name to switch that fault on. */
  faults: Set<Fault>;
  counts: {deezer: ServiceCounts; musicBrainz: ServiceCounts};
  /** An album keeps its id as long as it keeps its place in its artist's list. */
  setCatalogue(catalogue: Catalogue): void;
  /** For serving more on the same port. */
  app: Express;
  stop(): Promise<void>;
}

/** A Deezer and a MusicBrainz on loopback, with Deezer's covers and clips. */
export async function startOutsideServices({
  catalogue,
  now = () => new Date(),
  port = 0,
  limitScale = {deezer: 1, musicBrainz: 1},
  latencyMs,
}: OutsideOptions): Promise<OutsideServices> {
  const library = indexCatalogue(catalogue);
  const deezer = watchTraffic(50, 5000 / limitScale.deezer);
  const musicBrainz = watchTraffic(1, 1000 / limitScale.musicBrainz);
  const app = express().disable('etag');
  const {url, stop} = await listen(app, port);
  const world: World = {library, faults: new Set(), mediaUrl: url, now};
  if (latencyMs) {
    app.use((_request, _response, next) => setTimeout(next, latencyMs));
  }
  app
    .use('/deezer', deezerRoutes(world, deezer))
    .use('/ws/2', musicBrainzRoutes(world, musicBrainz))
    .use(mediaRoutes(now));

  return {
    url,
    deezerUrl: `${url}/deezer`,
    musicBrainzUrl: `${url}/ws/2`,
    faults: world.faults,
    counts: {deezer: deezer.counts, musicBrainz: musicBrainz.counts},
    setCatalogue(next) {
      world.library = indexCatalogue(next);
    },
    app,
    stop,
  };
}
