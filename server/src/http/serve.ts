import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Settings} from '../settings';

/** Longer than a proxy's usual 60 s, or it would reuse a connection just as we close it. */
const KEEP_ALIVE_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;

export async function serve(
  app: RequestListener,
  {HOST, PORT}: Pick<Settings, 'HOST' | 'PORT'>,
) {
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS},
    app,
  ).listen(PORT, HOST);
  await once(server, 'listening').catch((error: Error) => {
    throw new Error(`Choose another PORT or HOST: ${error.message}`);
  });

  return {
    port: (server.address() as AddressInfo).port,

    /** Takes no new connection, and resolves once the requests in flight are answered. */
    async drain(): Promise<void> {
      // `close` ends only the connections that are idle at that moment.
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      server.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      await once(server.close(), 'close');
      clearInterval(sweep);
    },
  };
}
