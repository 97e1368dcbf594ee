import {
  countTransactionsInRange,
  selectNetBeforeRange,
  visitTransactionPages,
} from '../database/exportQueries';
import {listLiveRecords} from '../database/recordQueries';
import {indexById} from '../domain/collections';
import {CSV_HEADER, formatCsvRows} from '../domain/csvFormat';
import {buildCsvRow} from '../domain/csvRows';
import {getLocalDate} from '../domain/dates';
import {mapInSlices} from '../domain/mapInSlices';
import type {IsoDate} from '../domain/records';
import {normalizeSearchText} from '../domain/text';
import {getSignedAmount} from '../domain/transactionRules';
import type {TextFile} from '../platform/adapters';
import {getNow, type ServiceContext} from './context';
import {listScopeAccounts, type LedgerScope} from './ledgerScope';

const MAX_FILE_NAME_ACCOUNT_LENGTH = 60;

/** The result has only ASCII letters, digits and hyphens before its extension. */
function buildFileName(
  accountName: string,
  {startDate, endDate}: LedgerScope,
  today: IsoDate,
): string {
  const nameWords = normalizeSearchText(accountName)
    .slice(0, MAX_FILE_NAME_ACCOUNT_LENGTH)
    .match(/[a-z0-9]+/g);
  const dates = startDate && endDate ? [startDate, 'to', endDate] : [today];
  return `${['checkwright', ...(nameWords ?? []), ...dates].join('-')}.csv`;
}

export function countExportRows(
  context: ServiceContext,
  scope: LedgerScope,
): Promise<number> {
  return context.database.read(async sql => {
    let rowCount = 0;
    for (const account of await listScopeAccounts(sql, scope)) {
      rowCount += await countTransactionsInRange(sql, account.id, scope);
    }
    return rowCount;
  });
}

type ProgressListener = (writtenRowCount: number) => void;

/** Lists one account after another, each oldest first. One `read` keeps writes out, so the balances are consistent. */
function buildCsvFile(
  context: ServiceContext,
  scope: LedgerScope,
  onProgress?: ProgressListener,
): Promise<TextFile> {
  return context.database.read(async sql => {
    const accounts = await listScopeAccounts(sql, scope);
    const categories = indexById(await listLiveRecords(sql, 'category'));
    const chunks = [CSV_HEADER];
    let writtenRowCount = 0;
    for (const {id, name: accountName, openingBalance} of accounts) {
      let runningBalance =
        openingBalance + (await selectNetBeforeRange(sql, id, scope));
      await visitTransactionPages(sql, id, scope, async transactions => {
        const rows = await mapInSlices(transactions, transaction => {
          runningBalance += getSignedAmount(transaction);
          return buildCsvRow({
            transaction,
            accountName,
            runningBalance,
            categories,
          });
        });
        chunks.push(formatCsvRows(rows));
        writtenRowCount += rows.length;
        onProgress?.(writtenRowCount);
      });
    }
    const account = accounts.find(({id}) => id === scope.accountId);
    return {
      fileName: buildFileName(
        account?.name ?? '',
        scope,
        getLocalDate(getNow(context)),
      ),
      mimeType: 'text/csv',
      text: chunks.join(''),
    };
  });
}

/** Opens the share sheet with the CSV file of `scope`. */
export async function exportCsv(
  context: ServiceContext,
  scope: LedgerScope,
  onProgress?: ProgressListener,
): Promise<'shared' | 'cancelled'> {
  return context.adapters.files.shareFile(
    await buildCsvFile(context, scope, onProgress),
  );
}
