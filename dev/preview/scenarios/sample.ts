import {
  getLocalDate,
  ISO_DATE_FORMAT,
  parseIsoDate,
} from '../../../src/domain/dates';
import {saveRecords} from '../../../src/database/recordQueries';
import type {TransactionKind} from '../../../src/domain/records';
import {saveAccount, type AccountInput} from '../../../src/services/accounts';
import {getNow, type ServiceContext} from '../../../src/services/context';
import {writeTransaction} from '../../../src/services/transactions';
import {
  buildAccount,
  buildCheck,
  getDefaultCategoryId,
} from '../../../test/support/builders';

type MonthlyEntry = [
  daysAgo: number,
  kind: TransactionKind,
  payee: string,
  amount: number,
  category: string,
];

const MONTH_COUNT = 8;
const CLEARED_AFTER_DAYS = 5;

const HOUSEHOLD_ENTRIES: MonthlyEntry[] = [
  [27, 'check', 'Maple Court Apartments', 145_000, 'Housing'],
  [24, 'withdrawal', 'Corner Market', 14_218, 'Groceries'],
  [21, 'withdrawal', 'Shield Mutual', 11_840, 'Insurance'],
  [18, 'deposit', 'Payroll', 168_425, 'Paycheck'],
  [15, 'withdrawal', 'Main Street Pharmacy', 3_275, 'Health'],
  [12, 'withdrawal', 'Corner Market', 16_730, 'Groceries'],
  [9, 'check', 'Community Food Bank', 5_000, 'Gifts & Charity'],
  [6, 'withdrawal', 'Fuel Stop', 4_862, 'Transportation'],
  [3, 'deposit', 'Payroll', 168_425, 'Paycheck'],
  [3, 'withdrawal', 'Café Lumière', 2_340, 'Dining'],
  [1, 'withdrawal', 'Corner Market', 8_614, 'Groceries'],
  [0, 'check', 'City Water', 7_420, 'Utilities'],
];

const BUSINESS_ENTRIES: MonthlyEntry[] = [
  [25, 'check', 'Riverside Properties', 95_000, 'Housing'],
  [16, 'deposit', 'Card sales', 286_050, 'Sales'],
  [8, 'withdrawal', 'Department of Revenue', 31_200, 'Taxes & Fees'],
  [4, 'deposit', 'Invoice payment', 74_000, 'Sales'],
  [1, 'check', 'Prairie Power & Light', 18_635, 'Utilities'],
  [0, 'check', 'Northside Paper Supply', 120_540, 'Supplies'],
];

const HOUSEHOLD_ACCOUNT = buildAccount({
  name: 'Household',
  kind: 'personal',
  size: 'personal',
  micrOrder: 'serialLast',
  ownerLine1: 'Account Holder',
  ownerLine2: 'Joint Holder',
  accountNo: '0012344821',
  nextCheckNo: 201,
  openingBalance: 125_000,
});

const BUSINESS_ACCOUNT = buildAccount({
  name: 'Studio',
  bankAddress: ['Springfield, IL'],
  fractionalRouting: '70-5678/1234',
  openingBalance: 480_000,
});

async function saveSampleAccount(
  context: ServiceContext,
  input: AccountInput,
  entries: MonthlyEntry[],
): Promise<void> {
  const {id: accountId} = await saveAccount(context, input);
  const today = parseIsoDate(getLocalDate(getNow(context)));
  await context.database.write(async sql => {
    for (let monthsAgo = MONTH_COUNT - 1; monthsAgo >= 0; monthsAgo--) {
      for (const [daysAgo, kind, payee, baseAmount, category] of entries) {
        const day = today.subtract(monthsAgo, 'month').subtract(daysAgo, 'day');
        const isFixedAmount = category === 'Housing' || category === 'Paycheck';
        const amount = isFixedAmount
          ? baseAmount
          : Math.round(
              baseAmount * (1 + Math.sin(monthsAgo * (daysAgo + 1)) / 3),
            );
        const transaction = await writeTransaction(
          sql,
          buildCheck({
            accountId,
            kind,
            payee,
            amount,
            date: day.format(ISO_DATE_FORMAT),
            payeeAddress:
              kind === 'check'
                ? ['250 Sample Avenue', 'Springfield, IL 62702']
                : [],
            memo: kind === 'check' ? `${day.format('MMMM')} statement` : '',
            splits: [{categoryId: getDefaultCategoryId(category), amount}],
          }),
          getNow(context),
        );
        if (today.diff(day, 'day') > CLEARED_AFTER_DAYS) {
          await saveRecords(sql, 'transaction', [
            {
              ...transaction,
              state: 'cleared',
              printedAt: kind === 'check' ? day.hour(18).toISOString() : null,
            },
          ]);
        }
      }
    }
  });
}

/** A household account and a business account, with eight months of entries and three checks waiting to print. */
export default async function loadSampleData(
  context: ServiceContext,
): Promise<void> {
  await saveSampleAccount(context, HOUSEHOLD_ACCOUNT, HOUSEHOLD_ENTRIES);
  await saveSampleAccount(context, BUSINESS_ACCOUNT, BUSINESS_ENTRIES);
}
