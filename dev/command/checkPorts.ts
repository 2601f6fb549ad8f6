import {once} from 'node:events';
import {createServer} from 'node:net';
import {LOOPBACK} from '../listen';
import {SetupError} from '../SetupError';

/** Checked up front, so that a clash shows at once and not after the database is made. */
export async function checkPorts(ports: number[]): Promise<void> {
  for (const port of ports) {
    // `localhost` may mean ::1, where another program would get the browser's requests.
    for (const host of [LOOPBACK, 'localhost']) {
      const probe = createServer().listen(port, host);
      await once(probe, 'listening').catch(({code}: NodeJS.ErrnoException) => {
        const problem = code === 'EADDRINUSE' ? 'taken' : `barred (${code})`;
        throw new SetupError(
          `Port ${port} is ${problem}. Free it, or use other ports: PORT=${Math.min(...ports) + 10} npm run dev`,
        );
      });
      await once(probe.close(), 'close');
    }
  }
}
