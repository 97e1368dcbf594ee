import fc from 'fast-check';
import Papa from 'papaparse';
import {MAX_AMOUNT} from '../../../src/domain/limits';
import {formatDecimal, sumAmounts} from '../../../src/domain/money';
import {categorySchema} from '../../../src/domain/schemas/categorySchema';
import {transactionSchema} from '../../../src/domain/schemas/transactionSchema';
import {parseWithSchema} from '../../../src/domain/validation';
import {listCategories, saveCategory} from '../../../src/services/categories';
import {undoLastImport} from '../../../src/services/importing/undoImport';
import {
  saveTransaction,
  setTransactionCleared,
  voidTransaction,
} from '../../../src/services/transactions';
import {exportCsvFile} from '../../support/csvExport';
import {
  buildCsv,
  buildOfx,
  buildQif,
  importText,
  listEntries,
} from '../../support/importing';
import {buildCheck, createTestLedger, getBalance} from '../../support/ledger';

const RUN_OPTIONS = {numRuns: 30};
const CATEGORY_NAMES = ['Uncategorized', 'A; b: c\\', '=Sum', 'Café'];

const dateArbitrary = fc
  .integer({min: 10, max: 22})
  .map(day => `2027-01-${day}`);
const awkwardTextArbitrary = fc.oneof(
  fc.string({unit: 'binary', maxLength: 20}),
  fc.string({unit: fc.constantFrom(...'"\',;=+-@\\ \t\na1')}),
  fc.constantFrom(
    'Total',
    'Ending balance',
    'Check 12',
    'Date',
    '="1"',
    'a, "b"',
  ),
);

/** Few distinct values, so that rows and entries often resemble each other. */
const similarRowArbitrary = fc.record({
  date: dateArbitrary,
  payee: fc.constantFrom('Coffee', 'Fuel'),
  amount: fc.constantFrom(500, 700),
  checkNo: fc.constantFrom(null, null, 1, 2),
  id: fc.constantFrom('', '1', 'A1', 'A2', 'A3'),
});

function buildSimilarFile(rows, format: string): string {
  return format === 'csv'
    ? buildCsv(
        ...rows.map(row =>
          [row.date, row.payee, formatDecimal(-row.amount), row.checkNo].join(),
        ),
      )
    : buildOfx(
        ...rows.map(
          row =>
            `<DTPOSTED>${row.date}<TRNAMT>${formatDecimal(-row.amount)}<FITID>${row.id}<CHECKNUM>${row.checkNo ?? ''}<NAME>${row.payee}`,
        ),
      );
}

const similarRowsArbitrary = fc.array(similarRowArbitrary, {
  minLength: 1,
  maxLength: 8,
});
const similarFileArbitrary = fc
  .tuple(similarRowsArbitrary, fc.constantFrom('csv', 'ofx'))
  .map(([rows, format]) => buildSimilarFile(rows, format));

async function createLedgerWith(rows) {
  const ledger = await createTestLedger();
  for (const {date, payee, amount, checkNo} of rows) {
    const kind = checkNo ? 'check' : 'withdrawal';
    await saveTransaction(
      ledger.context,
      buildCheck({
        accountId: ledger.accountId,
        kind,
        date,
        payee,
        amount,
        checkNo,
      }),
    );
  }
  return ledger;
}

async function describeEntries(ledger) {
  const categories = await listCategories(ledger.context);
  return (await listEntries(ledger))
    .filter(entry => entry.state !== 'void')
    .map(({kind, date, payee, memo, amount, checkNo, state, splits}) => ({
      kind,
      date,
      payee,
      memo,
      amount,
      checkNo,
      state,
      splits: splits.map(split => [
        categories.find(({id}) => id === split.categoryId).name,
        split.amount,
      ]),
    }));
}

