import {randomUUID} from 'node:crypto';
import {startInbox} from '../../../dev/outside/inbox';
import {startTestServer} from '../support/testServer';

let inbox, server;

beforeAll(async () => {
  inbox = await startInbox();
});
afterAll(() => inbox.stop());
afterEach(() => server.stop());

async function start(settings = {}) {
  server = await startTestServer({
    settings: {SMTP_URL: inbox.smtpUrl, ...settings},
  });
}

const post = (path, from, email = `${randomUUID()}@example.com`) =>
  server.guest
    .post(path)
    .set('X-Forwarded-For', from)
    .send({email, code: '12345678'});

/** Stands for an hour's worth of requests from whoever has called so far. */
const useUpBudgets = () =>
  server.db.query('update sign_in_budgets set points = 1000');

function expectLimited(reply, withinSeconds) {
  expect(reply).toMatchObject({status: 429, body: {error: 'rate_limited'}});
  const seconds = Number(reply.headers['retry-after']);
  expect(seconds).toBeGreaterThan(0);
  expect(seconds).toBeLessThanOrEqual(withinSeconds);
}

test('an address gets ten codes an hour, from however many networks', async () => {
  await start({TRUSTED_PROXIES: '1'});
  const replies = await Promise.all(
    Array.from({length: 11}, (_, n) =>
      post('/auth/code', `192.0.2.${n}`, 'ada@example.com'),
    ),
  );

  expect(inbox.mails.filter(({to}) => to.startsWith('ada@'))).toHaveLength(10);
  expectLimited(
    replies.find(reply => reply.status !== 204),
    3600,
  );
});

test.each(['/auth/code', '/auth/verify'])(
  '%s has a budget for each network behind the trusted proxy',
  async path => {
    await start({TRUSTED_PROXIES: '1'});
    await post(path, '192.0.2.1');
    await post(path, '2001:db8:0:1::1');
    await useUpBudgets();

    for (const same of [
      '198.51.100.7, 192.0.2.1',
      '::ffff:192.0.2.1',
      '2001:db8:0:1:ffff::2',
    ]) {
      expectLimited(await post(path, same), 3600);
    }
    for (const other of ['192.0.2.2', '2001:db8:0:2::1', 'gibberish']) {
      expect([204, 400]).toContain((await post(path, other)).status);
    }
  },
);

test('X-Forwarded-For is ignored unless a proxy is trusted', async () => {
  await start();
  await post('/auth/verify', '192.0.2.1');
  await useUpBudgets();

  expectLimited(await post('/auth/verify', '192.0.2.2'), 3600);
});

test('a listener past their limit does not slow others on the same network', async () => {
  await start({REQUESTS_PER_MINUTE: '2'});
  const [hasty, calm] = [
    await server.addListener(),
    await server.addListener(),
  ];
  await hasty.http.get('/me').expect(200);
  await hasty.http.get('/shelf').expect(200);

  expectLimited(await hasty.http.get('/me'), 60);
  await calm.http.get('/me').expect(200);
});
