import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getAccountImages} from '../../src/services/accountImages';
import {listAccountSummaries} from '../../src/services/accounts';
import {createTestLedger} from '../support/ledger';
import {createPngImage} from '../support/pngImages';
import {pressControl, pressInDialog, renderApp} from '../support/renderApp';

async function openAccountEdit(account = {}) {
  const ledger = await createTestLedger(account);
  await renderApp(ledger.adapters);
  await pressControl(/^Checking/);
  await pressControl('More');
  await pressInDialog('Edit account');
  return ledger;
}

async function saveAndReadImages({context}) {
  await pressControl('Save');
  await screen.findByRole('button', {name: 'More'});
  const [{account}] = await listAccountSummaries(context);
  return getAccountImages(context, account);
}

test('a picked logo is saved with the account', async () => {
  const ledger = await openAccountEdit();
  ledger.adapters.imagePicker.result = createPngImage({
    width: 120,
    height: 80,
  }).pngBase64;

  await pressControl(/^Your logo/);
  await screen.findByText('Change or remove');

  expect((await saveAndReadImages(ledger)).logo).toMatchObject({
    width: 120,
    height: 80,
  });
});

test('a file that is not a picture gets a message', async () => {
  const {adapters} = await openAccountEdit();
  adapters.imagePicker.result = 'AAAA';

  await pressControl(/^Bank logo/);

  expect(
    await screen.findByText(/This picture couldn’t be opened/),
  ).toBeOnTheScreen();
});

test('a drawn signature is saved with the account', async () => {
  const ledger = await openAccountEdit();
  await pressControl(/^Signature/);
  await pressInDialog('Sign with your finger');
  await screen.findByText('Sign here');

  act(() =>
    fireGestureHandler(getByGestureTestId('signaturePad'), [
      {state: State.BEGAN, x: 10, y: 10},
      {state: State.ACTIVE, x: 10, y: 10},
      {x: 110, y: 60},
      {state: State.END, x: 110, y: 60},
    ]),
  );
  await pressInDialog('Use signature');
  await screen.findByText('Change or remove');

  expect((await saveAndReadImages(ledger)).signature).toMatchObject({
    width: 350,
    height: 180,
  });
});

test('an empty pad asks for a signature', async () => {
  await openAccountEdit();
  await pressControl(/^Signature/);
  await pressInDialog('Sign with your finger');

  await pressInDialog('Use signature');

  expect(await screen.findByText('Sign on the line first.')).toBeOnTheScreen();
});

test('a removed signature is gone after the save', async () => {
  const ledger = await openAccountEdit({images: {signature: createPngImage()}});

  await pressControl(/^Signature/);
  await pressInDialog('Remove');
  await screen.findByText('Draw it or photograph it');

  expect((await saveAndReadImages(ledger)).signature).toBeNull();
});
