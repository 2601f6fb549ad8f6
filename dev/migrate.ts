import {migrate} from '../server/src/database/migrate';
import {createPool} from '../server/src/database/pool';
import {createLog} from '../server/src/log';
import {postgresUrl} from './databases';

// startStack runs this as a process of its own, since Jest cannot load node-pg-migrate.
const log = createLog('silent');
const db = createPool(postgresUrl(), log);
void migrate(db, log).finally(() => db.end());
