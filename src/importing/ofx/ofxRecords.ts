import {AppError} from '../../domain/AppError';
import type {ProgressListener} from '../progress';
import {scanOfxElements} from './ofxElements';

export interface OfxRecord {
  type: 'posted' | 'pending' | 'investment';
  accountId: string;
  currency: string;
  /** The first value of each tag within the record. */
  fields: Partial<Record<string, string>>;
}

const RECORD_TYPE_BY_TAG = new Map<string, OfxRecord['type']>([
  ['STMTTRN', 'posted'],
  ['STMTTRNP', 'pending'],
  ['INVTRAN', 'investment'],
]);
const STATEMENT_TAGS = new Set(['STMTRS', 'CCSTMTRS', 'INVSTMTRS']);
const LIST_TAGS = new Set(['BANKTRANLIST', 'BANKTRANLISTP', 'INVTRANLIST']);

/** Returns the transactions of every statement. Throws for a file that ends inside a transaction list. */
export async function readOfxRecords(
  text: string,
  onProgress?: ProgressListener,
): Promise<OfxRecord[]> {
  const records: OfxRecord[] = [];
  let statement = {accountId: '', currency: ''};
  let record: OfxRecord | null = null;
  let isComplete = false;

  function readElement(name: string, value: string): void {
    const type = RECORD_TYPE_BY_TAG.get(name);
    if (type) {
      record = {type, ...statement, fields: {}};
      records.push(record);
      isComplete = false;
    } else if (STATEMENT_TAGS.has(name)) {
      statement = {accountId: '', currency: ''};
      record = null;
      isComplete = false;
    } else if (record) {
      record.fields[name] ||= value;
    } else if (name === 'ACCTID') {
      statement.accountId = value;
    } else if (name === 'CURDEF') {
      statement.currency = value;
    }
  }

  function closeElement(name: string): void {
    if (LIST_TAGS.has(name) || name === 'OFX') {
      record = null;
      isComplete = true;
    } else if (RECORD_TYPE_BY_TAG.has(name)) {
      record = null;
    }
  }

  await scanOfxElements(
    text,
    {onElement: readElement, onCloseTag: closeElement},
    onProgress,
  );
  if (!isComplete) {
    throw new AppError(
      'importing.errors.truncated',
      `The OFX file ends after ${records.length} transactions with no closing tag`,
    );
  }
  return records;
}
