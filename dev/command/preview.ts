import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import axios from 'axios';
import {EXPO_CLI, expoEnvironment} from '../expo';
import {SetupError} from '../SetupError';

export interface Preview {
  url: string;
  /** Resolves once Metro has built the bundle, or has printed why it cannot. */
  built: Promise<void>;
  /** Rejects if Metro ends by itself. */
  running: Promise<void>;
  stop(): Promise<void>;
}

async function buildBundle(url: string, isRunning: () => boolean) {
  const get = (path: string) =>
    axios.get<string>(url + path, {validateStatus: null, proxy: false});
  while (isRunning()) {
    try {
      const page = await get('/');
      await get(/<script src="([^"]+)"/.exec(page.data)?.[1] ?? '/');
      return;
    } catch {
      // Metro is not listening yet.
      await sleep(250);
    }
  }
}

/** The real screens in a browser, through Metro, which prints its own progress. */
export function startPreview(port: number, apiUrl: string): Preview {
  const url = `http://localhost:${port}`;
  const metro = spawn(
    process.execPath,
    [EXPO_CLI, ...`start dev --web --localhost --port ${port}`.split(' ')],
    {
      cwd: join(__dirname, '../..'),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: expoEnvironment(apiUrl),
    },
  );
  const exited = once(metro, 'exit');

  return {
    url,
    built: buildBundle(
      url,
      () => (metro.exitCode ?? metro.signalCode) === null,
    ),
    running: exited.then(([code, signal]) => {
      if (!metro.killed && code !== 0 && signal !== 'SIGINT') {
        throw new SetupError(
          'Metro has stopped. Mend what it says above, or run with --no-web.',
        );
      }
    }),
    async stop() {
      metro.kill();
      await exited;
    },
  };
}
