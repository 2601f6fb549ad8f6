import {existsSync, readFileSync} from 'node:fs';
import {basename, dirname, join, parse} from 'node:path';
import {AndroidConfig, XML} from 'expo/config-plugins';
import {listLinkedPackages} from './linking';
import {
  assertEmpty,
  checkNodeModulesPaths,
  getPackageDirectory,
  listFilesRecursively,
  ROOT_DIRECTORY,
} from './support';

const MAIN_DIRECTORY = join(ROOT_DIRECTORY, 'android/app/src/main');
const APP_MANIFEST = join(MAIN_DIRECTORY, 'AndroidManifest.xml');
/** Matches a reference such as @color/body, except to AppCompat's abc_* resources. */
const RESOURCE_REFERENCE_PATTERN = /@\w+\/(?!abc_)\w+/g;

async function readPermissions(manifestPath: string): Promise<string[]> {
  return AndroidConfig.Permissions.getPermissions(
    await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath),
  );
}

/** The manifest merger adds each library's permissions to the app unless the app removes them. */
async function checkPermissions(): Promise<void> {
  const appPermissions = await readPermissions(APP_MANIFEST);
  const libraryManifests = listLinkedPackages('android')
    .map(name =>
      join(getPackageDirectory(name), 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  const libraryPermissions = await Promise.all(
    libraryManifests.map(readPermissions),
  );
  assertEmpty(
    libraryPermissions.flat().filter(name => !appPermissions.includes(name)),
    'Library permissions that AndroidManifest.xml neither declares nor removes',
  );
}

function listDefinedResources(resourceFile: string): string[] {
  const [resourceType] = basename(dirname(resourceFile)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${parse(resourceFile).name}`];
  }
  const xml = readFileSync(resourceFile, 'utf8');
  return [...xml.matchAll(/<(\w+) name="(\w+)"/g)].map(
    ([, tagName, name]) => `@${tagName}/${name}`,
  );
}

async function checkResources(): Promise<void> {
  const resourceFiles = listFilesRecursively(join(MAIN_DIRECTORY, 'res'));
  const xmlDocuments = [APP_MANIFEST, ...resourceFiles]
    .filter(file => file.endsWith('.xml'))
    .map(file => readFileSync(file, 'utf8'));
  // The parser throws on malformed XML.
  await Promise.all(xmlDocuments.map(XML.parseXMLAsync));

  const definedResources = resourceFiles.flatMap(listDefinedResources);
  const referencedResources = xmlDocuments.flatMap(
    xml => xml.match(RESOURCE_REFERENCE_PATTERN) ?? [],
  );
  assertEmpty(
    referencedResources.filter(name => !definedResources.includes(name)),
    'Undefined resources',
  );
}

export async function checkAndroidProject(): Promise<string> {
  checkNodeModulesPaths([
    'android/settings.gradle',
    'android/build.gradle',
    'android/app/build.gradle',
  ]);
  await checkResources();
  await checkPermissions();
  return 'all resources resolve, no library adds a permission';
}
