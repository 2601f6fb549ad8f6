import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {cp, mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {localSettings} from '../../../dev/localSettings';
import {waitUntil} from '../support/waitUntil';
import {createTestDatabase} from '../support/testServer';

const DEPLOYED = [
  '.npmrc',
  'package.json',
  'package-lock.json',
  'contract/package.json',
  'contract/src',
  'server/package.json',
  'server/tsconfig.json',
  'server/migrations',
  'server/src',
];

let cwd;
const started = [];

beforeAll(async () => {
  cwd = await mkdtemp(join(tmpdir(), 'tapedrop-server-'));
  for (const path of DEPLOYED) {
    await cp(join(__dirname, '../../..', path), join(cwd, path), {
      recursive: true,
    });
  }
  await promisify(execFile)(
    'npm',
    'ci -w server --omit=dev --ignore-scripts --prefer-offline --no-audit'.split(
      ' ',
    ),
    {cwd},
  );
}, 240_000);

afterAll(async () => {
  for (const npm of started.filter(child => !child.stdout.closed)) {
    process.kill(-npm.pid, 'SIGKILL');
  }
  await rm(cwd, {recursive: true});
});

test('a server-only install holds no React Native and no test tools', async () => {
  const installed = await readdir(join(cwd, 'node_modules'));

  expect(installed).toContain('express');
  expect(installed.filter(name => /^(react|expo|jest)/.test(name))).toEqual([]);
});

test.each([
  ['start', 'listening'],
  ['worker', 'working'],
])(
  '`npm run %s -w server` runs from it and stops at SIGTERM',
  async (script, ready) => {
    const settings = localSettings({
      DATABASE_URL: await createTestDatabase(),
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
    });
    const npm = spawn('npm', ['run', script, '-w', 'server'], {
      cwd,
      env: {...process.env, ...settings},
      detached: true,
    });
    started.push(npm);
    let output = '';
    npm.stdout.on('data', text => (output += text));
    npm.stderr.on('data', text => (output += text));
    await waitUntil(() => expect(output).toContain(`"msg":"${ready}"`));

    npm.kill('SIGTERM');
    expect(await once(npm, 'close')).toEqual([0, null]);
    expect(output).toContain('"msg":"stopping"');
  },
);
