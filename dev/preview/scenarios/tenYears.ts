import {DEFAULT_CATEGORIES} from '../../../src/domain/categories';
import {
  getLocalDate,
  ISO_DATE_FORMAT,
  parseIsoDate,
} from '../../../src/domain/dates';
import {saveAccount} from '../../../src/services/accounts';
import {getNow, type ServiceContext} from '../../../src/services/context';
import {writeTransaction} from '../../../src/services/transactions';
import {buildAccount, buildWithdrawal} from '../../../test/support/builders';

const ENTRY_COUNT = 720;
const DAYS_BETWEEN_ENTRIES = 5;

/** One account whose income and expenses grow over ten years. */
export default async function loadTenYears(
  context: ServiceContext,
): Promise<void> {
  const {id: accountId} = await saveAccount(context, buildAccount());
  const today = parseIsoDate(getLocalDate(getNow(context)));
  await context.database.write(async sql => {
    for (let index = 0; index < ENTRY_COUNT; index++) {
      const {id, name, kind} =
        DEFAULT_CATEGORIES[(index * 4) % DEFAULT_CATEGORIES.length]!;
      const baseAmount =
        (2 * ENTRY_COUNT - index) *
        (kind === 'income' ? 310 : 20 + (index % 15) * 11);
      const amount = Math.round(baseAmount * (1 + Math.sin(index) / 2));
      await writeTransaction(
        sql,
        buildWithdrawal({
          accountId,
          kind: kind === 'income' ? 'deposit' : 'withdrawal',
          date: today
            .subtract(index * DAYS_BETWEEN_ENTRIES, 'day')
            .format(ISO_DATE_FORMAT),
          payee: name,
          amount,
          splits: [{categoryId: id, amount}],
        }),
        getNow(context),
      );
    }
  });
}
