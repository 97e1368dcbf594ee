import {
  isRelockDue,
  lockSetting,
  setLockEnabled,
  signIn,
} from '../../src/services/lock';
import {createTestContext} from '../support/ledger';

async function createLockContext({isEnabled, ...authentication}) {
  const {adapters, context} = await createTestContext();
  await lockSetting.write(context, isEnabled);
  Object.assign(adapters.deviceAuthentication, authentication);
  return {adapters, context};
}

test('is off on a fresh install', async () => {
  const {context} = await createTestContext();

  expect(await lockSetting.read(context)).toBe(false);
});

test.each([
  [0, false],
  [59_999, false],
  [60_000, true],
  [-1, true],
])(
  'after %d ms in the background, a relock is due: %s',
  (duration, expected) => {
    expect(isRelockDue(duration)).toBe(expected);
  },
);

describe.each([true, false])('setting the lock to %s', isEnabled => {
  test('succeeds after one prompt', async () => {
    const {adapters, context} = await createLockContext({
      isEnabled: !isEnabled,
    });

    await setLockEnabled(context, isEnabled);

    expect(await lockSetting.read(context)).toBe(isEnabled);
    expect(adapters.deviceAuthentication.promptCount).toBe(1);
  });

  test('changes nothing after a cancel', async () => {
    const {context} = await createLockContext({
      isEnabled: !isEnabled,
      result: 'cancelled',
    });

    await setLockEnabled(context, isEnabled);

    expect(await lockSetting.read(context)).toBe(!isEnabled);
  });

  test.each(['failed', 'lockedOut'])('is refused after %s', async result => {
    const {context} = await createLockContext({isEnabled: !isEnabled, result});

    await expect(setLockEnabled(context, isEnabled)).rejects.toMatchObject({
      code: `lock.errors.${result}`,
    });
    expect(await lockSetting.read(context)).toBe(!isEnabled);
  });
});

describe('on a device with no passcode', () => {
  test('cannot be turned on', async () => {
    const {context} = await createLockContext({
      isEnabled: false,
      method: 'none',
    });

    await expect(setLockEnabled(context, true)).rejects.toMatchObject({
      code: 'lock.errors.noPasscode',
    });
  });

  test('can be turned off', async () => {
    const {context} = await createLockContext({
      isEnabled: true,
      method: 'none',
    });

    await setLockEnabled(context, false);

    expect(await lockSetting.read(context)).toBe(false);
  });

  test('turns itself off at sign-in', async () => {
    const {context} = await createLockContext({
      isEnabled: true,
      method: 'none',
    });

    expect(await signIn(context)).toBe('passcodeRemoved');
    expect(await lockSetting.read(context)).toBe(false);
  });

  test('lets the owner in even when the disk is full', async () => {
    const {adapters, context} = await createLockContext({
      isEnabled: true,
      method: 'none',
    });
    jest
      .spyOn(adapters.keyValueStorage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));

    expect(await signIn(context)).toBe('passcodeRemoved');
  });
});
