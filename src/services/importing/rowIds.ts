import {selectStoredTransactionIds} from '../../database/importQueries';
import {formatLink, hashText} from '../../importing/matching/bankLinks';
import type {PlannedRow} from '../../importing/planImport';
import type {SqlDriver} from '../../platform/adapters';

/**
 * Returns an unused transaction id for each of `rows`. The ids derive from the rows' contents, so that sync keeps
 * one entry when two offline devices import the same file. `deriveId` would take seconds for a long history.
 */
export async function assignRowIds(
  sql: SqlDriver,
  accountId: string,
  rows: readonly PlannedRow[],
): Promise<string[]> {
  const accountPrefix = `${hashText(accountId)}.`;
  const usedIds = await selectStoredTransactionIds(sql, accountPrefix);
  const lastOccurrences = new Map<string, number>();
  return rows.map(({link}) => {
    const prefix = `${accountPrefix}${link.date}.${link.amount}.${hashText(formatLink(link))}.`;
    let occurrence = (lastOccurrences.get(prefix) ?? 0) + 1;
    while (usedIds.has(prefix + occurrence)) {
      occurrence += 1;
    }
    lastOccurrences.set(prefix, occurrence);
    return prefix + occurrence;
  });
}
