import {createDatabase, databaseUrlOf} from '../../../dev/databases';
import {keep} from '../support/edits';
import {waitUntil} from '../support/waitUntil';
import {addScene} from '../support/scene';
import {mailedCode, signInByMail} from '../support/signIn';
import {openDeployment} from './deployment';

let deployment, one, two, workers, albums, taste;

beforeAll(async () => {
  // Not a copy of the template: the four processes race to migrate it.
  deployment = await openDeployment(
    await createDatabase(`${process.env.TEST_TEMPLATE}_unmigrated`),
  );
  [one, two, ...workers] = await Promise.all([
    deployment.startApi(),
    deployment.startApi(),
    deployment.startWorker(),
    deployment.startWorker(),
  ]);
  ({albums, taste} = await addScene(deployment.db));
});
afterAll(() => deployment.stop());

const signIn = email => signInByMail(one.guest, deployment.inbox, email);

test('processes that start together on an empty database all come up', async () => {
  for (const api of [one, two]) {
    await api.guest.get('/health').expect(200, {status: 'ok'});
  }
  const repeats = await deployment.db.query(
    'select name from migrations group by name having count(*) > 1',
  );
  expect(repeats.rows).toEqual([]);
});

test('two API processes share codes, sessions, decks and edits', async () => {
  const email = 'ada@example.com';
  const code = await mailedCode(one.guest, deployment.inbox, email);
  const {body} = await two.guest.post('/auth/verify').send({email, code});
  const phones = [one.phoneWith(body), two.phoneWith(body)];
  const onBoth = send => Promise.all(phones.map(send));
  await phones[0].http
    .put('/me')
    .send({
      service: 'apple',
      genres: taste.genres,
      follow: taste.follows.map(String),
    })
    .expect(200);

  await waitUntil(async () => {
    const decks = await onBoth(phone => phone.http.get('/deck'));
    expect(decks[0].body.cards).toHaveLength(30);
    expect(decks[1].body.cards).toEqual(decks[0].body.cards);
  });

  const swipes = albums.slice(0, 5).map(keep);
  expect(await onBoth(phone => phone.swipe(...swipes))).toEqual(
    Array(2).fill({revision: 6, refused: []}),
  );

  await phones[0].http.post('/auth/sign-out').expect(204);
  await phones[1].http.get('/me').expect(401);
});

test("two API processes share an address's budget of codes", async () => {
  const replies = await Promise.all(
    Array.from({length: 12}, (_, n) =>
      [one, two][n % 2].guest
        .post('/auth/code')
        .send({email: 'bo@example.com'}),
    ),
  );

  expect(replies.filter(reply => reply.status === 204)).toHaveLength(10);
});

test('two workers run each job once', async () => {
  const {db} = deployment;
  // The task deletes from this table once a run, so a trigger can count its runs.
  await db.query(`
    create table runs ();
    create function count_run() returns trigger language plpgsql as
      'begin insert into runs default values; return null; end';
    create trigger count_runs after delete on sign_in_budgets execute function count_run()`);
  await deployment.runJobs(50);

  // Its own schedule may add one.
  expect([50, 51]).toContain((await db.query('select from runs')).rowCount);
});

test.each([
  [{CODE_SECRET: ''}, /^CODE_SECRET is not set$/],
  [
    {DATABASE_URL: databaseUrlOf('tapedrop_never_made')},
    /^DATABASE_URL cannot be opened: .*tapedrop_never_made.*$/,
  ],
])('%j stops the server with one line', async (settings, line) => {
  await expect(deployment.startApi(settings)).rejects.toThrow(line);
});

test('a port that is taken stops the server with one line', async () => {
  await expect(
    deployment.startApi({PORT: new URL(one.url).port}),
  ).rejects.toThrow(/^Choose another PORT or HOST: .*EADDRINUSE.*$/);
});

test('logs are JSON lines with no address, code, token or search in them', async () => {
  const email = 'private.person@example.com';
  const session = await signIn(email);
  const {http} = one.phoneWith(session);
  await http.get('/artists/search?q=guiltypleasure');
  await http.get(`/${email}?token=${session.token}`);
  await http
    .post('/auth/verify')
    .type('json')
    .send(`{"${email}" ${session.code}`);
  // PostgreSQL's error for a broken constraint quotes the user's whole row.
  await deployment.db.query('alter table users add check (distance <> 13)');
  await http.put('/me').send({distance: 13}).expect(500);
  await waitUntil(() => expect(one.output.join()).toContain('"status":500'));

  const lines = [one, two, ...workers].flatMap(({output}) => output);
  const entries = lines.map(line => ({...JSON.parse(line), time: 0}));
  expect(entries).toContainEqual(
    expect.objectContaining({err: expect.objectContaining({code: '23514'})}),
  );
  for (const secret of [
    '@example.com',
    session.code,
    session.token,
    session.userId,
    'guiltypleasure',
  ]) {
    expect(JSON.stringify(entries)).not.toContain(secret);
  }
});

test('SIGTERM lets a request in flight finish, then every process exits cleanly', async () => {
  const phone = one.phoneWith(await signIn('cy@example.com'));
  let exitCodes;
  const verdict = await deployment.strikeMidWrite(
    () => phone.swipe(keep(albums[0])),
    async () => {
      exitCodes = Promise.all([one, two, ...workers].map(each => each.stop()));
      await waitUntil(() => expect(one.output.join()).toContain('stopping'));
    },
  );

  expect(verdict).toEqual({revision: 1, refused: []});
  expect(await exitCodes).toEqual([0, 0, 0, 0]);
});
