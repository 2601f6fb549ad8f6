import type {Context} from '../context';
import type {Jobs} from '../jobs';

export const authJobs = ({db, now}: Context): Jobs => ({
  tasks: {
    async forgetExpiredSignIns() {
      await db.query('delete from sign_in_codes where expires_at <= $1', [
        now(),
      ]);
      await db.query('delete from sign_in_budgets where expire <= $1', [
        now().getTime(),
      ]);
    },
  },
  schedule: [{task: 'forgetExpiredSignIns', match: '*/10 * * * *'}],
});
