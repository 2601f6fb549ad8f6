import {isOutage} from '../../src/database/outages';
import {createPool} from '../../src/database/pool';
import {createLog} from '../../src/log';
import {createTestDatabase} from '../support/testServer';

test('a query timeout is classified as an outage', async () => {
  const db = createPool(await createTestDatabase(), createLog('silent'), {
    query_timeout: 1,
  });
  const error = await db.query('select pg_sleep(5)').catch(reason => reason);
  await db.end();

  expect(isOutage(error)).toBe(true);
});
