import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {refusalSchema} from '@tapedrop/contract';
import fc from 'fast-check';
import {startInbox} from '../../../dev/outside/inbox';
import {add, keep, listened, phoneOf, remove, undo} from '../support/edits';
import {startServerWithScene} from '../support/scene';
import {edgeCaseString, mutateValue} from './arbitraries';
import {listRoutes} from './listRoutes';

const SEED = 2027;
const PUBLIC_ROUTE = /\/(auth|health)/;
const ROUTES_WITH_REQUIRED_BODY = [
  'POST /auth/code',
  'POST /auth/verify',
  'PUT /me',
  'POST /deck/swipes',
  'POST /shelf',
  'DELETE /shelf',
  'POST /drop/seen',
];
const ROUTES_WITH_BODY = [...ROUTES_WITH_REQUIRED_BODY, 'POST /drop/rebuild'];

let inbox, server, albums, taste, routes, listener, otherListener, otherSwipe;

beforeAll(async () => {
  inbox = await startInbox();
  ({server, albums, taste} = await startServerWithScene({
    settings: {SMTP_URL: inbox.smtpUrl},
  }));
  routes = listRoutes(server.app.router);
  otherListener = phoneOf(await server.addListener(taste));
  otherSwipe = keep(albums[0]);
  await otherListener.swipe(otherSwipe);
});
afterAll(() => Promise.all([server.stop(), inbox.stop()]));
beforeEach(async () => {
  listener = await server.addListener(taste);
});

function createRequest(route, {agent = listener.http, id = albums[0].id} = {}) {
  const [method, path] = route.split(' ');
  return agent[method.toLowerCase()](path.replace(':id', () => id));
}

/** A well-formed body. Its edits name `otherSwipe`, which belongs to another listener. */
const createValidBody = route =>
  ({
    'POST /auth/code': {email: 'ada@example.com'},
    'POST /auth/verify': {email: otherListener.email, code: '12345678'},
    'PUT /me': {
      service: 'apple',
      genres: ['jazz'],
      distance: 40,
      timezone: 'Asia/Tokyo',
      notifyFriday: true,
      pushToken: 'abc',
      follow: [String(albums[1].artist_id)],
      unfollow: ['1'],
    },
    'POST /deck/swipes': {swipes: [keep(albums[1]), undo(otherSwipe)]},
    'POST /shelf': {edits: [add(albums[2]), listened(otherSwipe)]},
    'DELETE /shelf': {edits: [remove(otherSwipe)], userId: otherListener.id},
    'POST /drop/rebuild': {week: '2027-01-08'},
    'POST /drop/seen': {weekOf: '2027-01-08'},
  })[route];

/** Without new edit ids, every request after the first would be a replay. */
const stringifyWithNewEditIds = body =>
  JSON.stringify(body, (key, value) =>
    key === 'id' && value?.length === 36 ? randomUUID() : value,
  );

const readOtherListenerState = async () => ({
  shelf: await otherListener.shelf(),
  profile: (await otherListener.http.get('/me')).body,
});

function expectRefusal(response, status, error) {
  const {method, path} = response.req;
  expect({method, path, status: response.status}).toEqual({
    method,
    path,
    status,
  });
  expect(refusalSchema.parse(response.body).error).toBe(error);
}

function expectNoServerErrorOrLeak(response) {
  expect(response.status).toBeLessThan(500);
  if (response.status >= 400) {
    expect(refusalSchema.parse(response.body).message.length).toBeLessThan(250);
  }
  for (const secret of [otherListener.id, otherListener.email, otherSwipe.id]) {
    expect(response.text).not.toContain(secret);
  }
}

test('listRoutes finds the routes of nested routers', () => {
  expect(routes).toEqual(expect.arrayContaining(ROUTES_WITH_BODY));
});

test.each(ROUTES_WITH_BODY)(
  '%s: a mutated body causes no 500 and reaches no other listener',
  async route => {
    const expectedState = await readOtherListenerState();

    await fc.assert(
      fc.asyncProperty(mutateValue(createValidBody(route)), async body => {
        expectNoServerErrorOrLeak(
          await createRequest(route)
            .type('json')
            .send(stringifyWithNewEditIds(body)),
        );
      }),
      {seed: SEED, numRuns: 120},
    );

    expect(await readOtherListenerState()).toEqual(expectedState);
  },
);

