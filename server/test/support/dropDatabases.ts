import {dropDatabase, listDatabases} from '../../../dev/databases';

export default async function dropDatabases() {
  for (const name of await listDatabases(process.env.TEST_TEMPLATE)) {
    await dropDatabase(name);
  }
}
