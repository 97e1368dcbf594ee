import axios from 'axios';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import initSqlJs from 'sql.js';
import {createSqlJsDriver} from '../../dev/standIns/sqlJsDriver';
import {
  FONT_FILE_NAMES,
  type FontName,
  type PlatformAdapters,
} from '../../src/platform/adapters';
import {createFakeBilling} from './fakeBilling';
import {
  createFakeClipboard,
  createFakeClock,
  createFakeContacts,
  createFakeCrashReporter,
  createFakeDeviceAuthentication,
  createFakeImagePicker,
  createFakeNetwork,
  createFakePrinter,
} from './fakeDevice';
import {
  createFakeFiles,
  createFakeKeyValueStorage,
  createFakeSecureStorage,
} from './fakeStorage';

const FONT_DIRECTORIES: Record<FontName, string> = {
  regular: 'node_modules/@expo-google-fonts/roboto/400Regular',
  bold: 'node_modules/@expo-google-fonts/roboto/700Bold',
  micr: 'src/assets/fonts',
};

export async function loadFontBytes(name: FontName): Promise<Uint8Array> {
  return new Uint8Array(
    await readFile(
      path.join(
        __dirname,
        '../..',
        FONT_DIRECTORIES[name],
        FONT_FILE_NAMES[name],
      ),
    ),
  );
}

/**
 * Returns adapters for Node: real SQLite, real fonts, real HTTP, and fakes for the device's features.
 * A second `createServiceContext` on the same adapters simulates a restart. `databaseBytes` is a SQLite file.
 */
export async function createFakeAdapters(databaseBytes?: Uint8Array) {
  const sqlite = new (await initSqlJs()).Database(databaseBytes);
  const sqlDriver = createSqlJsDriver(sqlite);
  const adapters = {
    openSqlDriver: async () => sqlDriver,
    keyValueStorage: createFakeKeyValueStorage(),
    secureStorage: createFakeSecureStorage(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    printer: createFakePrinter(),
    contacts: createFakeContacts(),
    files: createFakeFiles(),
    imagePicker: createFakeImagePicker(),
    fonts: {loadFontBytes},
    network: createFakeNetwork(),
    http: axios.create({adapter: 'fetch'}),
    billing: createFakeBilling(),
    crashReporter: createFakeCrashReporter(),
    deviceInfo: {getEdition: () => 'Checkwright 1.0.0 (test)'},
    clipboard: createFakeClipboard(),
    clock: createFakeClock(),
    buildConfiguration: {serverUrl: '', allowsInsecureHttp: false},
  } satisfies PlatformAdapters;
  return {...adapters, sqlite, sqlDriver};
}

export type FakeAdapters = Awaited<ReturnType<typeof createFakeAdapters>>;
