import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

export const LOOPBACK = '127.0.0.1';

export interface Listening {
  url: string;
  stop(): Promise<void>;
}

/** Serves on loopback only. Port 0 takes any free port. */
export async function listen(
  app: RequestListener,
  port: number,
): Promise<Listening> {
  const server = createServer(app).listen(port, LOOPBACK);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    stop: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
