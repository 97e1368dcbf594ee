import {mapInSlices} from '../mapInSlices';
import type {RecordCollections} from '../records';
import {
  BACKUP_SCHEMA_VERSION,
  type BackupFile,
  type CollectionName,
} from './backupFile';

function buildFileCollections(
  records: RecordCollections,
): Record<CollectionName, object[]> {
  // A record can be pulled before its account is. The server still has it, and the reader would refuse it.
  const accountIds = new Set(records.account.map(account => account.id));
  const hasAccount = ({accountId}: {accountId: string}) =>
    accountIds.has(accountId);
  const transactions = records.transaction.filter(hasAccount);
  return {
    accounts: records.account,
    transactions: transactions.map(record => ({...record, splits: undefined})),
    splits: transactions.flatMap(({id: transactionId, splits}) =>
      splits.map(split => ({...split, transactionId})),
    ),
    categories: records.category,
    favorites: records.favorite.filter(hasAccount),
    depositSlips: records.depositSlip.filter(hasAccount),
    imageAssets: records.imageAsset,
  };
}

/** Returns the text of a backup file in the current version, with one record on each line. */
export async function serializeBackupFile({
  edition,
  createdAt,
  records,
}: Omit<BackupFile, 'schemaVersion'>): Promise<string> {
  const members = [
    `"schemaVersion": ${BACKUP_SCHEMA_VERSION}`,
    `"edition": ${JSON.stringify(edition)}`,
    `"createdAt": ${JSON.stringify(createdAt)}`,
  ];
  for (const [name, items] of Object.entries(buildFileCollections(records))) {
    const lines = await mapInSlices(items, item => JSON.stringify(item));
    members.push(`"${name}": [\n${lines.join(',\n')}\n]`);
  }
  return `{\n${members.join(',\n')}\n}\n`;
}
