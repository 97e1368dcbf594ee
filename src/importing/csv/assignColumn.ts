import {COLUMN_ROLES, type ColumnRole, type CsvMapping} from '../fileModel';

// A file has either one amount column or a debit and a credit column.
const EXCLUDED_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount'],
  credit: ['amount'],
};

/** Gives column `index` to `role`, and takes it from any other role. `undefined` leaves the role with no column. */
export function assignColumn(
  mapping: CsvMapping,
  role: ColumnRole,
  index: number | undefined,
): CsvMapping {
  const columns = {...mapping.columns};
  for (const otherRole of index === undefined ? [] : COLUMN_ROLES) {
    if (
      columns[otherRole] === index ||
      EXCLUDED_ROLES[role]?.includes(otherRole)
    ) {
      columns[otherRole] = undefined;
    }
  }
  return {...mapping, columns: {...columns, [role]: index}};
}
