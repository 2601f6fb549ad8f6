import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

/** A cable to PostgreSQL that a test can pull without disturbing its other users. */
export async function startDatabaseRelay(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port || 5432};
  const sockets = [];
  const relay = createServer({noDelay: true}, socket => {
    sockets.push(socket);
    pipeline(socket, connect({...target, noDelay: true}), socket, () => {});
  });
  const listenOn = port => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listenOn(0);
  url.host = `127.0.0.1:${relay.address().port}`;

  return {
    url: url.href,
    plugIn: () => listenOn(url.port),
    async unplug() {
      const closed = once(relay.close(), 'close');
      sockets.forEach(socket => socket.destroy());
      await closed;
    },
  };
}
