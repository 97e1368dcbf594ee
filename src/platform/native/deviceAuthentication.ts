import {isPinOrFingerprintSet} from 'react-native-device-info';
import * as Keychain from 'react-native-keychain';
import uuid from 'react-native-uuid';
import type {
  AuthenticationMethod,
  AuthenticationResult,
  DeviceAuthentication,
  KeyValueStorage,
} from '../adapters';
import {getErrorCode} from './getErrorCode';

// The keychain library has no call that only authenticates, so the app reads a sentinel entry that requires it.

const {ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE} =
  Keychain;

const SENTINEL_SERVICE_KEY = 'lockSentinelService';
const SENTINEL_VALUE = 'authenticated';

const METHODS_BY_BIOMETRY_TYPE: Record<
  Keychain.BIOMETRY_TYPE,
  AuthenticationMethod
> = {
  [BIOMETRY_TYPE.FACE_ID]: 'face',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'face',
  [BIOMETRY_TYPE.OPTIC_ID]: 'face',
  [BIOMETRY_TYPE.TOUCH_ID]: 'fingerprint',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
};

const RESULTS_BY_ERROR_CODE: Record<string, AuthenticationResult> = {
  [ERROR_CODE.AUTH_CANCELED]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_TIMEOUT]: 'cancelled',
  [ERROR_CODE.BIOMETRIC_LOCKOUT]: 'lockedOut',
  [ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT]: 'lockedOut',
};

const UNUSABLE_ENTRY_ERROR_CODES: string[] = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
  ERROR_CODE.INTERNAL_ERROR,
];

async function getMethod(): Promise<AuthenticationMethod> {
  // `none` turns the lock off, and each call also returns false on a system error, so both must agree.
  const hasPasscode =
    (await Keychain.isPasscodeAuthAvailable()) ||
    (await isPinOrFingerprintSet());
  if (!hasPasscode) {
    return 'none';
  }
  const biometryType = await Keychain.getSupportedBiometryType();
  return biometryType ? METHODS_BY_BIOMETRY_TYPE[biometryType] : 'passcode';
}

/** Prompts the user. Returns false if the entry is missing or its key is unusable, as after a passcode change. */
async function readSentinel(options: Keychain.GetOptions): Promise<boolean> {
  try {
    const entry = await Keychain.getGenericPassword(options);
    return entry !== false && entry.password === SENTINEL_VALUE;
  } catch (error) {
    if (UNUSABLE_ENTRY_ERROR_CODES.includes(getErrorCode(error))) {
      return false;
    }
    throw error;
  }
}

export function createDeviceAuthentication(
  keyValueStorage: KeyValueStorage,
): DeviceAuthentication {
  /** Uses a new service name, because Android reuses the invalidated key of an old one. */
  async function createSentinel(options: Keychain.SetOptions): Promise<string> {
    const service = `app.checkwright.lock.${uuid.v4()}`;
    await Keychain.setGenericPassword('lock', SENTINEL_VALUE, {
      ...options,
      service,
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      // Without an explicit cipher, Android may store the entry with no protection.
      storage: STORAGE_TYPE.AES_GCM,
    });
    await keyValueStorage.setItem(SENTINEL_SERVICE_KEY, service);
    return service;
  }

  async function verifyOwner(options: Keychain.GetOptions): Promise<boolean> {
    const service = await keyValueStorage.getItem(SENTINEL_SERVICE_KEY);
    if (service !== null && (await readSentinel({...options, service}))) {
      return true;
    }
    return readSentinel({...options, service: await createSentinel(options)});
  }

  return {
    getMethod,
    async authenticate({title, cancelLabel}) {
      try {
        const isOwner = await verifyOwner({
          accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
          authenticationPrompt: {title, cancel: cancelLabel},
        });
        return isOwner ? 'authenticated' : 'failed';
      } catch (error) {
        return RESULTS_BY_ERROR_CODE[getErrorCode(error)] ?? 'failed';
      }
    },
  };
}
