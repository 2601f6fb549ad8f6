import {authJobs} from './auth/authJobs';
import {catalogueJobs, importLanes} from './catalogue/catalogueJobs';
import type {Context} from './context';
import {dropJobs} from './drop/dropJobs';
import type {Lane} from './jobs';
import {keepLaneRunning} from './worker/keepLaneRunning';

export interface RunningWorker {
  stop(): Promise<void>;
}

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

export async function startWorker(context: Context): Promise<RunningWorker> {
  const stopping = new AbortController();
  const lanes = [timedJobsLane(context), ...importLanes(context)].map(lane =>
    keepLaneRunning(context, lane, stopping.signal),
  );
  return {
    async stop() {
      stopping.abort();
      await Promise.all(lanes);
    },
  };
}
