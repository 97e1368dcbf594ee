import {clickButton, openTab, setStandIns} from '../previewAutomation';
import {defineScreens} from './defineScreens';

defineScreens(
  'lock screen',
  {scenarios: ['appLock'], standIns: {authentication: 'cancelled'}},
  async (page, captureScreen) => {
    await captureScreen('lock-face');

    for (const authentication of ['failed', 'lockedOut'] as const) {
      await setStandIns(page, {authentication});
      await clickButton(page, /^Sign in/);
      await captureScreen(`lock-${authentication}`);
    }

    async function captureRelaunch(name: string) {
      await page.reload();
      await page.getByRole('heading').waitFor();
      await captureScreen(name);
    }

    for (const method of ['fingerprint', 'passcode', 'none'] as const) {
      await setStandIns(page, {
        authentication: 'cancelled',
        authenticationMethod: method,
      });
      await captureRelaunch(`lock-${method}`);
    }

    await setStandIns(page, {authenticationMethod: 'face'});
    await page.evaluate(() =>
      localStorage.setItem('settings.biometricLock', 'not JSON'),
    );
    await captureRelaunch('lock-unreadable-setting');
  },
);

defineScreens('lock setting', {}, async (page, captureScreen) => {
  await openTab(page, 'Settings');
  const lockSwitch = page.getByRole('switch', {name: 'App lock'});
  await lockSwitch.click();
  await captureScreen('lock-setting-on');
  await lockSwitch.click();
  await setStandIns(page, {authenticationMethod: 'none'});
  await lockSwitch.click();
  await captureScreen('lock-setting-no-passcode');
});
