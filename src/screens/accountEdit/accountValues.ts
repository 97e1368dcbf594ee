import {
  parseAmountField,
  parseIntegerField,
} from '../../components/form/fieldValues';
import {isPersonalStandard} from '../../domain/accountRules';
import {formatAmount} from '../../domain/money';
import type {Account, RecordFields} from '../../domain/records';
import {accountFieldsSchema} from '../../domain/schemas/accountSchema';
import {splitLines} from '../../domain/text';
import {
  findValidationIssues,
  type ValidationIssue,
} from '../../domain/validation';
import type {AccountImageChanges} from '../../services/accountImages';

type AccountFields = RecordFields<Account>;
type TypedField = 'address' | 'bankAddress' | 'nextCheckNo' | 'openingBalance';

export type AccountValues = Omit<AccountFields, TypedField> &
  Record<TypedField, string> & {images: AccountImageChanges};

export const NEW_ACCOUNT_FIELDS: AccountFields = {
  name: '',
  kind: 'personal',
  ownerLine1: '',
  ownerLine2: '',
  address: [],
  bankName: '',
  bankAddress: [],
  routing: '',
  fractionalRouting: '',
  depositRouting: '',
  accountNo: '',
  nextCheckNo: 1001,
  size: 'personal',
  format: 'standard',
  perPage: 3,
  micrOrder: null,
  logoId: null,
  bankLogoId: null,
  signatureId: null,
  printCopy: false,
  openingBalance: 0,
};

export function toAccountValues(account: AccountFields): AccountValues {
  return {
    ...account,
    address: account.address.join('\n'),
    bankAddress: account.bankAddress.join('\n'),
    nextCheckNo: String(account.nextCheckNo),
    openingBalance:
      account.openingBalance === 0 ? '' : formatAmount(account.openingBalance),
    images: {},
  };
}

export function parseAccountValues(values: AccountValues): AccountFields {
  return {
    ...values,
    address: splitLines(values.address),
    bankAddress: splitLines(values.bankAddress),
    nextCheckNo: parseIntegerField(values.nextCheckNo, NaN),
    openingBalance: parseAmountField(values.openingBalance, 0),
  };
}

export function findAccountIssues(values: AccountValues): ValidationIssue[] {
  const issues = findValidationIssues(
    accountFieldsSchema,
    parseAccountValues(values),
  );
  // A stored account may lack the order, because an imported one is asked at its first print.
  const needsMicrOrder =
    isPersonalStandard(values) && values.micrOrder === null;
  return needsMicrOrder
    ? [
        ...issues,
        {
          path: 'micrOrder',
          code: 'accounts.validation.micrOrder',
          parameters: {},
        },
      ]
    : issues;
}
