import {saveRejectedVersion} from '../../../src/database/dirtyRowQueries';
import {
  listLiveRecords,
  saveRecords,
} from '../../../src/database/recordQueries';
import {insertConflict} from '../../../src/database/syncReviewQueries';
import {
  createBaseRecord,
  getNow,
  type ServiceContext,
} from '../../../src/services/context';

/** Adds one item of each kind to the review list. It runs after the `sample` scenario. */
export default function addReviewItems(context: ServiceContext): Promise<void> {
  return context.database.write(async sql => {
    const now = getNow(context);
    const [account] = await listLiveRecords(sql, 'account');
    const transactions = await listLiveRecords(sql, 'transaction');
    const [edited, rejected, template] = transactions.filter(
      ({kind}) => kind === 'withdrawal',
    );
    const printed = transactions.find(({printedAt}) => printedAt !== null);
    if (!account || !edited || !rejected || !template || !printed) {
      throw new Error('The syncConflicts scenario needs the sample scenario');
    }

    await insertConflict(sql, 'transaction', 'thisDevice', {
      ...printed,
      state: 'recorded',
      printedAt: null,
      memo: 'Rent and parking',
    });
    await insertConflict(sql, 'transaction', 'otherDevice', {
      ...edited,
      amount: 12_418,
      splits: edited.splits.map(split => ({...split, amount: 12_418})),
    });

    await saveRecords(sql, 'transaction', [rejected]);
    await saveRejectedVersion(
      sql,
      'transaction',
      rejected,
      'Validation failed: date (validation.invalidDate)',
    );

    const deletedAccount = {
      ...account,
      ...createBaseRecord(now),
      deleted: true,
    };
    await saveRecords(sql, 'account', [deletedAccount]);
    await saveRecords(sql, 'transaction', [
      {...template, ...createBaseRecord(now), accountId: deletedAccount.id},
    ]);
  });
}
