import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import plist from '@expo/plist';
import {IOSConfig, XML} from 'expo/config-plugins';
import {
  assertEmpty,
  checkNodeModulesPaths,
  listFilesRecursively,
  ROOT_DIRECTORY,
} from './support';

const IOS_DIRECTORY = join(ROOT_DIRECTORY, 'ios');
const APP_DIRECTORY = join(IOS_DIRECTORY, 'Tapedrop');
const GENERATED_FILE_PATTERN = /Pods-Tapedrop|\.app$/;
/** The icon library's pod copies this font into the app bundle. */
const ICON_FONT = 'MaterialDesignIcons.ttf';

function readAppFile(name: string): string {
  return readFileSync(join(APP_DIRECTORY, name), 'utf8');
}

function listProjectFiles(): string[] {
  const {getPbxproj, unquote} = IOSConfig.XcodeUtils;
  return Object.values<{path?: string}>(
    getPbxproj(ROOT_DIRECTORY).pbxFileReferenceSection(),
  )
    .flatMap(({path}) => (path ? join(IOS_DIRECTORY, unquote(path)) : []))
    .filter(path => !GENERATED_FILE_PATTERN.test(path));
}

function listAssetCatalogImages(): string[] {
  return listFilesRecursively(join(APP_DIRECTORY, 'Images.xcassets'))
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file => {
      const {images = []}: {images?: {filename: string}[]} = JSON.parse(
        readFileSync(file, 'utf8'),
      );
      return images.map(({filename}) => join(dirname(file), filename));
    });
}

function checkFonts(): void {
  const registeredFonts: string[] = plist.parse(
    readAppFile('Info.plist'),
  ).UIAppFonts;
  const bundledFonts = readdirSync(join(ROOT_DIRECTORY, 'assets/fonts'))
    .filter(name => name.endsWith('.ttf'))
    .map(name => `fonts/${name}`)
    .concat(ICON_FONT);
  assertEmpty(
    bundledFonts.filter(font => !registeredFonts.includes(font)),
    'Fonts missing from UIAppFonts in Info.plist',
  );
  assertEmpty(
    registeredFonts.filter(font => !bundledFonts.includes(font)),
    'UIAppFonts entries with no font file',
  );
}

export async function checkIosProject(): Promise<string> {
  // Both parsers throw on malformed XML.
  plist.parse(readAppFile('PrivacyInfo.xcprivacy'));
  await XML.parseXMLAsync(readAppFile('LaunchScreen.storyboard'));

  const referencedFiles = [...listProjectFiles(), ...listAssetCatalogImages()];
  assertEmpty(
    referencedFiles.filter(file => !existsSync(file)),
    'Referenced files that do not exist',
  );
  checkNodeModulesPaths([
    'ios/Podfile',
    'ios/Tapedrop.xcodeproj/project.pbxproj',
  ]);
  checkFonts();
  return 'all referenced files exist, all fonts are registered';
}
