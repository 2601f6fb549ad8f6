import {execFile} from 'node:child_process';
import {join, resolve} from 'node:path';
import {promisify} from 'node:util';
import {EXPO_CLI, expoEnvironment} from '../expo';

const PROJECT = join(__dirname, '..');

/** Runs that share a checkout each set WEB_BUILD_DIR, to a folder under dev/. */
export const webBuildDir = (): string =>
  resolve(PROJECT, process.env.WEB_BUILD_DIR ?? 'build/web');

/** Makes a production build of the browser entry, which talks to the origin that serves it. */
export async function buildWeb(): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', webBuildDir()],
    {cwd: PROJECT, env: {...expoEnvironment(''), NODE_ENV: 'production'}},
  );
}
