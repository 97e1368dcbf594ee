import {formatDate} from '../../../domain/dates';
import {formatCurrency} from '../../../domain/money';
import type {DepositItem, FavoriteSplit} from '../../../domain/records';
import type {SyncRecord} from '../../../domain/sync/protocol';
import {sync} from '../../../locales/en/sync';
import {i18n} from '../../../locales/i18n';

type FieldName = keyof typeof sync.fields;
type EnumValue = keyof typeof sync.values;

export interface FieldDifference {
  label: string;
  currentText: string;
  losingText: string;
}

/** The names of accounts and categories, by id. */
export type NamesById = ReadonlyMap<string, string>;

function formatLine(label: string, amount: number | null): string {
  return amount === null ? label : `${label} ${formatCurrency(amount)}`.trim();
}

function formatValue(
  field: FieldName,
  value: unknown,
  names: NamesById,
): string {
  switch (field) {
    case 'amount':
    case 'openingBalance':
    case 'cash':
    case 'total':
      return formatCurrency(value as number);
    case 'date':
      return formatDate(value as string);
    case 'state':
    case 'kind':
    case 'size':
    case 'format':
    case 'micrOrder':
      return i18n.t(`sync.values.${value as EnumValue}`);
    case 'accountId':
      return names.get(value as string) ?? i18n.t('sync.review.deletedAccount');
    case 'deleted':
    case 'printQueued':
    case 'printCopy':
    case 'reconciledAt':
    case 'logoId':
    case 'bankLogoId':
    case 'signatureId':
      return i18n.t(value ? 'sync.review.yes' : 'sync.review.no');
    case 'splits':
      return (value as FavoriteSplit[])
        .map(({categoryId, amount}) =>
          formatLine(
            names.get(categoryId) ?? i18n.t('common.uncategorized'),
            amount,
          ),
        )
        .join('\n');
    case 'items':
      return (value as DepositItem[])
        .map(({label, amount}) => formatLine(label, amount))
        .join('\n');
    default:
      return [value].flat().join('\n');
  }
}

function formatField(
  record: SyncRecord,
  field: FieldName,
  names: NamesById,
): string {
  const value = (record as Partial<Record<FieldName, unknown>>)[field] ?? null;
  return (
    (value !== null && formatValue(field, value, names)) ||
    i18n.t('sync.review.none')
  );
}

/** Returns the fields that read differently in the two versions of a record. */
export function listDifferences(
  currentRecord: SyncRecord,
  losingRecord: SyncRecord,
  names: NamesById,
): FieldDifference[] {
  return (Object.keys(sync.fields) as FieldName[])
    .map(field => ({
      label: i18n.t(`sync.fields.${field}`),
      currentText: formatField(currentRecord, field, names),
      losingText: formatField(losingRecord, field, names),
    }))
    .filter(({currentText, losingText}) => currentText !== losingText);
}
