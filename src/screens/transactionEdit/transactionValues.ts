import {parseIntegerField} from '../../components/form/fieldValues';
import {
  EMPTY_PAYMENT,
  parsePaymentValues,
  toPaymentValues,
  type PaymentValues,
} from '../../components/transactionForm/paymentValues';
import type {IsoDate} from '../../domain/records';
import type {TransactionFields} from '../../domain/schemas/transactionSchema';
import type {TransactionFormData} from '../../services/transactionForm';

export interface TransactionValues extends PaymentValues {
  date: IsoDate;
  checkNo: string;
  isWrittenByHand: boolean;
}

export function toTransactionValues(
  {account, transaction, favorite}: TransactionFormData,
  defaultDate: IsoDate,
): TransactionValues {
  const isExistingCheck = transaction?.kind === 'check';
  return {
    ...toPaymentValues(transaction ?? favorite ?? EMPTY_PAYMENT),
    date: transaction?.date ?? defaultDate,
    checkNo: String(
      isExistingCheck ? (transaction.checkNo ?? '') : account.nextCheckNo,
    ),
    isWrittenByHand: isExistingCheck && !transaction.printQueued,
  };
}

export function parseTransactionValues(
  values: TransactionValues,
  accountId: string,
): TransactionFields {
  return {
    ...parsePaymentValues(values, 0),
    accountId,
    date: values.date,
    checkNo:
      values.kind === 'check' ? parseIntegerField(values.checkNo, null) : null,
    printQueued: !values.isWrittenByHand,
  };
}
