import type {CronItem, TaskList} from 'graphile-worker';

/** One feature's share of the worker. */
export interface Jobs {
  tasks: TaskList;
  schedule: CronItem[];
}
