/** Passwords by service name. */
export const keychainEntries = new Map<string, string>();

/** The native module under react-native-keychain, whose JavaScript runs unchanged. */
export const fakeKeychain = {
  async setGenericPasswordForOptions({service}, _username, password) {
    keychainEntries.set(service, password);
    return {service, storage: 'keychain'};
  },
  getGenericPasswordForOptions: async ({service}) =>
    keychainEntries.has(service) && {password: keychainEntries.get(service)},
  async resetGenericPasswordForOptions({service}) {
    keychainEntries.delete(service);
    return true;
  },
  isPasscodeAuthAvailable: async () => true,
  getSupportedBiometryType: async () => 'FaceID',
};

/** Stands in for the react-native module. */
export const fakeKeychainHost = {
  Platform: {OS: 'ios'},
  TurboModuleRegistry: {getEnforcing: () => fakeKeychain},
};

afterEach(() => {
  keychainEntries.clear();
  jest.restoreAllMocks();
});
