import {clickButton, openTab} from '../previewAutomation';
import {defineScreens} from './defineScreens';

defineScreens('settings', {}, async (page, captureScreen) => {
  await openTab(page, 'Settings');
  await captureScreen('settings');
  await clickButton(page, /^Theme/);
  await captureScreen('settings-theme');
});
