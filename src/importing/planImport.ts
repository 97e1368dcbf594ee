import {groupItems} from '../domain/collections';
import {mapInSlices} from '../domain/mapInSlices';
import type {FileRow} from './fileModel';
import {hashText, type BankLink} from './matching/bankLinks';
import {
  buildEntryItem,
  createRowItemBuilder,
  getDay,
  type EntryItem,
  type RegisterEntry,
  type RowItem,
} from './matching/matchItems';
import {getFiguresKey} from './matching/matchPasses';
import {CHECK_WINDOW, matchRows} from './matching/matchRows';

export type {RegisterEntry};

/** `matched` updates the entry; `duplicate` finds nothing to change in it. */
export type Outcome = 'new' | 'matched' | 'duplicate';
export type SkipReason = 'zeroAmount' | 'pending' | 'void';

/** The bank paid a check in a way that the register contradicts. */
export interface CheckAlert {
  type: 'amountDiffers' | 'voidCheckPaid' | 'paidTwice';
  checkNo: number;
  entry: RegisterEntry;
  row: Pick<FileRow, 'date' | 'amount'>;
}

export interface PlannedRow {
  row: FileRow;
  link: BankLink;
  outcome: Outcome;
  /** `null` for a new row. */
  entry: RegisterEntry | null;
  alert: CheckAlert | null;
  /** True for a new row with the date and amount of an imported entry that the file does not list. */
  isPossibleDuplicate: boolean;
}

export interface ImportPlan {
  /** In file order. */
  rows: PlannedRow[];
  /** Rows that were read, but that the register cannot or should not hold. */
  skippedRows: {row: FileRow; reason: SkipReason}[];
}

export function hasCleared(row: FileRow): boolean {
  return row.status !== 'uncleared';
}

function findSkipReason(row: FileRow): SkipReason | null {
  if (row.status === 'pending' || row.status === 'void') {
    return row.status;
  }
  return row.amount === 0 ? 'zeroAmount' : null;
}

function getOutcome(row: FileRow, match: EntryItem | undefined): Outcome {
  if (!match) {
    return 'new';
  }
  const {state} = match.entry;
  const needsClearing =
    hasCleared(row) && state !== 'cleared' && state !== 'void';
  return needsClearing || !match.latestLink ? 'matched' : 'duplicate';
}

/** `checks` are the register's checks with the row's number. */
function findCheckAlert(
  {row, link: {checkNo}, day}: RowItem,
  match: EntryItem | undefined,
  checks: readonly EntryItem[],
): CheckAlert | null {
  if (checkNo === null || !hasCleared(row)) {
    return null;
  }
  const conflict =
    match ??
    checks.find(({entry}) => {
      const delay = day - getDay(entry.date);
      return delay >= -CHECK_WINDOW.before && delay <= CHECK_WINDOW.after;
    });
  if (!conflict || (match && match.amount === row.amount)) {
    return null;
  }
  const {entry} = conflict;
  const unmatchedType = entry.state === 'void' ? 'voidCheckPaid' : 'paidTwice';
  return {
    type: match ? 'amountDiffers' : unmatchedType,
    checkNo,
    entry,
    row: {date: row.date, amount: row.amount},
  };
}

/** Decides what importing `fileRows` does to a register that holds `entries`. It writes nothing. */
export async function planImport(
  fileRows: readonly FileRow[],
  layoutKey: string,
  entries: readonly RegisterEntry[],
): Promise<ImportPlan> {
  const source = hashText(layoutKey);
  const rowItems = await mapInSlices(
    fileRows.filter(row => !findSkipReason(row)),
    createRowItemBuilder(fileRows, source),
  );
  const entryItems = await mapInSlices(entries, entry =>
    buildEntryItem(entry, source),
  );
  const matches = await matchRows(rowItems, entryItems);

  const matchedEntries = new Set(matches.values());
  const unlistedFigures = new Set(
    entryItems.flatMap(item =>
      item.link && !matchedEntries.has(item) ? getFiguresKey(item.link) : [],
    ),
  );
  const checksByNumber = groupItems(entryItems, ({entry}) => entry.checkNo);
  return {
    rows: rowItems.map(item => {
      const {row, link} = item;
      const match = matches.get(item);
      return {
        row,
        link,
        outcome: getOutcome(row, match),
        entry: match?.entry ?? null,
        alert: findCheckAlert(
          item,
          match,
          checksByNumber.get(link.checkNo) ?? [],
        ),
        isPossibleDuplicate: !match && unlistedFigures.has(getFiguresKey(link)),
      };
    }),
    skippedRows: fileRows.flatMap(row => {
      const reason = findSkipReason(row);
      return reason ? {row, reason} : [];
    }),
  };
}
