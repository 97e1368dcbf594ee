import {fireEvent, render, screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import App from '../../App';
import {lockSetting} from '../../src/services/lock';
import {simulateAppState} from '../support/appState';
import {createTestLedger} from '../support/ledger';
import {
  fillFields,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';

const LOCK_TITLE = 'Checkwright is locked';
const SIGN_IN_BUTTON = 'Sign in with your face';

async function createLockedInstall(authentication = {}) {
  const {adapters, context} = await createTestLedger();
  await lockSetting.write(context, true);
  Object.assign(adapters.deviceAuthentication, authentication);
  return {adapters, context};
}

const findApp = () => screen.findByLabelText('Settings');
const queryApp = (options = {}) => screen.queryByLabelText('Settings', options);

describe('at launch', () => {
  test('opens after one automatic prompt', async () => {
    const {adapters} = await createLockedInstall();

    await renderApp(adapters);

    expect(adapters.deviceAuthentication.promptCount).toBe(1);
  });

  test('mounts nothing after a cancel, and opens from the button', async () => {
    const {adapters} = await createLockedInstall({result: 'cancelled'});
    render(<App adapters={adapters} />);
    await screen.findByRole('button', {name: SIGN_IN_BUTTON, busy: false});
    expect(queryApp({includeHiddenElements: true})).toBeNull();
    adapters.deviceAuthentication.result = 'authenticated';

    await pressControl(SIGN_IN_BUTTON);

    expect(await findApp()).toBeOnTheScreen();
  });

  test.each([
    [{result: 'lockedOut'}, /Too many attempts/],
    [{result: 'failed'}, /couldn’t confirm that it’s you/],
    [{result: 'cancelled', method: 'passcode'}, /recognition aren’t available/],
    [{result: 'cancelled', method: 'fingerprint'}, /Use your fingerprint/],
  ])('stays locked on %j and says %s', async (authentication, text) => {
    const {adapters} = await createLockedInstall(authentication);

    render(<App adapters={adapters} />);

    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(queryApp()).toBeNull();
  });

  test('stays locked when the device reports an error', async () => {
    const {adapters} = await createLockedInstall({
      getMethod: () => Promise.reject(new Error('E_INTERNAL_ERROR')),
    });

    render(<App adapters={adapters} />);

    expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
    expect(queryApp()).toBeNull();
  });

  test('stays locked until a sign-in when the setting cannot be read', async () => {
    const {adapters} = await createTestLedger();
    jest
      .spyOn(adapters.keyValueStorage, 'getItem')
      .mockRejectedValue(new Error('disk I/O error'));
    render(<App adapters={adapters} />);
    await screen.findByText(SIGN_IN_BUTTON);
    expect(
      screen.getByText(/couldn’t read its lock setting/),
    ).toBeOnTheScreen();
    expect(queryApp()).toBeNull();

    await pressControl(SIGN_IN_BUTTON);

    expect(await findApp()).toBeOnTheScreen();
  });

  test('tells the owner that the lock is off after the passcode was removed', async () => {
    const {adapters, context} = await createLockedInstall({method: 'none'});
    render(<App adapters={adapters} />);
    await screen.findByText('The lock is off');

    await pressControl('Continue');

    expect(await findApp()).toBeOnTheScreen();
    expect(await lockSetting.read(context)).toBe(false);
  });
});

describe('after time in the background', () => {
  /** Signs in, and makes each later prompt cancel. */
  async function launchSignedIn() {
    const changeAppState = simulateAppState();
    const {adapters, context} = await createLockedInstall();
    await renderApp(adapters);
    adapters.deviceAuthentication.result = 'cancelled';
    async function leaveAppFor(durationMs) {
      await changeAppState('background');
      adapters.clock.advanceBy(durationMs);
      await changeAppState('active');
    }
    return {adapters, context, changeAppState, leaveAppFor};
  }

  test('hides the app as soon as it is in the background', async () => {
    const {changeAppState} = await launchSignedIn();

    await changeAppState('background');

    expect(queryApp()).toBeNull();
  });

  test('stays open after 30 seconds', async () => {
    const {leaveAppFor} = await launchSignedIn();

    await leaveAppFor(30_000);

    expect(queryApp()).toBeOnTheScreen();
  });

  test('after a minute hides the app from screen readers and dismisses the keyboard', async () => {
    const {leaveAppFor} = await launchSignedIn();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await leaveAppFor(60_000);

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(queryApp()).toBeNull();
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('stays locked through a second short absence', async () => {
    const {leaveAppFor} = await launchSignedIn();
    await leaveAppFor(60_000);

    await leaveAppFor(1_000);

    expect(queryApp()).toBeNull();
  });

  test('keeps a half-filled form', async () => {
    const {adapters, leaveAppFor} = await launchSignedIn();
    await pressControl('Add account');
    await fillFields({'Account name': 'Savings'});
    await leaveAppFor(60_000);
    await screen.findByRole('button', {name: SIGN_IN_BUTTON, busy: false});
    adapters.deviceAuthentication.result = 'authenticated';

    await pressControl(SIGN_IN_BUTTON);

    expect(await screen.findByDisplayValue('Savings')).toBeOnTheScreen();
  });

  test('never prompts when the lock is off', async () => {
    const changeAppState = simulateAppState();
    const {adapters} = await createTestLedger();
    await renderApp(adapters);

    await changeAppState('background');
    adapters.clock.advanceBy(3_600_000);
    await changeAppState('active');

    expect(queryApp()).toBeOnTheScreen();
    expect(adapters.deviceAuthentication.promptCount).toBe(0);
  });
});

describe('in Settings', () => {
  async function switchLock(value) {
    await openTab('Settings');
    fireEvent(await screen.findByLabelText('App lock'), 'valueChange', value);
  }

  test('turning the lock on leaves the app open', async () => {
    const {adapters} = await createTestLedger();
    await renderApp(adapters);

    await switchLock(true);

    expect(
      await screen.findByRole('switch', {checked: true}),
    ).toBeOnTheScreen();
    expect(adapters.deviceAuthentication.promptCount).toBe(1);
  });

  test('turning the lock off fails without authentication', async () => {
    const {adapters, context} = await createLockedInstall();
    await renderApp(adapters);
    adapters.deviceAuthentication.result = 'failed';

    await switchLock(false);

    expect(await screen.findByText(/couldn’t confirm/)).toBeOnTheScreen();
    expect(await lockSetting.read(context)).toBe(true);
  });

  test('asks for a device passcode first', async () => {
    const {adapters} = await createTestLedger();
    adapters.deviceAuthentication.method = 'none';
    await renderApp(adapters);

    await switchLock(true);

    expect(await screen.findByText(/Set a passcode on this/)).toBeOnTheScreen();
  });
});
