import type {StepRunner} from '../queue/runStep';
import type {StepKind} from '../queue/stepKinds';
import type {ImportContext} from '../services/connectServices';
import {importAlbum, listAlbums, recheckAlbum} from './albums';
import {importArtist, importNeighbours, importRelated} from './artists';
import {importConnections} from './connections';
import {importGenreNames, searchGenre, searchGenreSpan} from './genres';
import {describeByLookup, identifyArtists, identifyByAlbums} from './identify';
import {matchConnection, matchGenreHit} from './match';
import {vetAlbums} from './vet';

const byId =
  <T>(run: (context: ImportContext, id: number) => T) =>
  (context: ImportContext, subject: string) =>
    run(context, Number(subject));

export const STEP_RUNNERS: Record<StepKind, StepRunner> = {
  artist: byId(importArtist),
  albums: byId(listAlbums),
  album: importAlbum,
  recheck: byId(recheckAlbum),
  related: byId(importRelated),
  neighbours: byId(importNeighbours),
  matchConnection,
  matchGenreHit,
  identify: {batchSize: 50, run: identifyArtists},
  identifyByAlbums: {batchSize: 50, run: identifyByAlbums},
  profile: describeByLookup,
  connections: byId(importConnections),
  vet: {batchSize: 20, run: vetAlbums},
  genre: searchGenre,
  genreSpan: searchGenreSpan,
  genreNames: importGenreNames,
};
