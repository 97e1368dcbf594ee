import {clickButton, openTab} from '../previewAutomation';
import {defineScreens} from './defineScreens';

defineScreens(
  'categories',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openTab(page, 'Settings');
    await clickButton(page, 'Categories');
    await captureScreen('categories');
    await clickButton(page, 'Groceries');
    await captureScreen('category-edit');
    await clickButton(page, 'Delete category');
    await captureScreen('category-reassign');
    await clickButton(page, 'Dining');
    await captureScreen('category-delete');
  },
);
