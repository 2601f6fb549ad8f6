import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';

export type Platform = 'android' | 'ios';

export const ROOT_DIRECTORY = join(__dirname, '../..');

const CLI_MODULES = {
  expo: 'expo/bin/cli',
  autolinking: 'expo/bin/autolinking',
  reactNative: 'react-native/cli',
};

/** Returns the command's stdout. On a non-zero exit code, throws an error that includes its stderr. */
export function runCli(
  cli: keyof typeof CLI_MODULES,
  args: string[],
  env: Record<string, string> = {},
): string {
  const script = require.resolve(CLI_MODULES[cli]);
  return execFileSync(process.execPath, [script, ...args], {
    cwd: ROOT_DIRECTORY,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env},
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function getPackageDirectory(packageName: string): string {
  return join(ROOT_DIRECTORY, 'node_modules', packageName);
}

export function listFilesRecursively(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .map(name => join(directory, name))
    .filter(path => statSync(path).isFile());
}

export function assertEmpty(violations: string[], message: string): void {
  if (violations.length > 0) {
    throw new Error(`${message}: ${[...new Set(violations)].join(', ')}`);
  }
}

/** The build files use fixed paths, which break if npm stops hoisting a package. */
export function checkNodeModulesPaths(buildFiles: string[]): void {
  const referencedPaths = buildFiles
    .map(file => readFileSync(join(ROOT_DIRECTORY, file), 'utf8'))
    .flatMap(source => source.match(/node_modules\/[\w@./-]+/g) ?? []);
  assertEmpty(
    referencedPaths.filter(path => !existsSync(join(ROOT_DIRECTORY, path))),
    'Referenced paths that do not exist',
  );
}
