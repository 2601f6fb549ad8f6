import {millisecondsInDay} from 'date-fns/constants';
import type {TaskList} from 'graphile-worker';
import {z} from 'zod';
import type {Context} from '../context';
import type {Jobs, Lane} from '../jobs';
import {runStep} from './queue/runStep';
import {taskOf} from './queue/stepKinds';
import type {ServiceName} from './services/pace';
import {STEP_RUNNERS} from './steps/stepRunners';
import {recheckNewAlbums, refreshTastes, sweepArtists} from './upkeep';

/** In UTC. The first drops are built on Thursday at 16:00, in Kiribati. */
const SCHEDULE = [
  {identifier: 'sweepForAsia', task: 'sweepArtists', match: '0 10 * * 4'},
  {identifier: 'sweepForEurope', task: 'sweepArtists', match: '5 0 * * 5'},
  {identifier: 'sweepForAmerica', task: 'sweepArtists', match: '5 6 * * 5'},
  {identifier: 'sweepForLateAlbums', task: 'sweepArtists', match: '0 12 * * 1'},
  // Tracks unlock at midnight in the server's country: by 08:00 in the Americas.
  {task: 'recheckNewAlbums', match: '1 0,8 * * *'},
  {task: 'refreshTastes', match: '0 14 * * *'},
];

/** The timed jobs that keep the catalogue fresh. They only queue steps. */
export const catalogueJobs = (context: Context): Jobs => ({
  tasks: {
    sweepArtists: () => sweepArtists(context),
    recheckNewAlbums: () => recheckNewAlbums(context),
    refreshTastes: () => refreshTastes(context),
  },
  schedule: SCHEDULE.map(item => ({
    ...item,
    options: {backfillPeriod: millisecondsInDay},
  })),
});

const payloadSchema = z.object({key: z.string()});

/** A lane for each service, so that a slow MusicBrainz never holds up Deezer. */
export function importLanes(context: Context): Lane[] {
  const tasksFor = (service: ServiceName): TaskList => ({
    [taskOf(service)]: (payload, helpers) =>
      runStep(context, STEP_RUNNERS, payloadSchema.parse(payload).key, helpers),
  });
  return [
    {tasks: tasksFor('Deezer'), schedule: [], concurrency: 4},
    {tasks: tasksFor('MusicBrainz'), schedule: [], concurrency: 1},
  ];
}
