import type {RawRow} from '../rawRow';
import {TOTAL_LABEL} from './csvRecords';

const BALANCE_LABEL =
  /^(?:(?:beginning|ending|closing|previous|daily(?: ending)?) balance|balance (?:brought |carried )?forward)\b/i;

/** Marks the rows that have a date but state a balance or a total. "Total" is also a shop, so its amount must be the sum. */
export function markBalanceRows(rows: readonly RawRow[]): RawRow[] {
  let netAmount = 0;
  return rows.map((row, index) => {
    const isTotal =
      index > 1 && row.amount === netAmount && TOTAL_LABEL.test(row.payee);
    if (isTotal || BALANCE_LABEL.test(row.payee)) {
      return {...row, amount: 'balanceRow'};
    }
    netAmount += typeof row.amount === 'number' ? row.amount : 0;
    return row;
  });
}
