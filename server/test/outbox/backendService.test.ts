import {once} from 'node:events';
import {createServer} from 'node:http';
import {createBackendService} from '../../../src/services/BackendService';

/** Sends a swipe to a server that is not ours. */
async function swipeAt(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const onUnauthorized = jest.fn();
  const [outcome] = await Promise.allSettled([
    createBackendService(`http://127.0.0.1:${server.address().port}`)
      .signedInWith('token', onUnauthorized)
      .sendSwipes([]),
  ]);
  server.close().closeAllConnections();
  expect(onUnauthorized).not.toHaveBeenCalled();
  return outcome;
}

test.each([
  [200, '<html>Hotel Wi-Fi</html>'],
  [200, '{}'],
  [401, '<html>Sign in to the proxy</html>'],
  [502, 'Bad Gateway'],
])(
  'a reply of %i %s is no verdict, and signs nobody out',
  async (status, body) => {
    const outcome = await swipeAt((_request, response) =>
      response.writeHead(status).end(body),
    );

    expect(outcome.status).toBe('rejected');
  },
);

test('a server that never answers times out', async () => {
  expect(await swipeAt(() => {})).toMatchObject({reason: {reason: 'timeout'}});
});
