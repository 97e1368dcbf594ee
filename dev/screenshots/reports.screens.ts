import type {Page} from '@playwright/test';
import {clickButton, openTab} from '../previewAutomation';
import {defineScreens} from './defineScreens';

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page
    .getByRole('heading', {name, exact: true})
    .evaluate(heading => heading.parentElement?.scrollIntoView());
}

defineScreens('reports, fresh install', {}, async (page, captureScreen) => {
  await openTab(page, 'Reports');
  await captureScreen('reports-empty');
  await clickButton(page, 'Export CSV');
  await captureScreen('export-empty');
});

defineScreens(
  'reports, sample data',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openTab(page, 'Reports');
    await captureScreen('reports');
    await scrollToHeading(page, 'Income and expenses');
    await captureScreen('reports-bars');
    await clickButton(page, 'Last 12 months');
    await clickButton(page, 'Custom dates');
    await captureScreen('reports-custom-dates');
    await clickButton(page, /^Groceries/);
    await captureScreen('reports-transactions');
  },
);

defineScreens(
  'reports, ten years',
  {scenarios: ['tenYears']},
  async (page, captureScreen) => {
    await openTab(page, 'Reports');
    await clickButton(page, 'Last 12 months');
    await clickButton(page, 'All time');
    await scrollToHeading(page, 'Income and expenses');
    await captureScreen('reports-ten-years');
    await scrollToHeading(page, 'Totals');
    await captureScreen('reports-totals');
    await clickButton(page, 'Export CSV');
    await captureScreen('export');
  },
);

defineScreens(
  'reports, extreme data',
  {scenarios: ['extremes']},
  async (page, captureScreen) => {
    await openTab(page, 'Reports');
    await captureScreen('reports-extremes');
    await scrollToHeading(page, 'Income and expenses');
    await captureScreen('reports-extremes-bars');
  },
);
