import type {Account} from './records';

type CheckPaper = Pick<Account, 'size' | 'format'>;

/** A personal check on blank stock is the only kind with a second name line and a choice of MICR order. */
export function isPersonalStandard({size, format}: CheckPaper): boolean {
  return size === 'personal' && format === 'standard';
}

export function getAccountNoSuffix(
  account: Pick<Account, 'accountNo'>,
): string {
  return account.accountNo.slice(-4);
}
