import {saveAccount} from '../../../src/services/accounts';
import {
  previewChecks,
  printChecks,
} from '../../../src/services/printing/printChecks';
import {voidAndRewriteChecks} from '../../../src/services/printing/rewriteChecks';
import {
  deleteTransaction,
  getTransaction,
  saveTransaction,
} from '../../../src/services/transactions';
import {buildCheck} from '../../support/builders';
import {getBalance} from '../../support/ledger';
import {
  createLedgerWithChecks,
  DECLINING_USER,
  previewAndPrint,
} from '../../support/printing';

function runWhileDialogIsOpen({printer}, task) {
  printer.printPdf = () => task().then(() => 'submitted');
}

describe('a change after the preview', () => {
  test.each([
    [
      'the amount',
      ({context, accountId, transactionIds}) =>
        saveTransaction(
          context,
          buildCheck({
            accountId,
            id: transactionIds[0],
            checkNo: 1043,
            amount: 9_900,
          }),
        ),
    ],
    [
      'the account number',
      ({context, account}) =>
        saveAccount(context, {...account, accountNo: '5555'}),
    ],
    [
      'the print state',
      ({context, transactionIds}) => previewAndPrint(context, {transactionIds}),
    ],
  ])('to %s is refused', async (_, makeChange) => {
    const ledger = await createLedgerWithChecks();
    const preview = await previewChecks(ledger.context, {
      transactionIds: ledger.transactionIds,
    });
    await makeChange(ledger);

    await expect(
      printChecks(ledger.context, preview, DECLINING_USER),
    ).rejects.toMatchObject({code: 'printing.errors.changedSincePreview'});
  });

  test('to another check is allowed', async () => {
    const {context, accountId, transactionIds} = await createLedgerWithChecks();
    const preview = await previewChecks(context, {transactionIds});
    await saveTransaction(context, buildCheck({accountId}));

    expect(await printChecks(context, preview, DECLINING_USER)).toBe(
      'submitted',
    );
  });
});

describe('while the print dialog is open', () => {
  test('an edit gives way to what is on the paper', async () => {
    const {adapters, context, accountId, transactionIds} =
      await createLedgerWithChecks();
    runWhileDialogIsOpen(adapters, () =>
      saveTransaction(
        context,
        buildCheck({
          accountId,
          id: transactionIds[0],
          payee: 'Other',
          amount: 1,
          checkNo: 5,
        }),
      ),
    );

    await previewAndPrint(context, {transactionIds});

    expect(await getTransaction(context, transactionIds[0])).toMatchObject({
      payee: 'City Water',
      amount: 2_500,
      checkNo: 1043,
      state: 'printed',
    });
  });

  test('a deletion gives way to the paper', async () => {
    const {adapters, context, accountId, transactionIds} =
      await createLedgerWithChecks();
    runWhileDialogIsOpen(adapters, () =>
      deleteTransaction(context, transactionIds[0]),
    );

    await previewAndPrint(context, {transactionIds});

    expect(await getBalance(context, accountId)).toBe(97_500);
  });

  test('a rewrite of the check being reprinted is debited once', async () => {
    const {adapters, context, accountId, transactionIds} =
      await createLedgerWithChecks();
    await previewAndPrint(context, {transactionIds});
    runWhileDialogIsOpen(adapters, () =>
      voidAndRewriteChecks(context, transactionIds),
    );

    await previewAndPrint(context, {transactionIds});

    expect(await getBalance(context, accountId)).toBe(97_500);
  });
});
