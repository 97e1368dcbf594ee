import type {Cents} from '../../domain/records';
import {
  convertToCents,
  detectDecimalSeparator,
  negateAmount,
  normalizeCurrency,
  splitAmountText,
} from '../fileAmounts';
import type {ReadOptions, UnreadReason} from '../fileModel';
import {assertRowCount} from '../importLimits';
import type {RawFile, RawRow} from '../rawRow';
import {readOfxRecords, type OfxRecord} from './ofxRecords';

const DEBIT_TYPE_PATTERN =
  /^(?:DEBIT|CHECK|POS|FEE|SRVCHG|PAYMENT|CASH|DIRECTDEBIT|REPEATPMT)$/i;

function buildRawRow(
  {type, accountId, currency, fields}: OfxRecord,
  position: number,
  amount: Cents | UnreadReason,
): RawRow {
  const dateText =
    fields.DTPOSTED || fields.DTUSER || fields.DTTRAN || fields.DTTRADE || '';
  const name = fields.NAME ?? '';
  // <CURRENCY> says that the amount is in that currency; <ORIGCURRENCY>, that it is already converted.
  const ownCurrency = fields.CURRENCY === undefined ? '' : fields.CURSYM;
  return {
    position,
    accountName: accountId,
    currency: normalizeCurrency(ownCurrency || currency),
    dateText: /^\d{9}/.test(dateText) ? dateText.slice(0, 8) : dateText,
    amountText: fields.TRNAMT ?? '',
    amount: type === 'investment' ? 'investment' : amount,
    // NAME is cut at 32 characters, and EXTDNAME then continues it.
    payee: fields.EXTDNAME?.startsWith(name) ? fields.EXTDNAME : name,
    memo: fields.MEMO ?? '',
    checkNoText: fields.CHECKNUM ?? '',
    bankId: fields.FITID ?? '',
    status: type === 'pending' ? 'pending' : 'cleared',
  };
}

export async function readOfx(
  text: string,
  {onProgress}: ReadOptions,
): Promise<RawFile> {
  assertRowCount(text, /<STMTTRN>/gi);
  const records = await readOfxRecords(text, onProgress);
  const amounts = records.map(({fields}) =>
    splitAmountText(fields.TRNAMT ?? ''),
  );
  const separator = detectDecimalSeparator(amounts) ?? '.';
  // The standard signs every amount, but a few banks leave the direction to TRNTYPE.
  const isUnsigned =
    amounts.length > 1 &&
    amounts.every(amount => typeof amount === 'string' || amount.sign === '');
  const rows = records.map((record, index) => {
    const amount = convertToCents(amounts[index] ?? 'noAmount', separator);
    const needsNegation =
      isUnsigned &&
      typeof amount === 'number' &&
      DEBIT_TYPE_PATTERN.test(record.fields.TRNTYPE ?? '');
    return buildRawRow(
      record,
      index + 1,
      needsNegation ? negateAmount(amount) : amount,
    );
  });
  return {format: 'ofx', layoutKey: 'ofx', csvLayout: null, rows};
}