test('exporting and importing into an empty account keeps every non-void entry and the net total', async () => {
  const entryArbitrary = fc.record({
    kind: fc.constantFrom('check', 'withdrawal', 'deposit'),
    state: fc.constantFrom('recorded', 'cleared', 'void'),
    date: dateArbitrary,
    payee: awkwardTextArbitrary,
    memo: awkwardTextArbitrary,
    amounts: fc.array(fc.integer({min: 1, max: MAX_AMOUNT / 3}), {
      minLength: 1,
      maxLength: 3,
    }),
    firstCategoryIndex: fc.constantFrom(null, 0, 1),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(entryArbitrary, {minLength: 1, maxLength: 12}),
      async entries => {
        const source = await createTestLedger();
        const {context, accountId} = source;
        const categoryIds = [];
        for (const name of CATEGORY_NAMES) {
          categoryIds.push(
            (await saveCategory(context, {name, kind: 'expense'})).id,
          );
        }
        for (const {state, amounts, firstCategoryIndex, ...fields} of entries) {
          const splits = amounts.map((amount, index) => ({
            amount,
            categoryId: categoryIds[firstCategoryIndex + index],
          }));
          const {id} = await saveTransaction(
            context,
            buildCheck({
              ...fields,
              accountId,
              payee:
                fields.kind === 'check' ? `${fields.payee}.` : fields.payee,
              amount: sumAmounts(splits),
              splits: firstCategoryIndex === null ? [] : splits,
            }),
          );
          await (state === 'void'
            ? voidTransaction(context, id)
            : setTransactionCleared(context, id, state === 'cleared'));
        }
        const target = await createTestLedger();

        await importText(
          target,
          (await exportCsvFile(source, {accountId})).text,
        );

        expect(await describeEntries(target)).toEqual(
          await describeEntries(source),
        );
        expect(await getBalance(target.context, target.accountId)).toBe(
          await getBalance(context, accountId),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('every imported record satisfies its schema unchanged', async () => {
  const textArbitrary = fc.oneof(
    awkwardTextArbitrary,
    awkwardTextArbitrary.map(text => text.repeat(150)),
  );
  const rowArbitrary = fc.record({
    text: textArbitrary,
    amount: fc
      .oneof(
        fc.integer({min: -2, max: 2}),
        fc.integer({min: -2 * MAX_AMOUNT, max: 2 * MAX_AMOUNT}),
      )
      .map(formatDecimal),
    number: fc.oneof(
      fc.constantFrom('0', '-1', 'ATM'),
      fc.nat(),
      fc.maxSafeNat(),
    ),
  });
  const fileBuilders = [
    rows =>
      Papa.unparse([
        ['Date', 'Payee', 'Memo', 'Category', 'ID', 'Amount', 'Check'],
        ...rows.map(({text, amount, number}) => [
          '1/4/27',
          text,
          text,
          text,
          text,
          amount,
          number,
        ]),
      ]),
    rows =>
      buildOfx(
        ...rows.map(({text, amount, number}) => {
          const value = `<![CDATA[${text}]]>`;
          return `<DTPOSTED>20270104<TRNAMT>${amount}<CHECKNUM>${number}<FITID>${value}<NAME>${value}<MEMO>${value}`;
        }),
      ),
    rows =>
      buildQif(
        ...rows.map(({text, amount, number}) => {
          const value = text.replace(/[\r\n|]/g, ' ');
          return `D1/4/27|T${amount}|N${number}|P${value}|M${value}|${`A${value}.|`.repeat(6)}S${value}|$${amount}`;
        }),
      ),
  ];

  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, {minLength: 1}), async rows => {
      for (const buildFile of fileBuilders) {
        const ledger = await createTestLedger();
        await importText(ledger, buildFile(rows));
        for (const entry of await listEntries(ledger)) {
          expect(parseWithSchema(transactionSchema, entry)).toEqual(entry);
        }
        for (const category of await listCategories(ledger.context)) {
          expect(parseWithSchema(categorySchema, category)).toEqual(category);
        }
      }
    }),
    RUN_OPTIONS,
  );
});

test('importing a file twice adds nothing, whatever came before', async () => {
  await fc.assert(
    fc.asyncProperty(
      similarRowsArbitrary,
      fc.array(similarFileArbitrary, {minLength: 1, maxLength: 3}),
      async (rows, files) => {
        const ledger = await createLedgerWith(rows);

        for (const text of files) {
          await importText(ledger, text);
          expect(await importText(ledger, text)).toMatchObject({
            addedCount: 0,
            matchedCount: 0,
          });
        }
      },
    ),
    RUN_OPTIONS,
  );
});

test('undo restores every entry', async () => {
  await fc.assert(
    fc.asyncProperty(
      similarRowsArbitrary,
      similarFileArbitrary,
      async (rows, text) => {
        const ledger = await createLedgerWith(rows);
        const entries = await listEntries(ledger);
        await importText(ledger, text);

        await undoLastImport(ledger.context, ledger.accountId);

        expect(await listEntries(ledger)).toEqual(
          entries.map(entry => ({...entry, updatedAt: expect.any(String)})),
        );
      },
    ),
    RUN_OPTIONS,
  );
});
