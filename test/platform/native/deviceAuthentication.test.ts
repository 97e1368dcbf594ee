import {isPinOrFingerprintSet} from 'react-native-device-info';
import {createDeviceAuthentication} from '../../../src/platform/native/deviceAuthentication';
import {createFakeKeyValueStorage} from '../../fakes/fakeStorage';
import {fakeKeychain, keychainEntries} from './fakeKeychain';
import {createNativeError} from './nativeError';

jest.mock('react-native', () => require('./fakeKeychain').fakeKeychainHost);
jest.mock('react-native-device-info', () => ({
  isPinOrFingerprintSet: jest.fn(),
}));

const PROMPT = {title: 'Open Checkwright', cancelLabel: 'Cancel'};

const createAdapter = () =>
  createDeviceAuthentication(createFakeKeyValueStorage());
const spyOnRead = () =>
  jest.spyOn(fakeKeychain, 'getGenericPasswordForOptions');
const spyOnWrite = () =>
  jest.spyOn(fakeKeychain, 'setGenericPasswordForOptions');

async function createUsedAdapter() {
  const adapter = createAdapter();
  await adapter.authenticate(PROMPT);
  return adapter;
}

describe('getMethod', () => {
  test.each([
    ['FaceID', 'face'],
    ['Face', 'face'],
    ['TouchID', 'fingerprint'],
    ['Fingerprint', 'fingerprint'],
    [null, 'passcode'],
  ])('maps the biometry type %s to %s', async (biometryType, expected) => {
    jest
      .spyOn(fakeKeychain, 'getSupportedBiometryType')
      .mockResolvedValue(biometryType);

    expect(await createAdapter().getMethod()).toBe(expected);
  });

  test.each([
    [false, 'none'],
    [true, 'face'],
  ])(
    'with no passcode reported by the keychain and %s by the device, returns %s',
    async (isPinSet, expected) => {
      jest
        .spyOn(fakeKeychain, 'isPasscodeAuthAvailable')
        .mockResolvedValue(false);
      isPinOrFingerprintSet.mockResolvedValue(isPinSet);

      expect(await createAdapter().getMethod()).toBe(expected);
    },
  );

  test('rejects on an error instead of reporting no passcode', async () => {
    jest
      .spyOn(fakeKeychain, 'isPasscodeAuthAvailable')
      .mockRejectedValue(createNativeError('E_INTERNAL_ERROR'));

    await expect(createAdapter().getMethod()).rejects.toThrow('E_INTERNAL');
  });
});

describe('authenticate', () => {
  test('protects the sentinel with biometrics or the passcode', async () => {
    const write = spyOnWrite();

    expect(await createAdapter().authenticate(PROMPT)).toBe('authenticated');
    expect(write.mock.calls[0][0]).toMatchObject({
      accessControl: 'BiometryAnyOrDevicePasscode',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      storage: 'KeystoreAESGCM',
    });
  });

  test('prompts once, with the passcode fallback, on later calls', async () => {
    const adapter = await createUsedAdapter();
    const read = spyOnRead();

    await adapter.authenticate(PROMPT);

    expect(read.mock.calls).toEqual([
      [
        expect.objectContaining({
          accessControl: 'BiometryAnyOrDevicePasscode',
          authenticationPrompt: {title: 'Open Checkwright', cancel: 'Cancel'},
        }),
      ],
    ]);
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_BIOMETRIC_TIMEOUT', 'cancelled'],
    ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
    ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
    ['E_AUTH_ERROR', 'failed'],
    ['E_AUTH_INTERACTION_NOT_ALLOWED', 'failed'],
    ['E_AUTH_INVALIDATED', 'failed'],
    ['E_INTERNAL_ERROR', 'failed'],
  ])('maps a persistent %s to %s', async (code, expected) => {
    const adapter = await createUsedAdapter();
    spyOnRead().mockRejectedValue(createNativeError(code));

    expect(await adapter.authenticate(PROMPT)).toBe(expected);
  });

  test('reports a cancel of the prompt that Android shows for a write', async () => {
    spyOnWrite().mockRejectedValue(createNativeError('E_AUTH_CANCELED'));

    expect(await createAdapter().authenticate(PROMPT)).toBe('cancelled');
  });

  test('never authenticates on a missing entry', async () => {
    const adapter = await createUsedAdapter();
    spyOnRead().mockResolvedValue(false);

    expect(await adapter.authenticate(PROMPT)).toBe('failed');
  });

  test('authenticates on a new entry after iOS deleted the old one', async () => {
    const adapter = await createUsedAdapter();
    keychainEntries.clear();

    expect(await adapter.authenticate(PROMPT)).toBe('authenticated');
  });

  test('authenticates under a new service name after Android invalidated the key', async () => {
    const adapter = await createUsedAdapter();
    const read = spyOnRead().mockRejectedValueOnce(
      createNativeError('E_AUTH_INVALIDATED'),
    );

    expect(await adapter.authenticate(PROMPT)).toBe('authenticated');
    const [[invalidated], [replacement]] = read.mock.calls;
    expect(replacement.service).not.toBe(invalidated.service);
  });
});
