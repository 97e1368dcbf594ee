import {mapInSlices} from '../../domain/mapInSlices';
import {
  convertToCents,
  detectDecimalSeparator,
  splitAmountText,
  type DecimalSeparator,
} from '../fileAmounts';
import type {ReadOptions, RowStatus, UnreadReason} from '../fileModel';
import {joinMemoParts} from '../fileRows';
import {assertRowCount} from '../importLimits';
import type {RawFile, RawRow, RawSplit} from '../rawRow';
import {findQifValue, readQifRecords, type QifRecord} from './qifRecords';

function getAmountText(record: QifRecord): string {
  return findQifValue(record, 'T') || findQifValue(record, 'U');
}

function listValues(record: QifRecord, code: string): string[] {
  return record.fields
    .filter(field => field.code === code)
    .map(field => field.value);
}

/** "Auto:Fuel/Business" is a category and a class. A transfer keeps Quicken's "[Account]" spelling. */
function getCategoryName(value: string): string {
  return /^(?:\[[^\]]*\]|[^/]*)/.exec(value)?.[0] ?? '';
}

function readSplits(
  record: QifRecord,
  separator: DecimalSeparator | null,
): RawSplit[] {
  const splits: Omit<RawSplit, 'amount'>[] = [];
  for (const {code, value} of record.fields) {
    const lastSplit = splits[splits.length - 1];
    if (code === 'S') {
      splits.push({categoryName: getCategoryName(value), amountText: ''});
    } else if (code === '$' && lastSplit?.amountText === '') {
      lastSplit.amountText = value;
    } else if (code === '$') {
      splits.push({categoryName: '', amountText: value});
    }
  }
  return splits.map(split => {
    const amount = convertToCents(
      splitAmountText(split.amountText || '0'),
      separator,
    );
    return {...split, amount: typeof amount === 'number' ? amount : null};
  });
}

function findRecordDefect(record: QifRecord): UnreadReason | null {
  if (record.isInvestment) {
    return 'investment';
  }
  if (listValues(record, 'T').length > 1) {
    return 'mergedRecords';
  }
  return record.isTruncated ? 'incomplete' : null;
}

function readStatus(record: QifRecord): RowStatus {
  const mark = findQifValue(record, 'C');
  if (mark === '') {
    return 'uncleared';
  }
  return /^[XR]/i.test(mark) ? 'reconciled' : 'cleared';
}

function buildRawRow(
  record: QifRecord,
  separator: DecimalSeparator | null,
): RawRow {
  const amountText = getAmountText(record);
  const amount = splitAmountText(amountText);
  const payee = findQifValue(record, 'P');
  return {
    position: record.lineNumber,
    accountName: record.accountName,
    currency: typeof amount === 'string' ? '' : amount.currency,
    dateText: findQifValue(record, 'D'),
    amountText,
    amount: findRecordDefect(record) ?? convertToCents(amount, separator),
    payee,
    payeeAddress: listValues(record, 'A').filter(line => line !== payee),
    memo: joinMemoParts([
      ...listValues(record, 'M'),
      ...listValues(record, 'E'),
    ]),
    checkNoText: findQifValue(record, 'N'),
    status: readStatus(record),
    // The L field of an opening balance names the account itself.
    categoryName: /^opening balance$/i.test(payee)
      ? ''
      : getCategoryName(findQifValue(record, 'L')),
    splits: readSplits(record, separator),
  };
}

export async function readQif(
  text: string,
  {onProgress}: ReadOptions,
): Promise<RawFile> {
  assertRowCount(text, /\n\^/g);
  const records = readQifRecords(text);
  const separator = detectDecimalSeparator(
    records.map(record => splitAmountText(getAmountText(record))),
  );
  const rows = await mapInSlices(
    records,
    record => buildRawRow(record, separator),
    onProgress,
  );
  // A finance program marks what has cleared. A bank marks nothing, because everything has.
  const isFromBank = rows.every(row => row.status === 'uncleared');
  return {
    format: 'qif',
    layoutKey: isFromBank ? 'qif' : 'qif:register',
    csvLayout: null,
    rows: isFromBank ? rows.map(row => ({...row, status: 'cleared'})) : rows,
  };
}
