import {listAccountSummaries} from '../../../src/services/accounts';
import type {ServiceContext} from '../../../src/services/context';
import {saveFavorite} from '../../../src/services/favorites';
import {getRegisterPage} from '../../../src/services/register';

const FAVORITE_COUNT = 6;

/** Saves each account's latest payees as favorites. It follows a scenario that adds transactions. */
export default async function loadFavorites(
  context: ServiceContext,
): Promise<void> {
  for (const {account} of await listAccountSummaries(context)) {
    const {rows} = await getRegisterPage(context, {accountId: account.id});
    const transactionByPayee = new Map(
      rows.map(({transaction}) => [transaction.payee, transaction]),
    );
    for (const transaction of [...transactionByPayee.values()].slice(
      0,
      FAVORITE_COUNT,
    )) {
      const amount =
        transaction.kind === 'withdrawal' ? null : transaction.amount;
      await saveFavorite(context, {...transaction, id: undefined, amount});
    }
  }
}
