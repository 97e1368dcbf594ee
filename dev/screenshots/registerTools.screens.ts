import {clickButton, fillFields, openAccount} from '../previewAutomation';
import {defineScreens} from './defineScreens';

defineScreens(
  'calendar',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openAccount(page, 'Household');
    await clickButton(page, 'Calendar view');
    await captureScreen('calendar');
    await page.getByTestId(/rightArrow/).click();
    await captureScreen('calendar-empty');
  },
);

defineScreens(
  'no favorites',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openAccount(page, 'Household');
    await clickButton(page, 'Favorites');
    await captureScreen('favorites-empty');
  },
);

defineScreens(
  'favorites',
  {scenarios: ['sample', 'favorites']},
  async (page, captureScreen) => {
    await openAccount(page, 'Household');
    await clickButton(page, 'Favorites');
    await captureScreen('favorites');
    await clickButton(page, 'Edit City Water');
    await captureScreen('favorite-edit');
  },
);

defineScreens(
  'reconcile',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openAccount(page, 'Household');
    await clickButton(page, 'More');
    await clickButton(page, 'Reconcile');
    await captureScreen('reconcile-statement');
    await fillFields(page, {'Ending balance': '9,500.00'});
    await clickButton(page, 'Continue');
    await captureScreen('reconcile-difference');
    const clearedLine = await page
      .getByText('Cleared balance')
      .locator('..')
      .innerText();
    await clickButton(page, 'Edit statement');
    await fillFields(page, {
      'Ending balance': clearedLine.slice(clearedLine.indexOf('$')),
    });
    await clickButton(page, 'Continue');
    await captureScreen('reconcile-balanced');
  },
);
