import type {Page} from '@playwright/test';
import dayjs from 'dayjs';
import {chooseImportFile, openImportScreen} from '../importAutomation';
import {clickButton} from '../previewAutomation';
import {defineScreens} from './defineScreens';

const HEADER = 'Posting Date,Description,Amount,Check Number,Status,Balance';

function formatRow(daysAgo: number, cells: string): string {
  return `${dayjs().subtract(daysAgo, 'day').format('MM/DD/YYYY')},${cells}`;
}

// The sample's Household account holds these payroll deposit and rent check, the latter for $1,450.00.
const STATEMENT = [
  HEADER,
  formatRow(0, 'HARDWARE DEPOT 0412,-63.18,,Pending,'),
  formatRow(1, 'STREAMING SERVICE,-15.99,,Posted,'),
  formatRow(2, 'PAYROLL DIRECT DEP,1684.25,,Posted,'),
  formatRow(2, 'INTEREST PAYMENT,0.42,,Posted,'),
  formatRow(4, 'GARDEN CENTER,-38.60,,Posted,'),
  formatRow(5, 'TRANSIT FARE,-2.75,,Posted,'),
  formatRow(6, 'BOOK SHOP,n/a,,Posted,'),
  formatRow(20, 'CHECK 222,-4450.00,222,Posted,'),
].join('\n');

const EXTREME_FILE = [
  'Date,Description,Amount (CAD),Account',
  `01/02/2027,${'The Amalgamated International Federation of Very Long Payee Names '.repeat(2)},-999999999.99,00125550001`,
  '01/03/2027,Transfer,250.00,00125550001',
  '01/04/2027,Transfer,-250.00,Vacation savings',
].join('\n');

async function showGroup(page: Page, name: RegExp): Promise<void> {
  await clickButton(page, name);
  await page
    .getByRole('button', {name})
    .evaluate(element => element.scrollIntoView({block: 'start'}));
}

defineScreens(
  'import',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openImportScreen(page, 'Household');
    await captureScreen('import-start');

    await chooseImportFile(page, 'Checking activity.csv', STATEMENT);
    await page.getByText('Balance now').waitFor();
    await captureScreen('import-review');
    await showGroup(page, /^New/);
    await captureScreen('import-new');
    await showGroup(page, /^Left out/);
    await captureScreen('import-leftOut');
    await showGroup(page, /^Matched/);
    await captureScreen('import-matched');
    await clickButton(page, /PAYROLL/);
    await captureScreen('import-matchChoice');
    await clickButton(page, /the same entry/);

    await clickButton(page, 'Change columns');
    await captureScreen('import-columns');
    await clickButton(page, 'Cancel');

    await clickButton(page, /^Import \d/);
    await page.getByText('Import complete').waitFor();
    await captureScreen('import-finished');
    await clickButton(page, 'Done');
    await clickButton(page, 'More');
    await clickButton(page, 'Import a bank file');
    await captureScreen('import-lastImport');
    await chooseImportFile(page, 'Checking activity.csv', STATEMENT);
    await page.getByText('Balance now').waitFor();
    await captureScreen('import-upToDate');
  },
);

defineScreens(
  'import of unusual files',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openImportScreen(page, 'Household');
    await chooseImportFile(page, 'statement.pdf', '%PDF-1.7');
    await captureScreen('import-refused');
    await chooseImportFile(page, 'empty.csv', HEADER);
    await captureScreen('import-noRows');
    await chooseImportFile(
      page,
      'dates.csv',
      `${HEADER}\n46392,Corner Market,-48.07`,
    );
    await captureScreen('import-unreadable');

    await chooseImportFile(page, 'all accounts.csv', EXTREME_FILE);
    await captureScreen('import-accountChoice');
    await clickButton(page, /0001/);
    await showGroup(page, /^New/);
    await captureScreen('import-extremes');
    await clickButton(page, 'Cancel');

    await chooseImportFile(
      page,
      'history.csv',
      HEADER + `\n${formatRow(400, 'TRANSIT FARE,-2.75')}`.repeat(100_000),
    );
    await clickButton(page, /^Import 100,000/);
    await captureScreen('import-progress');
  },
);
