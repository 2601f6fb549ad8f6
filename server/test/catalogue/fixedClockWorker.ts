// Entry point of a worker process whose clock is fixed at the ISO timestamp in argv[2].
import {createPool} from '../../src/database/pool';
import {createLog} from '../../src/log';
import {readWorkerSettings} from '../../src/settings';
import {startWorker} from '../../src/startWorker';

const settings = readWorkerSettings(process.env);
const log = createLog('silent');

void startWorker({
  settings,
  log,
  db: createPool(settings.DATABASE_URL, log),
  now: () => new Date(process.argv[2]),
});
