import {randomUUID} from 'node:crypto';
import {keep} from '../support/edits';
import {waitUntil} from '../support/waitUntil';
import {addScene} from '../support/scene';
import {signInByMail} from '../support/signIn';
import {createTestDatabase} from '../support/testServer';
import {startDatabaseRelay} from './databaseRelay';
import {openDeployment} from './deployment';

let deployment, relay, api, albums, session;

const startApi = async () => {
  api = await deployment.startApi({DATABASE_URL: relay.url});
};

beforeAll(async () => {
  const databaseUrl = await createTestDatabase();
  deployment = await openDeployment(databaseUrl);
  relay = await startDatabaseRelay(databaseUrl);
  ({albums} = await addScene(deployment.db));
  await startApi();
});
afterAll(async () => {
  await deployment.stop();
  await relay.unplug();
});
beforeEach(async () => {
  const email = `${randomUUID()}@example.com`;
  session = await signInByMail(api.guest, deployment.inbox, email);
});

const phone = () => api.phoneWith(session);
const send = (...swipes) => phone().http.post('/deck/swipes').send({swipes});

async function expectShelved(swipes) {
  const shelf = await waitUntil(() => phone().shelf());
  expect(shelf.items.map(item => item.id).sort()).toEqual(
    swipes.map(swipe => swipe.id).sort(),
  );
  expect(shelf.revision).toBe(swipes.length);
}

describe('a server killed mid-write', () => {
  let swipes;

  beforeEach(async () => {
    swipes = albums.slice(0, 3).map(keep);
    const error = await deployment.strikeMidWrite(
      () => send(...swipes),
      () => api.stop('SIGKILL'),
    );
    expect(error.code).toBe('ECONNRESET');
    await startApi();
  });

  test('has applied all or none of the request', async () => {
    const {items, revision} = await phone().shelf();

    expect([0, swipes.length]).toContain(items.length);
    expect(revision).toBe(items.length);
  });

  test('applies the retried request exactly once after a restart', async () => {
    await send(...swipes).expect(200);

    await expectShelved(swipes);
  });
});

test('a server killed among many writes has kept each one that it acknowledged', async () => {
  const swipes = albums.map(keep);
  const acknowledged = [];
  await Promise.allSettled(
    swipes.map(async swipe => {
      await send(swipe).expect(200);
      if (acknowledged.push(swipe.id) === 10) {
        await api.stop('SIGKILL');
      }
    }),
  );
  await startApi();

  expect((await phone().shelf()).items.map(item => item.id)).toEqual(
    expect.arrayContaining(acknowledged),
  );
  await send(...swipes).expect(200);
  await expectShelved(swipes);
});

test('a write whose connection is cut gets a 503, and the same process takes its retry', async () => {
  const swipe = keep(albums[0]);
  const outcome = await deployment.strikeMidWrite(
    () => send(swipe),
    deployment.cutConnections,
  );

  expect(outcome).toMatchObject({status: 503, body: {error: 'unavailable'}});
  await expectShelved([]);
  await waitUntil(() => send(swipe).expect(200));
  await expectShelved([swipe]);
});

test('connections cut again and again lose and double nothing', async () => {
  const swipes = albums.slice(0, 30).map(keep);
  const statuses = new Set();
  for (const swipe of swipes) {
    await Promise.all([
      waitUntil(async () => {
        const {status} = await send(swipe);
        statuses.add(status);
        expect(status).toBe(200);
      }),
      deployment.cutConnections(),
    ]);
  }

  expect([200, 503]).toEqual(expect.arrayContaining([...statuses]));
  await expectShelved(swipes);
});

test('while the database is out of reach the health check fails, and afterwards all is well', async () => {
  const swipe = keep(albums[0]);
  const outcome = await deployment.strikeMidWrite(
    () => send(swipe),
    relay.unplug,
  );
  const replies = [
    outcome,
    await api.guest.get('/health'),
    await api.guest.post('/auth/code').send({email: 'ada@example.com'}),
    await phone().http.get('/deck'),
  ];
  await relay.plugIn();

  expect(replies.map(({status, body}) => [status, body.error])).toEqual(
    Array(4).fill([503, 'unavailable']),
  );
  await api.guest.get('/health').expect(200);
  await send(swipe).expect(200);
  await expectShelved([swipe]);
});

test('a worker whose connections are cut mid-job finishes every job', async () => {
  const worker = await deployment.startWorker();
  await deployment.runJobs(300, deployment.cutConnections);

  expect(await worker.stop()).toBe(0);
});
