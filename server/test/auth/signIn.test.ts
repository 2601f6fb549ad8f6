import {randomUUID} from 'node:crypto';
import {profileSchema} from '@tapedrop/contract';
import {startInbox} from '../../../dev/outside/inbox';
import {authJobs} from '../../src/auth/authJobs';
import {mailedCode, signInByMail} from '../support/signIn';
import {tablesHolding} from '../support/tablesHolding';
import {startTestServer} from '../support/testServer';

const MINUTE = 60_000;
let inbox, server, email;

beforeAll(async () => {
  inbox = await startInbox();
  server = await startTestServer({settings: {SMTP_URL: inbox.smtpUrl}});
});
afterAll(() => Promise.all([server.stop(), inbox.stop()]));
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  server.setNow(Date.now());
});

const askForCode = () => server.guest.post('/auth/code').send({email});
const newCode = () => mailedCode(server.guest, inbox, email);
const signIn = () => signInByMail(server.guest, inbox, email);
const verify = (code, address = email) =>
  server.guest.post('/auth/verify').send({email: address, code});
const me = ({token}) => server.guest.get('/me').auth(token, {type: 'bearer'});
const wrong = code => (code === '11111111' ? '22222222' : '11111111');
const wait = ms => server.setNow(server.context.now().getTime() + ms);
const times = (count, send) => Promise.all(Array.from({length: count}, send));

test('a mailed code opens a new account with the default settings', async () => {
  const session = await signIn();

  expect(profileSchema.parse((await me(session)).body)).toMatchObject({
    id: session.userId,
    email,
    service: null,
    distance: 20,
    notifyFriday: true,
    analyticsConsent: false,
    onboarded: false,
  });
});

test('case, outer spaces and the spacing of a pasted code do not matter', async () => {
  const {userId} = await signIn();
  const code = await mailedCode(server.guest, inbox, ` ${email.toUpperCase()}`);
  const reply = await verify(
    ` ${code.slice(0, 4)}\u00a0${code.slice(4)}\n`,
    `${email} `,
  );

  expect(reply.body.userId).toBe(userId);
});

test('a known and an unknown address get the same replies', async () => {
  const replies = async () =>
    [await verify('12345678'), await askForCode()].map(reply => [
      reply.status,
      reply.text,
    ]);
  const asUnknown = await replies();
  await signIn();

  expect(await replies()).toEqual(asUnknown);
});

test('a code works once, even when sent several times at once', async () => {
  const code = await newCode();
  const replies = await times(4, () => verify(code));

  expect(replies.map(reply => reply.status).sort()).toEqual([
    200, 400, 400, 400,
  ]);
});

test('a code works only for its own address, and only until the next one', async () => {
  const [older, newer] = [await newCode(), await newCode()];
  await mailedCode(server.guest, inbox, 'other@example.com');

  await verify(newer, 'other@example.com').expect(400);
  expect((await verify(older)).body.error).toBe('wrong_code');
  await verify(newer).expect(200);
});

test.each([
  [10 * MINUTE - 1, 200],
  [10 * MINUTE, 400],
])('a code that is %i ms old is answered with %i', async (age, status) => {
  const code = await newCode();
  wait(age);

  expect((await verify(code)).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i parallel wrong tries the right code gets %i',
  async (n, status) => {
    const code = await newCode();
    await times(n, () => verify(wrong(code)).expect(400));

    expect((await verify(code)).status).toBe(status);
  },
);

test('the database holds no code, token or unproved address', async () => {
  const {token} = await signIn();
  const code = await mailedCode(server.guest, inbox, 'unproved@example.com');
  const asBytes = Buffer.from(token).toString('hex');

  expect(
    await tablesHolding(server.db, [token, asBytes, code, 'unproved@']),
  ).toEqual([]);
});

test("signing out ends that phone's session and no other", async () => {
  const [phone, tablet] = [await signIn(), await signIn()];
  await server.guest
    .post('/auth/sign-out')
    .auth(phone.token, {type: 'bearer'})
    .expect(204);

  expect((await me(phone).expect(401)).body.error).toBe('unauthorized');
  await me(tablet).expect(200);
});

test('with SMTP stopped the listener is told, loses nothing, and can go on once it is back', async () => {
  const code = await newCode();
  await inbox.stop();
  for (let attempt = 0; attempt < 12; attempt++) {
    const reply = await askForCode().expect(503);
    expect(reply.body.error).toBe('mail_unavailable');
  }
  await verify(code).expect(200);

  inbox = await startInbox({port: inbox.port});
  await me(await signIn()).expect(200);
});

test('the worker forgets codes and budgets once they have expired', async () => {
  const {forgetExpiredSignIns} = authJobs(server.context).tasks;
  const code = await newCode();
  await forgetExpiredSignIns();
  await verify(code).expect(200);

  await newCode();
  wait(120 * MINUTE);
  await forgetExpiredSignIns();
  const left = await server.db.query(
    'select from sign_in_codes union all select from sign_in_budgets',
  );
  expect(left.rowCount).toBe(0);
});
