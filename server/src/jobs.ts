import type {CronItem, TaskList} from 'graphile-worker';

/** One feature's share of the worker. */
export interface Jobs {
  tasks: TaskList;
  schedule: CronItem[];
}

/** Jobs with slots of their own, which other jobs cannot fill. */
export interface Lane extends Jobs {
  concurrency: number;
}
