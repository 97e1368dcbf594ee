import type {Cents, Transaction, TransactionState} from './records';

/** Returns the effect on the balance: positive for a deposit, negative for a payment, 0 when void. */
export function getSignedAmount({
  kind,
  state,
  amount,
}: Pick<Transaction, 'kind' | 'state' | 'amount'>): Cents {
  if (state === 'void') {
    return 0;
  }
  return kind === 'deposit' ? amount : -amount;
}

export function isEditable(transaction: Transaction): boolean {
  return transaction.printedAt === null && transaction.state !== 'void';
}

/** A printed check exists on paper, so it can be voided but never deleted. */
export function isDeletable(transaction: Transaction): boolean {
  return transaction.printedAt === null;
}

export function isWaitingToPrint(transaction: Transaction): boolean {
  return (
    transaction.kind === 'check' &&
    transaction.state === 'recorded' &&
    transaction.printQueued &&
    transaction.printedAt === null &&
    !transaction.deleted
  );
}

export function getUnclearedState(transaction: Transaction): TransactionState {
  return transaction.printedAt === null ? 'recorded' : 'printed';
}
