import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import axios from 'axios';
import NativeBilling from '../../../specs/NativeBilling';
import type {PlatformAdapters} from '../adapters';
import {backupFiles} from './backupFiles';
import {createBilling} from './billing';
import {contacts} from './contacts';
import {startCrashReporter} from './crashReporter';
import {createDeviceAuthentication} from './deviceAuthentication';
import {deviceInfo} from './deviceInfo';
import {fileDialogs} from './fileDialogs';
import {discardTemporaryFiles} from './fileSystem';
import {fonts} from './fonts';
import {imagePicker} from './imagePicker';
import {createNetwork} from './network';
import {printer} from './printer';
import {createSecureStorage} from './secureStorage';
import {openSqlDriver} from './sqlDriver';

/** The contents of buildConfiguration.json. An empty string means that the build has no such service. */
interface BuildSettings {
  serverUrl: string;
  sentryDsn: string;
}

/** Called once, at launch. */
export function createNativeAdapters({
  serverUrl,
  sentryDsn,
}: BuildSettings): PlatformAdapters {
  const crashReporter = startCrashReporter(sentryDsn);
  const keyValueStorage = createAsyncStorage('settings');
  discardTemporaryFiles();
  return {
    openSqlDriver,
    keyValueStorage,
    secureStorage: createSecureStorage(keyValueStorage),
    deviceAuthentication: createDeviceAuthentication(keyValueStorage),
    printer,
    contacts,
    files: {...backupFiles, ...fileDialogs},
    imagePicker,
    fonts,
    network: createNetwork(),
    http: axios.create(),
    billing: createBilling(NativeBilling),
    crashReporter,
    deviceInfo,
    clipboard: {setText: text => Clipboard.setString(text)},
    clock: {getNow: () => new Date()},
    buildConfiguration: {serverUrl, allowsInsecureHttp: __DEV__},
  };
}
