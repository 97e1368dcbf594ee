import type {PngImage} from '../../../src/printing/page';
import {saveAccount, type AccountInput} from '../../../src/services/accounts';
import type {ServiceContext} from '../../../src/services/context';
import {
  saveTransaction,
  type TransactionInput,
} from '../../../src/services/transactions';
import {
  buildAccount,
  buildCheck,
  getDefaultCategoryId,
} from '../../../test/support/builders';

const CHECK: Partial<TransactionInput> = {
  payee: 'Northside Paper Supply',
  payeeAddress: ['250 Sample Avenue', 'Springfield, IL 62702'],
  amount: 120_540,
  memo: 'Invoice 20871, office supplies',
  splits: [{categoryId: getDefaultCategoryId('Supplies'), amount: 120_540}],
};

/** Three quarters of a blue ring, on a transparent ground. */
function drawLogo(): PngImage {
  const size = {width: 240, height: 240};
  const canvas = Object.assign(document.createElement('canvas'), size);
  const drawing = canvas.getContext('2d')!;
  drawing.strokeStyle = '#1565c0';
  drawing.lineWidth = 50;
  drawing.arc(120, 120, 90, 0, 1.5 * Math.PI);
  drawing.stroke();
  return {...size, pngBase64: canvas.toDataURL().replace(/^.*,/, '')};
}

const PAPERS: [Partial<AccountInput>, Partial<TransactionInput>?][] = [
  [{name: 'Business', images: {logo: drawLogo()}}],
  [{name: 'Voucher', perPage: 1, printCopy: true}],
  [
    {
      name: 'Personal',
      size: 'personal',
      micrOrder: 'serialLast',
      ownerLine1: 'Account Holder',
      ownerLine2: 'Joint Holder',
    },
  ],
  [{name: 'Pre-printed', format: 'preprintedLined', openingBalance: 100_000}],
  [{name: 'Imported', size: 'personal', accountNo: '1234567890123'}],
  [{name: 'Unprintable'}, {memo: 'Green tea 茶'}],
];

/** One account for each state of Print Preview, each with check 1043 waiting to print. */
export default async function loadCheckPapers(
  context: ServiceContext,
): Promise<void> {
  for (const [account, check] of PAPERS) {
    const {id: accountId} = await saveAccount(
      context,
      buildAccount({
        nextCheckNo: 1043,
        openingBalance: 500_000,
        bankAddress: ['Springfield, IL'],
        fractionalRouting: '70-5678/1234',
        ...account,
      }),
    );
    await saveTransaction(context, buildCheck({accountId, ...CHECK, ...check}));
  }
}
