import {fireEvent, screen} from '@testing-library/react-native';
import {
  listDepositSlips,
  saveDepositSlip,
} from '../../src/services/depositSlips';
import {buildDepositSlip} from '../support/depositSlips';
import {createTestLedger, getBalance} from '../support/ledger';
import {readLastJob} from '../support/printing';
import {listTexts} from '../support/readPdf';
import {
  fillFields,
  openTab,
  pressControl,
  pressInDialog,
  renderApp,
} from '../support/renderApp';

/** Opens the list, after saving `slip` if it is given. */
async function openDepositSlips(slip?) {
  const ledger = await createTestLedger();
  if (slip) {
    await saveDepositSlip(
      ledger.context,
      buildDepositSlip({accountId: ledger.accountId, ...slip}),
    );
  }
  await renderApp(ledger.adapters);
  await openTab('Print');
  await pressControl(/^Deposit slips/);
  return ledger;
}

async function openNewSlip() {
  const ledger = await openDepositSlips();
  await pressControl('New deposit slip');
  return ledger;
}

async function enterChecks(amounts: string[]) {
  for (const [index, amount] of amounts.entries()) {
    await fillFields({[`Check ${index + 1} amount`]: amount});
    await pressControl('Add a check');
  }
}

test('print case 7: typed checks of 10.10, 9.20 and 0.70 are recorded as 20.00', async () => {
  const {context, accountId} = await openNewSlip();
  await enterChecks(['10.10', '9.20', '0.70']);
  await screen.findByText('$20.00');

  await pressControl('Save');

  await screen.findByText('3 checks');
  expect(await getBalance(context, accountId)).toBe(2_000);
});

test('removing a check keeps the amounts of the others', async () => {
  await openNewSlip();
  await enterChecks(['1', '20', '300']);

  await pressControl('Remove check 2');

  expect(await screen.findByText('$301.00')).toBeOnTheScreen();
});

test('a check with a name and no amount blocks the save', async () => {
  const {context} = await openNewSlip();
  await pressControl('Add a check');
  await fillFields({Cash: '5', 'Check 2': 'Bake sale'});

  await pressControl('Save');

  expect(
    await screen.findByText('Enter an amount above zero'),
  ).toBeOnTheScreen();
  expect(await listDepositSlips(context)).toEqual([]);
});

test('a slip saved with recording off is marked as not in the register', async () => {
  await openNewSlip();
  await fillFields({Cash: '40'});
  fireEvent(
    screen.getByLabelText('Record in the register'),
    'valueChange',
    false,
  );

  await pressControl('Save');

  expect(await screen.findByText('Not in register')).toBeOnTheScreen();
});

test('Save and print sends the slip to the printer', async () => {
  const {adapters} = await openNewSlip();
  await fillFields({Cash: '1,205.40'});

  await pressControl('Save and print');
  await screen.findByText('Load 1 sheet');
  await pressControl('Print');

  await screen.findByText('Sent to the printer');
  expect(listTexts(readLastJob(adapters)[0])).toContain('1,205.40');
});

test('the preview records a slip that is not in the register', async () => {
  const {context, accountId} = await openDepositSlips({cash: 4_000});
  await pressControl(/^Print the slip/);

  await pressControl('Record in the register');

  await screen.findByText('Added to your register');
  expect(await getBalance(context, accountId)).toBe(4_000);
});

test('editing a recorded slip changes its deposit', async () => {
  const {context, accountId} = await openDepositSlips({
    cash: 4_000,
    shouldRecord: true,
  });
  await pressControl(/^\$40\.00/);

  await fillFields({Cash: '45'});
  await pressControl('Save');

  await screen.findByText('Deposit slip saved');
  expect(await getBalance(context, accountId)).toBe(4_500);
});

test('a slip is deleted after a confirmation', async () => {
  await openDepositSlips({cash: 4_000});
  await pressControl(/^\$40\.00/);

  await pressControl('Delete deposit slip');
  await pressInDialog('Delete');

  expect(await screen.findByText('No deposit slips yet')).toBeOnTheScreen();
});
