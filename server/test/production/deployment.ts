import supertest from 'supertest';
import {
  startApiProcess,
  startWorkerProcess,
} from '../../../bench/support/processes';
import {startInbox} from '../../../dev/outside/inbox';
import {createPool, inTransaction} from '../../src/database/pool';
import {createLog} from '../../src/log';
import {phoneOf} from '../support/edits';
import {waitUntil} from '../support/waitUntil';

/** Real API and worker processes on one database, with an SMTP inbox. */
export async function openDeployment(DATABASE_URL) {
  const inbox = await startInbox();
  const db = createPool(DATABASE_URL, createLog('silent'), {
    application_name: 'test',
  });
  const settings = {
    DATABASE_URL,
    SMTP_URL: inbox.smtpUrl,
    CODE_SECRET: 'shared by the processes of one deployment',
  };
  const processes = [];

  return {
    db,
    inbox,

    async startApi(overrides) {
      const api = await startApiProcess({...settings, ...overrides});
      processes.push(api);
      return {
        ...api,
        guest: supertest.agent(api.url),
        phoneWith: ({token}) =>
          phoneOf({
            http: supertest.agent(api.url).auth(token, {type: 'bearer'}),
          }),
      };
    },

    async startWorker() {
      const worker = await startWorkerProcess({DATABASE_URL});
      processes.push(worker);
      return worker;
    },

    /** Queues harmless jobs, strikes once the workers are busy with them, and waits until all are done. */
    async runJobs(count, strike = () => {}) {
      const task = 'forgetExpiredSignIns';
      const left = async () =>
        (
          await db.query(
            'select from graphile_worker.jobs where task_identifier = $1',
            [task],
          )
        ).rowCount;
      await db.query(
        'select graphile_worker.add_job($1) from generate_series(1, $2)',
        [task, count],
      );
      await waitUntil(async () => expect(await left()).toBeLessThan(count));
      await strike();
      await waitUntil(async () => expect(await left()).toBe(0));
    },

    /** Holds `send`'s transaction at its write, strikes, and gives the outcome of the request. */
    async strikeMidWrite(send, strike) {
      const {outcome} = await inTransaction(db, async tx => {
        await tx.query('lock table shelf_items in share mode');
        const pending = send().catch(error => error);
        await waitUntil(async () => {
          const waiting = await tx.query(
            `select from pg_locks where not granted and relation = 'shelf_items'::regclass
               and database = (select oid from pg_database where datname = current_database())`,
          );
          expect(waiting.rowCount).toBeGreaterThan(0);
        });
        await strike();
        return {outcome: pending};
      });
      return outcome;
    },

    /** Touches only the processes' connections to this test's own database. */
    cutConnections: () =>
      db.query(
        `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend'
           and application_name <> 'test'`,
      ),

    async stop() {
      await Promise.all(processes.map(running => running.stop('SIGKILL')));
      await Promise.all([db.end(), inbox.stop()]);
    },
  };
}
