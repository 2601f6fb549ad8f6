import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {
  assertEmpty,
  getPackageDirectory,
  listFilesRecursively,
  runCli,
  type Platform,
} from './support';

const API_URL = 'https://api.tapedrop.example';
const FORBIDDEN_SOURCE_PATTERN =
  /^\/(dev|server|bench|e2e|scripts|__tests__)\//;

const HERMES_COMPILER_BY_HOST: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function formatTotalSize(files: string[]): string {
  const byteCount = files.reduce((sum, file) => sum + statSync(file).size, 0);
  return `${Math.round(byteCount / 1000).toLocaleString('en')} kB`;
}

/** Returns a summary of the compiler's output. */
function compileWithHermes(bundlePath: string): string {
  const host = `${process.platform}-${process.arch}`;
  const compiler = HERMES_COMPILER_BY_HOST[host];
  if (!compiler) {
    return `NOT COMPILED (hermes-compiler has no binary for ${host})`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    join(getPackageDirectory('hermes-compiler'), 'hermesc', compiler),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
    {stdio: 'pipe'},
  );
  return `${formatTotalSize([bytecodePath])} of Hermes bytecode`;
}

/** Builds the release bundle with the command that Gradle and Xcode run. */
export function checkBundle(
  platform: Platform,
  outputDirectory: string,
): string {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const assetsDirectory = join(outputDirectory, `assets-${platform}`);
  mkdirSync(assetsDirectory);
  runCli(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${assetsDirectory}`,
    ],
    {NODE_ENV: 'production', TAPEDROP_API_URL: API_URL},
  );

  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  // FORBIDDEN_SOURCE_PATTERN relies on paths that are relative to the repository root.
  if (!sources.includes('/App.tsx')) {
    throw new Error('The source map does not list /App.tsx');
  }
  assertEmpty(
    sources.filter(source => FORBIDDEN_SOURCE_PATTERN.test(source)),
    'Modules that must not be in a release bundle',
  );
  if (!readFileSync(bundlePath, 'utf8').includes(API_URL)) {
    throw new Error('The bundle does not contain TAPEDROP_API_URL');
  }
  return [
    `${sources.length} modules`,
    `${formatTotalSize([bundlePath])} of JavaScript`,
    compileWithHermes(bundlePath),
    `${formatTotalSize(listFilesRecursively(assetsDirectory))} of assets`,
  ].join(', ');
}
