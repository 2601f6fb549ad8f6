import {EventEmitter} from 'node:events';
import {Logger, parseCronItems, run, type WorkerEvents} from 'graphile-worker';
import {authJobs} from './auth/authJobs';
import {catalogueJobs, importLanes} from './catalogue/catalogueJobs';
import type {Context} from './context';
import {dropJobs} from './drop/dropJobs';
import {keepHeartbeat} from './heartbeat';
import type {Lane} from './jobs';

export interface RunningWorker {
  stop(): Promise<void>;
}

/** How soon a retry, or a dead worker's job, is noticed. New jobs start at once. */
const POLL_INTERVAL_MS = 1000;

function timedJobsLane(context: Context): Lane {
  const features = [authJobs, catalogueJobs, dropJobs].map(jobsOf =>
    jobsOf(context),
  );
  return {
    tasks: Object.assign({}, ...features.map(jobs => jobs.tasks)),
    schedule: features.flatMap(jobs => jobs.schedule),
    concurrency: 2,
  };
}

// graphile-worker reports every finished job as "info", which would drown the log.
const loggerFor = ({log}: Context) =>
  new Logger(() => (level, message) => {
    log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
  });

export async function startWorker(context: Context): Promise<RunningWorker> {
  const poolIds: string[] = [];
  const startLane = ({tasks, schedule, concurrency}: Lane) => {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({workerPool}) => poolIds.push(workerPool.id));
    return run({
      pgPool: context.db,
      logger: loggerFor(context),
      events,
      concurrency,
      taskList: tasks,
      parsedCronItems: parseCronItems(schedule),
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: 0,
    });
  };
  const lanes = [timedJobsLane(context), ...importLanes(context)];
  const runners = await Promise.all(lanes.map(startLane));
  const stopping = new AbortController();
  const heartbeat = keepHeartbeat(context, poolIds, stopping.signal);
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
      stopping.abort();
      await heartbeat;
    },
  };
}
