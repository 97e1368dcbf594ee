import fc from 'fast-check';
import {
  DEFAULT_CATEGORIES,
  UNCATEGORIZED_ID,
} from '../../src/domain/categories';
import {MAX_AMOUNT} from '../../src/domain/limits';
import {deleteCategory} from '../../src/services/categories';
import {getRegisterPage} from '../../src/services/register';
import {getReport} from '../../src/services/reports';
import {
  deleteTransaction,
  saveTransaction,
  voidTransaction,
} from '../../src/services/transactions';
import {exportCsvFile} from '../support/csvExport';
import {buildCheck, createTestLedger, getBalance} from '../support/ledger';

const sumValues = values => values.reduce((total, value) => total + value, 0);
const selectItem = (items, index) => items[index % items.length];
const parseCents = cell => Number(cell.replace('.', ''));

const entryArbitrary = fc.record({
  kind: fc.constantFrom('check', 'withdrawal', 'deposit'),
  date: fc.constantFrom(
    '2024-02-29',
    '2026-12-01',
    '2026-12-31',
    '2027-01-01',
    '2027-01-10',
  ),
  isCategorized: fc.boolean(),
  parts: fc.array(
    fc.record({
      categoryIndex: fc.nat(),
      amount: fc.integer({min: 1, max: MAX_AMOUNT / 3}),
    }),
    {minLength: 1, maxLength: 3},
  ),
});

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    'add',
    'add',
    'add',
    'edit',
    'void',
    'delete',
    'reassign',
  ),
  index: fc.nat(),
  entry: entryArbitrary,
});

function buildFields({kind, date, isCategorized, parts}, model) {
  const splits = parts.map(({categoryIndex, amount}) => ({
    categoryId: selectItem(model.categoryIds, categoryIndex),
    amount,
  }));
  return buildCheck({
    accountId: model.accountId,
    kind,
    date,
    amount: sumValues(parts.map(part => part.amount)),
    splits: isCategorized ? splits : [],
  });
}

/** Applies the command to the services and to `model`, whose `entries` map holds only what counts in the balance. */
async function applyCommand(context, model, {name, index, entry}) {
  const id = selectItem([...model.entries.keys()], index);
  if (name === 'add' || (name === 'edit' && id)) {
    const fields = buildFields(entry, model);
    const saved = await saveTransaction(
      context,
      name === 'add' ? fields : {...fields, id},
    );
    model.entries.set(saved.id, fields);
  } else if (name === 'void' && id) {
    await voidTransaction(context, id);
    model.entries.delete(id);
  } else if (name === 'delete' && id) {
    await deleteTransaction(context, id);
    model.entries.delete(id);
  } else if (name === 'reassign' && model.categoryIds.length > 1) {
    const deletedId = model.categoryIds.pop();
    const replacementId = selectItem(model.categoryIds, index);
    await deleteCategory(context, deletedId, replacementId);
    for (const split of [...model.entries.values()].flatMap(
      fields => fields.splits,
    )) {
      if (split.categoryId === deletedId) {
        split.categoryId = replacementId;
      }
    }
  }
}

function getModelBalance({openingBalance, entries}) {
  return (
    openingBalance +
    sumValues(
      [...entries.values()].map(({kind, amount}) =>
        kind === 'deposit' ? amount : -amount,
      ),
    )
  );
}

function getModelShares({entries}) {
  const shares = {income: {}, expense: {}};
  for (const {kind, amount, splits} of entries.values()) {
    const amounts = kind === 'deposit' ? shares.income : shares.expense;
    for (const split of splits.length > 0
      ? splits
      : [{categoryId: UNCATEGORIZED_ID, amount}]) {
      amounts[split.categoryId] =
        (amounts[split.categoryId] ?? 0) + split.amount;
    }
  }
  return shares;
}

/** Calls `assertState` after each command of random sequences. */
function assertAfterEveryCommand(assertState) {
  return fc.assert(
    fc.asyncProperty(
      fc.integer({min: -MAX_AMOUNT, max: MAX_AMOUNT}),
      fc.array(commandArbitrary, {minLength: 10, maxLength: 30}),
      async (openingBalance, commands) => {
        const ledger = await createTestLedger({openingBalance});
        const model = {
          accountId: ledger.accountId,
          openingBalance,
          entries: new Map(),
          categoryIds: DEFAULT_CATEGORIES.slice(0, 5).map(({id}) => id),
        };
        for (const command of commands) {
          await applyCommand(ledger.context, model, command);
          await assertState(ledger, model);
        }
      },
    ),
    {numRuns: 40},
  );
}

test('agrees with the reference model on the balance, by every route', () =>
  assertAfterEveryCommand(async (ledger, model) => {
    const {context, accountId} = ledger;
    const {openingBalance} = model;
    const page = await getRegisterPage(context, {accountId});
    const {total, periods} = await getReport(context, {accountId});
    const {rows} = await exportCsvFile(ledger, {accountId});
    const expected = getModelBalance(model);

    expect({
      account: await getBalance(context, accountId),
      newestRow: page.rows[0]?.runningBalance ?? openingBalance,
      reportTotal: openingBalance + total.income - total.expense,
      reportMonths:
        openingBalance +
        sumValues(periods.month.map(flow => flow.income - flow.expense)),
      csvAmounts:
        openingBalance + sumValues(rows.map(row => parseCents(row.Amount))),
      csvLastRow:
        rows.length > 0 ? parseCents(rows.at(-1).Balance) : openingBalance,
    }).toEqual({
      account: expected,
      newestRow: expected,
      reportTotal: expected,
      reportMonths: expected,
      csvAmounts: expected,
      csvLastRow: expected,
    });
  }));

test('agrees with the reference model on the amount of every category', () =>
  assertAfterEveryCommand(async ({context}, model) => {
    const {shares} = await getReport(context, {});
    const indexAmounts = list =>
      Object.fromEntries(list.map(share => [share.categoryId, share.amount]));

    expect({
      income: indexAmounts(shares.income),
      expense: indexAmounts(shares.expense),
    }).toEqual(getModelShares(model));
  }));