test('malformed path and query parameters cause no 500 on any route', async () => {
  for (const route of routes) {
    // Sign-out and account deletion end the previous session.
    const {http: agent} = await server.addListener(taste);
    const readsParameters = /search|albums|drop$/.test(route);
    await fc.assert(
      fc.asyncProperty(edgeCaseString, async text => {
        const value = encodeURIComponent(text.toWellFormed());
        const query = `q=${value}&week=${value}&userId=${otherListener.id}`;
        expectNoServerErrorOrLeak(
          await createRequest(route, {agent, id: value}).query(query),
        );
      }),
      {seed: SEED, numRuns: readsParameters ? 100 : 5},
    );
  }
});

test.each(['/artists/search?q=a&q=b', '/drop?week=2027-01-01&week=2027-01-08'])(
  'the repeated query parameter in %s is refused',
  async path => {
    expectRefusal(await listener.http.get(path), 400, 'invalid_request');
  },
);

const INVALID = {status: 400, error: 'invalid_request'};
const TOO_LARGE = {status: 413, error: 'too_large'};
const GZIP = {'Content-Encoding': 'gzip'};

test.each([
  {name: 'truncated JSON', body: '{"email": "a', ...INVALID},
  {name: 'binary data', body: '\0\u0001\u00ff', ...INVALID},
  {
    name: 'an unknown charset',
    body: '{}',
    headers: {'Content-Type': 'application/json; charset=x'},
    ...INVALID,
  },
  {name: 'invalid gzip data', body: '{}', headers: GZIP, ...INVALID},
  {
    name: 'a 300 kB body',
    body: JSON.stringify({email: 'x'.repeat(300_000)}),
    ...TOO_LARGE,
  },
  {
    name: 'a body that inflates to 5 MB',
    body: gzipSync(' '.repeat(5e6)),
    headers: GZIP,
    ...TOO_LARGE,
  },
])(
  '$name is refused on every write route',
  async ({body, headers = {}, status, error}) => {
    for (const route of routes.filter(name => !name.startsWith('GET'))) {
      const response = await createRequest(route)
        .type('json')
        .set(headers)
        .serialize(bytes => bytes)
        .send(body);
      expectRefusal(response, status, error);
    }
  },
);

test.each(ROUTES_WITH_BODY)(
  '%s: a deeply nested body is refused',
  async route => {
    const nested = `${'{"a":'.repeat(15_000)}1${'}'.repeat(15_000)}`;
    const [field] = Object.keys(createValidBody(route));
    const response = await createRequest(route)
      .type('json')
      .send(`{"${field}":${nested}}`);

    expectRefusal(response, 400, 'invalid_request');
  },
);

test.each(ROUTES_WITH_REQUIRED_BODY)(
  '%s: a missing body is refused',
  async route => {
    expectRefusal(await createRequest(route), 400, 'invalid_request');
  },
);

test.each(ROUTES_WITH_REQUIRED_BODY)(
  '%s: a form-encoded body is refused',
  async route => {
    const response = await createRequest(route)
      .type('form')
      .send(createValidBody(route));

    expectRefusal(response, 400, 'invalid_request');
  },
);

test('every route except sign-in and health requires a session token', async () => {
  const headers = ['', 'Bearer', `Bearer ${otherListener.id}`, 'Basic YQ=='];
  for (const route of routes.filter(name => !PUBLIC_ROUTE.test(name))) {
    for (const header of headers) {
      const response = await createRequest(route, {agent: server.guest}).set(
        'Authorization',
        header,
      );
      expectRefusal(response, 401, 'unauthorized');
    }
  }
});

test.each([
  ['GET /unknown', 404, 'not_found'],
  ['PATCH /me', 404, 'not_found'],
  ['GET /albums/%E0%A4%A', 400, 'invalid_request'],
])('%s is refused with %i %s', async (route, status, error) => {
  expectRefusal(await createRequest(route), status, error);
});
