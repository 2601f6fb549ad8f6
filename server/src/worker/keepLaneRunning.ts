import {EventEmitter, once} from 'node:events';
import {Logger, parseCronItems, run, type WorkerEvents} from 'graphile-worker';
import type {Context} from '../context';
import type {Lane} from '../jobs';
import {keepHeartbeat} from './heartbeat';
import {pause} from './pause';

/** How soon a retry, or a dead worker's job, is noticed. New jobs start at once. */
const POLL_INTERVAL_MS = 1000;
const RESTART_DELAY_MS = 1000;

// graphile-worker reports every finished job as "info", which would drown the log.
const loggerFor = ({log}: Context) =>
  new Logger(() => (level, message) => {
    log[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
  });

async function runLane(
  context: Context,
  lane: Lane,
  stopped: Promise<unknown>,
) {
  const events: WorkerEvents = new EventEmitter();
  const ended = new AbortController();
  let heartbeat: Promise<void> | undefined;
  events.once('pool:create', ({workerPool}) => {
    heartbeat = keepHeartbeat(context, workerPool.id, ended.signal);
  });
  // The database may have locked a job for us whose reply never came.
  const lostTrack = once(events, 'worker:getJob:error');
  try {
    const runner = await run({
      pgPool: context.db,
      logger: loggerFor(context),
      events,
      concurrency: lane.concurrency,
      taskList: lane.tasks,
      parsedCronItems: parseCronItems(lane.schedule),
      pollInterval: POLL_INTERVAL_MS,
      noHandleSignals: true,
      gracefulShutdownAbortTimeout: 0,
      // Unbatched, a result that cannot be stored is an unhandled rejection.
      preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    });
    await Promise.race([
      runner.promise,
      Promise.race([stopped, lostTrack]).then(() => runner.stop()),
    ]);
  } finally {
    ended.abort();
    await heartbeat;
  }
}

/** Starts the lane afresh whenever it loses the database. The old pool falls silent, which frees its jobs. */
export async function keepLaneRunning(
  context: Context,
  lane: Lane,
  signal: AbortSignal,
): Promise<void> {
  const stopped = once(signal, 'abort');
  while (!signal.aborted) {
    await runLane(context, lane, stopped).catch((err: unknown) =>
      context.log.error({err}, 'job runner failed'),
    );
    await pause(RESTART_DELAY_MS, signal);
  }
}
