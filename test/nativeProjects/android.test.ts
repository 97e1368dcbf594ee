import {DOMParser} from '@xmldom/xmldom';
import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {FONT_FILE_NAMES} from '../../src/platform/adapters';
import {findCaptures, readText, resolvePath} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const BUILD_SCRIPT = readText('android/app/build.gradle');

const RESOURCE_PATHS = readdirSync(resolvePath(MAIN_DIRECTORY, 'res'), {
  recursive: true,
})
  .filter(filePath => filePath.endsWith('.xml'))
  .map(filePath => `${MAIN_DIRECTORY}/res/${filePath}`);

function findElements(filePath, tagName) {
  const errorHandler = (_level, message) => {
    throw new Error(`${filePath}: ${message}`);
  };
  return Array.from(
    new DOMParser({errorHandler})
      .parseFromString(readText(filePath), 'text/xml')
      .getElementsByTagName(tagName),
  );
}

function listPermissions(manifestPath) {
  return findElements(manifestPath, 'uses-permission').map(element => ({
    name: element.getAttribute('android:name'),
    isRemoved: element.getAttribute('tools:node') === 'remove',
  }));
}

/** Returns identifiers such as `@color/primary`. */
function listDefinedResources(filePath) {
  const type = path.basename(path.dirname(filePath)).split('-')[0];
  const elements = findElements(filePath, '*');
  return type === 'values'
    ? elements.map(
        element => `@${element.tagName}/${element.getAttribute('name')}`,
      )
    : [`@${type}/${path.basename(filePath, '.xml')}`];
}

test('requests only the permissions that the app uses', () => {
  expect(
    listPermissions(MANIFEST_PATH)
      .filter(permission => !permission.isRemoved)
      .map(permission => permission.name),
  ).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.READ_CONTACTS',
    'android.permission.USE_BIOMETRIC',
  ]);
});

test('keeps or removes each permission that a library declares', () => {
  const libraryPermissions = Object.keys(
    JSON.parse(readText('package.json')).dependencies,
  )
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifestPath => existsSync(resolvePath(manifestPath)))
    .flatMap(listPermissions)
    .map(permission => permission.name);

  expect(
    listPermissions(MANIFEST_PATH).map(permission => permission.name),
  ).toEqual(expect.arrayContaining(libraryPermissions));
});

test('declares the query for the contact picker', () => {
  const [data] = findElements(MANIFEST_PATH, 'data');

  expect(data.parentNode.parentNode.tagName).toBe('queries');
  expect(data.getAttribute('android:mimeType')).toBe(
    'vnd.android.cursor.dir/contact',
  );
});

test('keeps the register out of cloud backups of the device', () => {
  const [application] = findElements(MANIFEST_PATH, 'application');

  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test('defines each resource that it refers to', () => {
  const references = [MANIFEST_PATH, ...RESOURCE_PATHS]
    .flatMap(filePath => findCaptures(readText(filePath), /(@\w+\/\w+)/g))
    // AppCompat defines the abc_ resources.
    .filter(reference => !reference.includes('/abc_'));

  expect(RESOURCE_PATHS.flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references),
  );
});

test('bundles each print font from a file that exists', () => {
  const fontPaths = findCaptures(BUILD_SCRIPT, /from\("(.+)"\)/g).filter(
    fontPath => existsSync(resolvePath('android/app', fontPath)),
  );

  expect(fontPaths.map(fontPath => path.basename(fontPath))).toEqual(
    Object.values(FONT_FILE_NAMES),
  );
});

test('requires API 30', () => {
  expect(readText('android/build.gradle')).toContain('minSdkVersion = 30');
});

test('signs a release only with the release key', () => {
  expect(findCaptures(BUILD_SCRIPT, /signingConfig (\S+)/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test('has the version of package.json', () => {
  expect(findCaptures(BUILD_SCRIPT, /versionName "(.+)"/g)).toEqual([
    JSON.parse(readText('package.json')).version,
  ]);
});

test('starts the component that index.js registers', () => {
  expect(
    readText(MAIN_DIRECTORY, 'java/app/checkwright/MainActivity.kt'),
  ).toContain(`String = "${JSON.parse(readText('app.json')).name}"`);
});
