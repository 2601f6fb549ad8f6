import {loadTimezones} from '../../src/account/timezones';
import {createPool} from '../../src/database/pool';
import {createLog} from '../../src/log';
import {createTestDatabase} from '../support/testServer';

let db, findTimezone;

beforeAll(async () => {
  db = createPool(await createTestDatabase(), createLog('silent'));
  findTimezone = await loadTimezones(db);
});
afterAll(() => db.end());

test.each([
  'Europe/Berlin',
  'america/los_angeles',
  'Asia/Calcutta',
  'Asia/Kolkata',
  'Europe/Kiev',
  'US/Pacific',
  'Etc/GMT+5',
  'UTC',
  'GMT',
  'CET',
])('PostgreSQL and Node tell the same summer time in %s', async timeZone => {
  const instant = new Date('2024-07-01T12:00:00Z');
  const {rows} = await db.query(
    'select ($1::timestamptz at time zone $2)::text as clock',
    [instant, findTimezone(timeZone)],
  );

  expect(rows[0].clock).toBe(instant.toLocaleString('sv', {timeZone}));
});

test.each(['+05:30', 'GMT+5', 'Mars/Olympus', 'posixrules', 'UTC\0', ''])(
  '%j is not a zone',
  typed => {
    expect(findTimezone(typed)).toBeUndefined();
  },
);

test('an alias that PostgreSQL lacks becomes the name that it has', async () => {
  const withoutAliases = {
    query: async () => ({rows: [{name: 'Asia/Kolkata'}]}),
  };
  const find = await loadTimezones(withoutAliases);

  expect(find('Asia/Calcutta')).toBe('Asia/Kolkata');
});
