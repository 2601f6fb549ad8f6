import pino from 'pino';
import {createDatabase} from '../../../dev/databases';
import {migrate} from '../../src/database/migrate';
import {createPool} from '../../src/database/pool';

/** Migrates once per run; each test server then copies this database. */
export default async function createTemplate() {
  const name = `tapedrop_test_${process.pid}_${Date.now()}`;
  const log = pino({level: 'silent'});
  const db = createPool(await createDatabase(name), log);
  process.env.TEST_TEMPLATE = name;
  await migrate(db, log).finally(() => db.end());
}
