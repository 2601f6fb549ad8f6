import type {Context} from '../context';
import type {Jobs} from '../jobs';
import {buildDueDrops} from './buildDrops';

export const dropJobs = (context: Context): Jobs => ({
  tasks: {
    async build_drops() {
      const built = await buildDueDrops(context.db, context.now());
      if (built > 0) {
        context.log.info({built}, 'Friday drops built');
      }
    },
  },
  // In every zone, 06:00 falls on a quarter of an hour in UTC.
  schedule: [{task: 'build_drops', match: '*/15 * * * *'}],
});
