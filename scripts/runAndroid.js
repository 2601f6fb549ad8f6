// Runs `expo run:android`, which reverse-forwards only Metro's port, and forwards the dev server's ports too.
const {execFileSync, spawn, spawnSync} = require('node:child_process');
const {getDevApiPort} = require('./apiUrl');

const apiPort = getDevApiPort(process.env);
// The dev console serves the sample catalogue's covers and previews.
const consolePort = apiPort + 1;

function listDeviceSerials() {
  const output = execFileSync('adb', ['devices'], {encoding: 'utf8'});
  return [...output.matchAll(/^(.+)\tdevice$/gm)].map(match => match[1]);
}

function forwardPorts() {
  for (const serial of listDeviceSerials()) {
    for (const port of [apiPort, consolePort]) {
      spawnSync(
        'adb',
        ['-s', serial, 'reverse', `tcp:${port}`, `tcp:${port}`],
        {
          stdio: ['ignore', 'ignore', 'inherit'],
        },
      );
    }
  }
}

// An emulator may boot after this script starts, and unplugging a device removes its forwarding rules.
const deviceTracker = spawn('adb', ['track-devices']);
deviceTracker.stdout.on('data', forwardPorts);

deviceTracker.on('error', () => {
  console.error(
    "Cannot run adb. Add the Android SDK's platform-tools directory to PATH.",
  );
  process.exitCode = 1;
});

deviceTracker.on('spawn', () => {
  const expoProcess = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'run:android', ...process.argv.slice(2)],
    {stdio: 'inherit'},
  );
  expoProcess.on('exit', exitCode => {
    deviceTracker.kill();
    process.exitCode = exitCode ?? 1;
  });
});
