import {sumAmounts} from '../domain/money';
import type {Cents} from '../domain/records';
import type {CheckAlert, ImportPlan, PlannedRow} from './planImport';

/**
 * The positions of the rows on which the user overruled the review:
 * a new row is left out, and a matched or duplicate row is added as new.
 */
export type Overrides = ReadonlySet<number>;

export interface ImportChanges {
  /** In file order, reversed if the file lists the newest row first. */
  rowsToAdd: PlannedRow[];
  rowsToMatch: PlannedRow[];
  /** The change in the account's balance. */
  netAmount: Cents;
  alerts: CheckAlert[];
}

export function isAdded(planned: PlannedRow, overrides: Overrides): boolean {
  return (planned.outcome === 'new') !== overrides.has(planned.row.position);
}

export function toggleOverride(
  overrides: Overrides,
  position: number,
): Overrides {
  const nextOverrides = new Set(overrides);
  if (!nextOverrides.delete(position)) {
    nextOverrides.add(position);
  }
  return nextOverrides;
}

/** Most banks list the newest row first, so the rows of one day are in reverse order too. */
function isNewestFirst(rows: readonly PlannedRow[]): boolean {
  let descendingLead = 0;
  rows.forEach(({row}, index) => {
    const previousDate = rows[index - 1]?.row.date ?? row.date;
    descendingLead +=
      Number(row.date < previousDate) - Number(row.date > previousDate);
  });
  return descendingLead > 0;
}

export function listImportChanges(
  plan: ImportPlan,
  overrides: Overrides,
): ImportChanges {
  const rowsToAdd = plan.rows.filter(planned => isAdded(planned, overrides));
  const confirmedRows = plan.rows.filter(
    ({row}) => !overrides.has(row.position),
  );
  return {
    rowsToAdd: isNewestFirst(plan.rows) ? rowsToAdd.reverse() : rowsToAdd,
    rowsToMatch: confirmedRows.filter(({outcome}) => outcome === 'matched'),
    netAmount: sumAmounts(rowsToAdd.map(({row}) => row)),
    alerts: confirmedRows.flatMap(({alert}) => alert ?? []),
  };
}
