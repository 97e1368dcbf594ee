import {UNCATEGORIZED_ID} from '../../domain/categories';
import {formatAmount} from '../../domain/money';
import type {Cents, Favorite, TransactionKind} from '../../domain/records';
import {splitLines} from '../../domain/text';
import {parseAmountField} from '../form/fieldValues';

export interface SplitValues {
  categoryId: string;
  amount: string;
}

/** The form values that a transaction and a favorite share. */
export interface PaymentValues {
  kind: TransactionKind;
  amount: string;
  payee: string;
  payeeAddress: string;
  memo: string;
  /** Never empty. A single line takes the whole amount, and its own `amount` is ignored. */
  splits: SplitValues[];
}

export type Payment = Pick<
  Favorite,
  'kind' | 'amount' | 'payee' | 'payeeAddress' | 'memo' | 'splits'
>;

export const EMPTY_SPLIT: SplitValues = {
  categoryId: UNCATEGORIZED_ID,
  amount: '',
};

export const EMPTY_PAYMENT: Payment = {
  kind: 'check',
  amount: null,
  payee: '',
  payeeAddress: [],
  memo: '',
  splits: [],
};

function formatOptionalAmount(amount: Cents | null): string {
  return amount === null ? '' : formatAmount(amount);
}

export function toPaymentValues({
  kind,
  amount,
  payee,
  payeeAddress,
  memo,
  splits,
}: Payment): PaymentValues {
  const splitValues = splits.map(split => ({
    categoryId: split.categoryId,
    amount: formatOptionalAmount(split.amount),
  }));
  return {
    kind,
    payee,
    memo,
    amount: formatOptionalAmount(amount),
    payeeAddress: payeeAddress.join('\n'),
    splits: splitValues.length > 0 ? splitValues : [EMPTY_SPLIT],
  };
}

/** A blank amount becomes `emptyAmount`. The result still needs validating. */
export function parsePaymentValues<Empty>(
  values: PaymentValues,
  emptyAmount: Empty,
) {
  const amount = parseAmountField(values.amount, emptyAmount);
  const splits =
    values.splits.length > 1
      ? values.splits.map(split => ({
          categoryId: split.categoryId,
          amount: parseAmountField(split.amount, emptyAmount),
        }))
      : values.splits
          .filter(split => split.categoryId !== UNCATEGORIZED_ID)
          .map(({categoryId}) => ({categoryId, amount}));
  return {
    kind: values.kind,
    amount,
    payee: values.payee,
    payeeAddress:
      values.kind === 'check' ? splitLines(values.payeeAddress) : [],
    memo: values.memo,
    splits,
  };
}
