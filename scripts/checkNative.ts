// Runs the checks of the Android and iOS apps that need neither platform's SDK.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAndroidProject} from './checkNative/androidProject';
import {checkBundle} from './checkNative/bundle';
import {checkIosProject} from './checkNative/iosProject';
import {checkLinking} from './checkNative/linking';

/** Returns a one-line summary, or throws if the check fails. */
type Check = () => string | Promise<string>;

async function main() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'tapedrop-native-'));
  const checks: Record<string, Check> = {
    'android project': checkAndroidProject,
    'android linking': () => checkLinking('android', outputDirectory),
    'android bundle': () => checkBundle('android', outputDirectory),
    'ios project': checkIosProject,
    'ios linking': () => checkLinking('ios', outputDirectory),
    'ios bundle': () => checkBundle('ios', outputDirectory),
  };
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      console.log(`ok    ${name.padEnd(16)} ${await runCheck()}`);
    } catch (error) {
      console.error(`FAIL  ${name.padEnd(16)} ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  rmSync(outputDirectory, {recursive: true});
}

void main();
