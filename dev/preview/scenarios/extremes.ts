import {saveRecords} from '../../../src/database/recordQueries';
import {
  DEFAULT_CATEGORIES,
  FALLBACK_CATEGORY_COLOR,
  FALLBACK_CATEGORY_ICON,
} from '../../../src/domain/categories';
import {getLocalDate} from '../../../src/domain/dates';
import {MAX_AMOUNT} from '../../../src/domain/limits';
import {saveAccount} from '../../../src/services/accounts';
import {
  createBaseRecord,
  getNow,
  type ServiceContext,
} from '../../../src/services/context';
import {
  saveTransaction,
  voidTransaction,
} from '../../../src/services/transactions';
import {
  buildAccount,
  buildCheck,
  buildDeposit,
} from '../../../test/support/builders';

const LONG_PAYEE =
  'Greater Metropolitan Water Reclamation and Sanitary District of Sangamon County.';

/** 50 accounts, 40 categories, an 80-character payee, the largest amount and a negative balance. */
export default async function loadExtremeData(
  context: ServiceContext,
): Promise<void> {
  const now = getNow(context);
  const categories = Array.from(
    {length: 40 - DEFAULT_CATEGORIES.length},
    (_, index) => ({
      ...createBaseRecord(now),
      name: `Professional services and memberships ${index + 1}`,
      kind: 'expense' as const,
      icon: FALLBACK_CATEGORY_ICON,
      color: FALLBACK_CATEGORY_COLOR,
    }),
  );
  await context.database.write(sql => saveRecords(sql, 'category', categories));
  for (let index = 1; index < 50; index++) {
    await saveAccount(
      context,
      buildAccount({
        name: `Rental unit ${String(index).padStart(2, '0')}`,
        openingBalance: index * 10_000,
      }),
    );
  }
  const {id: accountId} = await saveAccount(
    context,
    buildAccount({name: 'Operating account of the neighborhood association'}),
  );
  const common = {accountId, date: getLocalDate(now)};
  await saveTransaction(context, buildDeposit({...common, amount: 1}));
  await voidTransaction(
    context,
    (await saveTransaction(context, buildCheck(common))).id,
  );
  await saveTransaction(
    context,
    buildCheck({
      ...common,
      checkNo: 1002,
      amount: 2_500,
      splits: categories.map(({id}) => ({categoryId: id, amount: 100})),
    }),
  );
  await saveTransaction(
    context,
    buildCheck({
      ...common,
      checkNo: 1002,
      payee: LONG_PAYEE,
      amount: MAX_AMOUNT,
    }),
  );
}
