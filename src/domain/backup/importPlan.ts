import {AppError} from '../AppError';
import {indexById} from '../collections';
import {IMAGE_ROLES, type BaseRecord, type RecordCollections} from '../records';
import {reviseRecord} from '../revisions';
import {
  findCategoryAliases,
  indexCategoryIdsByName,
  replaceCategoryAliases,
} from '../sync/categoryMerge';
import {raiseCheckNos} from './restorePlan';

type AccountChild = BaseRecord & {accountId: string};

/** Returns the `imported` records that are new, and a new version of each deleted one for which `isRevived` holds. */
function selectAdditions<Stored extends BaseRecord>(
  imported: Stored[],
  current: Stored[],
  isRevived: (record: Stored) => boolean,
  now: Date,
): Stored[] {
  const currentById = indexById(current);
  return imported.flatMap(record => {
    const stored = currentById.get(record.id);
    if (record.deleted || !stored) {
      return record.deleted ? [] : record;
    }
    if (!stored.deleted || !isRevived(record)) {
      return [];
    }
    const isPrinted = 'printedAt' in stored && stored.printedAt !== null;
    return reviseRecord(
      stored,
      isPrinted ? {...stored, deleted: false} : record,
      now,
    );
  });
}

/** The ids of another checkbook must not be taken for this one's, because its entries would be skipped. */
function assertNoIdCollision(
  imported: RecordCollections,
  current: RecordCollections,
): void {
  const accountsById = indexById(current.account);
  const transactionsById = indexById(current.transaction);
  const collision = imported.transaction.find(
    ({id, accountId, deleted}) =>
      !deleted &&
      !accountsById.has(accountId) &&
      transactionsById.get(id)?.deleted === false,
  );
  if (collision) {
    throw new AppError(
      'backup.errors.idCollision',
      `Transaction id ${collision.id} already belongs to another account`,
      {label: collision.payee},
    );
  }
}

/**
 * Returns the records that importing `imported` writes. A record that is already present stays as it is.
 * One that the user has deleted stays deleted, unless its whole account is imported again.
 */
export function buildImportedRecords(
  imported: RecordCollections,
  current: RecordCollections,
  now: Date,
): RecordCollections {
  assertNoIdCollision(imported, current);
  const account = selectAdditions(
    raiseCheckNos(imported.account, current.account),
    current.account,
    () => true,
    now,
  );
  const addedAccounts = indexById(account);
  const liveAccounts = indexById([
    ...current.account.filter(({deleted}) => !deleted),
    ...account,
  ]);
  const selectChildren = <Child extends AccountChild>(
    importedChildren: Child[],
    currentChildren: Child[],
  ) =>
    selectAdditions(
      importedChildren.filter(({accountId}) => liveAccounts.has(accountId)),
      currentChildren,
      ({accountId}) => addedAccounts.has(accountId),
      now,
    );

  const liveCategories = current.category.filter(({deleted}) => !deleted);
  const liveCategoriesById = indexById(liveCategories);
  const aliases = findCategoryAliases(
    imported.category.filter(({id}) => !liveCategoriesById.has(id)),
    indexCategoryIdsByName(liveCategories),
  );
  // A deleted account's printed checks exist on paper, so they return with it even if the file lacks them.
  const printedChecks = current.transaction
    .filter(
      check => check.printedAt !== null && addedAccounts.has(check.accountId),
    )
    .map(check => ({...check, deleted: false}));
  const importedTransactions = [
    ...indexById([...printedChecks, ...imported.transaction]).values(),
  ];
  const transaction = selectChildren(
    importedTransactions,
    current.transaction,
  ).map(record => replaceCategoryAliases(record, aliases));
  const favorite = selectChildren(imported.favorite, current.favorite).map(
    record => replaceCategoryAliases(record, aliases),
  );

  const referencedIds = new Set([
    ...account.flatMap(record => IMAGE_ROLES.map(role => record[`${role}Id`])),
    ...[...transaction, ...favorite].flatMap(({splits}) =>
      splits.map(split => split.categoryId),
    ),
  ]);
  const isReferenced = ({id}: BaseRecord) => referencedIds.has(id);
  return {
    account,
    transaction,
    favorite,
    depositSlip: selectChildren(imported.depositSlip, current.depositSlip),
    category: selectAdditions(
      imported.category.filter(({id}) => !aliases.has(id)),
      current.category,
      isReferenced,
      now,
    ),
    imageAsset: selectAdditions(
      imported.imageAsset.filter(isReferenced),
      current.imageAsset,
      isReferenced,
      now,
    ),
  };
}
