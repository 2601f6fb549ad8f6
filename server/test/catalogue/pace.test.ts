import {millisecondsInHour} from 'date-fns/constants';
import {
  awaitTurn,
  endTurn,
  servicesDown,
} from '../../src/catalogue/services/pace';
import {ServiceUnavailable} from '../../src/catalogue/services/ServiceUnavailable';
import {startTestServer} from '../support/testServer';

// With an interval of one hour, no reservation expires during a test.
const PACE = {
  service: 'Deezer',
  intervalMs: millisecondsInHour,
  oneAtATime: false,
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() =>
  server.db.query(
    'update outside_services set next_request_at = now(), failures_in_a_row = 0',
  ),
);
afterAll(() => server.stop());

/** Makes one reservation attempt. The signal is already aborted, so this resolves with an error instead of waiting. */
const tryReservation = urgency =>
  awaitTurn(server.db, PACE, urgency, AbortSignal.abort()).catch(
    error => error,
  );

async function countReservedIntervals() {
  const {rows} = await server.db.query(
    `select round(date_part('epoch', next_request_at - now()) / 3600) as hours
     from outside_services where name = 'Deezer'`,
  );
  return rows[0].hours;
}

async function recordOutcomes(outcome, count) {
  for (let index = 0; index < count; index++) {
    await endTurn(server.db, PACE, outcome);
  }
}

test('only one of several concurrent callers reserves the free interval', async () => {
  await Promise.all(Array(8).fill('background').map(tryReservation));
  expect(await countReservedIntervals()).toBe(1);
});

test.each([
  ['background', 0, '20 minutes'],
  ['newListener', 1, '20 minutes'],
  ['newListener', 0, '80 minutes'],
  ['waitingListener', 1, '80 minutes'],
])(
  'a %s caller reserves %i intervals when the next starts in %s',
  async (urgency, expectedCount, delay) => {
    await server.db.query(
      'update outside_services set next_request_at = now() + $1::interval',
      [delay],
    );
    const initialCount = await countReservedIntervals();
    await tryReservation(urgency);
    expect(await countReservedIntervals()).toBe(initialCount + expectedCount);
  },
);

test('a waiting listener is rejected when more than 16 intervals are reserved', async () => {
  const errors = await Promise.all(
    Array(20).fill('waitingListener').map(tryReservation),
  );
  expect(await countReservedIntervals()).toBe(17);
  expect(
    errors.filter(error => error instanceof ServiceUnavailable),
  ).toHaveLength(3);
});

test('a quota error pauses all callers for 40 intervals', async () => {
  await recordOutcomes('overQuota', 1);
  expect(await countReservedIntervals()).toBe(40);
});

test.each([
  [20, 'refused'],
  [4, 'timedOut'],
])(
  'a service is down after %i consecutive "%s" outcomes',
  async (threshold, outcome) => {
    await recordOutcomes(outcome, threshold - 1);
    expect(await servicesDown(server.db)).toEqual([]);
    await recordOutcomes(outcome, 1);
    expect(await servicesDown(server.db)).toEqual(['Deezer']);
  },
);

test('one successful response ends an outage', async () => {
  await recordOutcomes('refused', 20);
  await recordOutcomes('answered', 1);
  expect(await servicesDown(server.db)).toEqual([]);
});
