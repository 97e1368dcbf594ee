import type {Page} from '@playwright/test';
import {
  clickButton,
  fillFields,
  openAccount,
  setStandIns,
} from '../previewAutomation';
import {defineScreens} from './defineScreens';

function scrollToText(page: Page, text: string): Promise<void> {
  return page
    .getByText(text, {exact: true})
    .last()
    .evaluate(element => element.scrollIntoView({block: 'center'}));
}

defineScreens('first account', {}, async (page, captureScreen) => {
  await captureScreen('accounts-empty');
  await clickButton(page, 'Add account');
  await captureScreen('account-new');
  await page.getByRole('radio', {name: 'Business'}).click();
  await fillFields(page, {
    'Account name': 'Studio',
    'Name on checks': 'Example Studio LLC',
    'Bank name': 'Example Bank',
    'Routing number': '123456789',
  });
  await clickButton(page, 'Save');
  await captureScreen('account-errors');
  await fillFields(page, {
    'Routing number': '123456780',
    'Account number': '0012345678',
  });
  await clickButton(page, 'Save');
  await openAccount(page, 'Studio');
  await captureScreen('register-empty');
});

defineScreens(
  'register',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await captureScreen('accounts');
    await openAccount(page, 'Household');
    await captureScreen('register');
    await fillFields(page, {Search: 'market'});
    await captureScreen('register-search');
    await fillFields(page, {Search: 'no such payee'});
    await captureScreen('register-no-match');
    await fillFields(page, {Search: 'maple'});
    await page
      .getByRole('button', {name: /^Maple Court/})
      .first()
      .click();
    await captureScreen('transaction-printed');
    await clickButton(page, 'Void');
    await captureScreen('transaction-void-question');
  },
);

defineScreens(
  'account edit',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await openAccount(page, 'Household');
    await clickButton(page, 'More');
    await captureScreen('register-menu');
    await clickButton(page, 'Edit account');
    await captureScreen('account-edit');
    await scrollToText(page, 'Checks per page');
    await captureScreen('account-edit-paper');
    await scrollToText(page, 'Optional bank details');
    await captureScreen('account-edit-images');
  },
);

defineScreens(
  'transaction edit',
  {scenarios: ['sample'], standIns: {contacts: 'denied'}},
  async (page, captureScreen) => {
    await openAccount(page, 'Studio');
    await clickButton(page, 'Add entry');
    await captureScreen('transaction-new');
    await fillFields(page, {Amount: '1205.4', 'Pay to': 'p'});
    await clickButton(page, 'Choose from contacts');
    await captureScreen('transaction-suggestions');
    await setStandIns(page, {contacts: 'cancelled'});
    await clickButton(page, 'Choose from contacts');
    await clickButton(page, 'Northside Paper Supply');
    await captureScreen('transaction-check');
    await clickButton(page, /^Date/);
    await captureScreen('transaction-date');
    await clickButton(page, 'Today');
    await clickButton(page, 'Split across categories');
    await clickButton(page, /^Category 2/);
    await captureScreen('transaction-category');
    await clickButton(page, 'Utilities');
    await fillFields(page, {
      'Amount 1': '900',
      'Amount 2': '200',
      'Check number': '1001',
    });
    await clickButton(page, 'Save');
    await captureScreen('transaction-splits');
    await fillFields(page, {'Amount 2': '305.40'});
    await setStandIns(page, {database: 'diskFull'});
    await clickButton(page, 'Save');
    await captureScreen('transaction-disk-full');
  },
);

defineScreens(
  'extreme values',
  {scenarios: ['extremes']},
  async (page, captureScreen) => {
    await captureScreen('accounts-extremes');
    await openAccount(page, 'Operating account');
    await captureScreen('register-extremes');
    await clickButton(page, /^Greater Metropolitan/);
    await captureScreen('transaction-extremes');
  },
);

defineScreens(
  'unreadable database',
  {scenarios: ['sample']},
  async (page, captureScreen) => {
    await setStandIns(page, {database: 'unreadable'});
    await openAccount(page, 'Studio');
    await captureScreen('register-error');
  },
);
