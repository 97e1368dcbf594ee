import {parseAmountField} from '../../components/form/fieldValues';
import {formatAmount} from '../../domain/money';
import type {DepositSlip, IsoDate} from '../../domain/records';
import {
  calculateDepositTotal,
  depositSlipFieldsSchema,
  type DepositSlipFields,
} from '../../domain/schemas/depositSlipSchema';
import {
  findValidationIssues,
  type ValidationIssue,
} from '../../domain/validation';
import {createId} from '../../services/context';

export interface CheckRowValues {
  /** Keeps a row's inputs with it when an earlier row is removed. */
  key: string;
  label: string;
  amount: string;
}

export interface SlipFormValues {
  accountId: string;
  date: IsoDate;
  cash: string;
  items: CheckRowValues[];
  shouldRecord: boolean;
}

export function createCheckRow(
  label = '',
  amount = '',
  key = createId(),
): CheckRowValues {
  return {key, label, amount};
}

export function createSlipFormValues(
  accountId: string,
  date: IsoDate,
): SlipFormValues {
  return {
    accountId,
    date,
    cash: '',
    items: [createCheckRow()],
    shouldRecord: true,
  };
}

export function convertSlipToFormValues({
  accountId,
  date,
  cash,
  items,
}: DepositSlip): SlipFormValues {
  return {
    accountId,
    date,
    cash: cash > 0 ? formatAmount(cash) : '',
    // Equal slips must give equal values, or the form would take each refetch for a change.
    items: items.map(({label, amount}, index) =>
      createCheckRow(label, formatAmount(amount), String(index)),
    ),
    shouldRecord: false,
  };
}

function isRowFilled({label, amount}: CheckRowValues): boolean {
  return (label + amount).trim() !== '';
}

/** Leaves out the rows in which nothing is typed. An amount that does not parse makes `total` NaN. */
export function convertFormValuesToSlip({
  accountId,
  date,
  cash,
  items,
}: SlipFormValues): DepositSlipFields {
  const amounts = {
    cash: parseAmountField(cash, 0),
    items: items
      .filter(isRowFilled)
      .map(({label, amount}) => ({label, amount: parseAmountField(amount, 0)})),
  };
  return {accountId, date, ...amounts, total: calculateDepositTotal(amounts)};
}

export function findSlipFormIssues(values: SlipFormValues): ValidationIssue[] {
  const filledRowIndexes = values.items.flatMap((row, index) =>
    isRowFilled(row) ? [index] : [],
  );
  const issues = findValidationIssues(
    depositSlipFieldsSchema,
    convertFormValuesToSlip(values),
  ).map(issue => ({
    ...issue,
    path: issue.path.replace(/\d+/, itemIndex =>
      String(filledRowIndexes[Number(itemIndex)]),
    ),
  }));
  // A wrong amount also makes the total wrong, and only the amount can be corrected.
  const fieldIssues = issues.filter(issue => issue.path !== 'total');
  return fieldIssues.length > 0 ? fieldIssues : issues;
}
