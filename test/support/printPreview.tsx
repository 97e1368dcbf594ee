import {screen} from '@testing-library/react-native';
import {createLedgerWithChecks} from './printing';
import {pressControl, renderApp} from './renderApp';

/** Opens Print Preview from the register, for the entry to City Water. */
export async function openPreviewFromRegister(buttonName = 'Print') {
  await pressControl(/^City Water/);
  await pressControl(buttonName);
}

/** Launches the app with the ledger of `createLedgerWithChecks`, and opens the account's register. */
export async function launchInRegister(
  ledger: Awaited<ReturnType<typeof createLedgerWithChecks>>,
) {
  ledger.adapters.billing.state.isOwned = ledger.isUnlocked;
  await renderApp(ledger.adapters);
  await pressControl(/^Checking/);
}

export async function launchInPreview(
  options?: Parameters<typeof createLedgerWithChecks>[0],
) {
  const ledger = await createLedgerWithChecks(options);
  await launchInRegister(ledger);
  await openPreviewFromRegister();
  return ledger;
}

/** Returns the text of the check in the preview, as a screen reader reads it. */
export async function readPreviewText(): Promise<string> {
  await screen.findByText(/^Load \d/);
  return screen.getAllByRole('img', {name: /City Water/})[0].props[
    'aria-label'
  ];
}

export async function pressPrint() {
  await screen.findByText(/^Load \d/);
  await pressControl('Print');
}

export async function printAndReturn() {
  await pressPrint();
  await screen.findByText('Printed');
}
