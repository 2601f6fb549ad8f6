import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  assertEmpty,
  getPackageDirectory,
  listFilesRecursively,
  ROOT_DIRECTORY,
  runCli,
  type Platform,
} from './support';

interface PackageJson {
  dependencies: Record<string, string>;
  codegenConfig?: {name: string};
}

function readPackageJson(directory: string): PackageJson {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

function runAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(
    runCli('autolinking', [command, '--json', '--platform', platform]),
  );
}

/** Lists the React Native libraries and Expo modules, with the commands that Gradle and CocoaPods run. */
export function listLinkedPackages(platform: Platform): string[] {
  const {dependencies} = runAutolinking<{dependencies: object}>(
    'react-native-config',
    platform,
  );
  const {modules} = runAutolinking<{modules: {packageName: string}[]}>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...new Set([
      ...Object.keys(dependencies),
      ...modules.map(module => module.packageName),
    ]),
  ];
}

export function checkLinking(
  platform: Platform,
  outputDirectory: string,
): string {
  const linkedPackages = listLinkedPackages(platform);
  const nativeDependencies = Object.keys(
    readPackageJson(ROOT_DIRECTORY).dependencies,
  ).filter(name => existsSync(join(getPackageDirectory(name), platform)));
  assertEmpty(
    nativeDependencies.filter(name => !linkedPackages.includes(name)),
    'Native dependencies that are not autolinked',
  );

  const codegenDirectory = join(outputDirectory, `codegen-${platform}`);
  runCli('reactNative', [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const generatedFiles = listFilesRecursively(codegenDirectory);
  const specNames = linkedPackages.flatMap(
    name =>
      readPackageJson(getPackageDirectory(name)).codegenConfig?.name ?? [],
  );
  assertEmpty(
    specNames.filter(name => !generatedFiles.some(file => file.includes(name))),
    'Codegen specs with no generated files',
  );
  return `${linkedPackages.length} libraries, ${specNames.length} with generated code`;
}
