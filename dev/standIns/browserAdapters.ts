import axios, {AxiosError} from 'axios';
import packageJson from '../../package.json';
import type {
  Billing,
  Contacts,
  KeyValueStorage,
  Network,
  PlatformAdapters,
} from '../../src/platform/adapters';
import {
  createFakeBilling,
  type FakeBillingState,
} from '../../test/fakes/fakeBilling';
import {createFakeSecureStorage} from '../../test/fakes/fakeStorage';
import {openBrowserDatabase} from './browserDatabase';
import {browserFiles, browserImagePicker, browserPrinter} from './browserFiles';
import {browserFonts} from './browserFonts';
import {
  getStandInSetting,
  setStandInSetting,
  STAND_IN_KEY_PREFIX,
} from './standInSettings';

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

const billingState: FakeBillingState = {
  get outcome() {
    return getStandInSetting('purchase');
  },
  get isOwned() {
    return getStandInSetting('storeAccount') === 'owned';
  },
  set isOwned(isOwned) {
    setStandInSetting('storeAccount', isOwned ? 'owned' : 'notOwned');
  },
};

const fakeBilling = createFakeBilling(billingState);

const billing: Billing = {
  ...fakeBilling,
  getPrice: () =>
    getStandInSetting('price') === 'loading'
      ? new Promise(() => undefined)
      : fakeBilling.getPrice(),
};

const contacts: Contacts = {
  async pickContact() {
    const status = getStandInSetting('contacts');
    return status === 'selected'
      ? {
          status,
          name: 'Example Plumbing Co.',
          addressLines: ['42 Sample Road', 'Springfield, IL 62704'],
        }
      : {status};
  },
};

const isOnline = () => getStandInSetting('network') === 'online';

const network: Network = {
  isOnline: async () => isOnline(),
  subscribe(listener) {
    const handleStorageEvent = ({key}: StorageEvent) =>
      key === `${STAND_IN_KEY_PREFIX}network` && listener(isOnline());
    window.addEventListener('storage', handleStorageEvent);
    return () => window.removeEventListener('storage', handleStorageEvent);
  },
};

function createHttpClient() {
  const http = axios.create();
  http.interceptors.request.use(request => {
    if (!isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    return request;
  });
  return http;
}

export async function createBrowserAdapters(): Promise<PlatformAdapters> {
  const sqlDriver = await openBrowserDatabase();
  return {
    openSqlDriver: async () => sqlDriver,
    keyValueStorage: createLocalStorage('settings.'),
    secureStorage: createFakeSecureStorage(createLocalStorage('secrets.')),
    deviceAuthentication: {
      getMethod: async () => getStandInSetting('authenticationMethod'),
      authenticate: async () => getStandInSetting('authentication'),
    },
    printer: browserPrinter,
    contacts,
    files: browserFiles,
    imagePicker: browserImagePicker,
    fonts: browserFonts,
    network,
    http: createHttpClient(),
    billing,
    crashReporter: {reportError: error => console.error(error)},
    deviceInfo: {
      getEdition: () => `Checkwright ${packageJson.version} (preview)`,
    },
    clipboard: {setText: text => navigator.clipboard.writeText(text)},
    clock: {getNow: () => new Date()},
    buildConfiguration: {
      serverUrl: PREVIEW_SERVER_URL,
      allowsInsecureHttp: true,
    },
  };
}
