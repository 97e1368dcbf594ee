import {clickButton, openTab, setStandIns} from '../previewAutomation';
import {defineScreens} from './defineScreens';

defineScreens(
  'unlock',
  {standIns: {purchase: 'unavailable'}},
  async (page, captureScreen) => {
    await openTab(page, 'Settings');
    await clickButton(page, /^Unlock/);
    await captureScreen('unlock-unavailable');

    await setStandIns(page, {purchase: 'purchased'});
    await clickButton(page, 'Try again');
    await captureScreen('unlock-offer');

    await clickButton(page, 'Restore purchase');
    await captureScreen('unlock-notOwned');

    const outcomes = ['pending', 'cancelled', 'failed', 'purchased'] as const;
    for (const purchase of outcomes) {
      await setStandIns(page, {purchase});
      await clickButton(page, /^Unlock for/);
      await captureScreen(`unlock-${purchase}`);
    }
  },
);
