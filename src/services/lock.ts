import {AppError} from '../domain/AppError';
import {i18n} from '../locales/i18n';
import type {
  AuthenticationMethod,
  AuthenticationResult,
} from '../platform/adapters';
import type {ServiceContext} from './context';
import {defineDeviceSetting} from './deviceSettings';

const RELOCK_TIMEOUT_MS = 60_000;

export const lockSetting = defineDeviceSetting('biometricLock', false);

/** `passcodeRemoved` means that the device can no longer authenticate anyone, so the lock has been turned off. */
export type SignInResult = AuthenticationResult | 'passcodeRemoved';

/** A negative duration means that the clock was set back, so the real one is unknown. */
export function isRelockDue(backgroundDurationMs: number): boolean {
  return backgroundDurationMs < 0 || backgroundDurationMs >= RELOCK_TIMEOUT_MS;
}

export function getAuthenticationMethod(
  context: ServiceContext,
): Promise<AuthenticationMethod> {
  return context.adapters.deviceAuthentication.getMethod();
}

function authenticateOwner(
  context: ServiceContext,
  promptName: 'signIn' | 'enable' | 'disable',
): Promise<AuthenticationResult> {
  return context.adapters.deviceAuthentication.authenticate({
    title: i18n.t(`lock.prompts.${promptName}`),
    cancelLabel: i18n.t('lock.prompts.cancel'),
  });
}

export async function signIn(context: ServiceContext): Promise<SignInResult> {
  if ((await getAuthenticationMethod(context)) !== 'none') {
    return authenticateOwner(context, 'signIn');
  }
  // A full disk must not shut the owner out; the next sign-in repeats the write.
  await lockSetting
    .write(context, false)
    .catch(context.adapters.crashReporter.reportError);
  return 'passcodeRemoved';
}

/** Authenticates first, in both directions. A cancel changes nothing. */
export async function setLockEnabled(
  context: ServiceContext,
  isEnabled: boolean,
): Promise<void> {
  if ((await getAuthenticationMethod(context)) === 'none') {
    if (isEnabled) {
      throw new AppError(
        'lock.errors.noPasscode',
        'The device has no passcode',
      );
    }
    return lockSetting.write(context, false);
  }
  const result = await authenticateOwner(
    context,
    isEnabled ? 'enable' : 'disable',
  );
  if (result === 'authenticated') {
    await lockSetting.write(context, isEnabled);
  } else if (result !== 'cancelled') {
    throw new AppError(
      `lock.errors.${result}`,
      `The authentication result is ${result}`,
    );
  }
}
