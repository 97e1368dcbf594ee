import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {Columns} from '../../components/Columns';
import {useDialogs} from '../../components/dialogs/useDialogs';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {SwitchRow} from '../../components/SwitchRow';
import {assignColumn} from '../../importing/csv/assignColumn';
import {hasAmountColumn} from '../../importing/csv/csvAmounts';
import type {
  ColumnRole,
  CsvLayout,
  CsvMapping,
} from '../../importing/fileModel';

const NO_COLUMN = -1;

const ROLE_ICONS: Record<ColumnRole, IconName> = {
  date: 'event',
  payee: 'person-outline',
  amount: 'attach-money',
  direction: 'swap-vert',
  debit: 'north-east',
  credit: 'south-west',
  checkNo: 'tag',
  memo: 'notes',
  category: 'label-outline',
  account: 'account-balance',
  status: 'check-circle-outline',
  currency: 'currency-exchange',
  bankId: 'fingerprint',
};
const OPTIONAL_ROLES: ColumnRole[] = [
  'checkNo',
  'memo',
  'category',
  'account',
  'status',
  'currency',
  'bankId',
];

interface Props {
  layout: CsvLayout;
  onApply(mapping: CsvMapping): void;
  onCancel(): void;
}

export function ColumnsStep({layout, onApply, onCancel}: Props) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const [mapping, setMapping] = useState(layout.mapping);
  const {columns} = mapping;
  const isComplete = columns.date !== undefined && hasAmountColumn(columns);
  const choices = layout.columns.map(({name, example}, index) => ({
    value: index,
    title: name || t('importing.columns.unnamed', {number: index + 1}),
    subtitle: example,
  }));

  async function chooseColumn(role: ColumnRole) {
    const index = await dialogs.chooseValue(
      t(`importing.columns.roles.${role}`),
      [{value: NO_COLUMN, title: t('importing.columns.none')}, ...choices],
      columns[role] ?? NO_COLUMN,
    );
    if (index !== undefined) {
      setMapping(
        assignColumn(mapping, role, index === NO_COLUMN ? undefined : index),
      );
    }
  }

  function renderRole(role: ColumnRole) {
    const choice = choices[columns[role] ?? NO_COLUMN];
    return (
      <ListRow
        key={role}
        icon={ROLE_ICONS[role]}
        title={t(`importing.columns.roles.${role}`)}
        subtitle={choice?.subtitle}
        value={choice?.title ?? t('importing.columns.none')}
        onPress={() => chooseColumn(role)}
      />
    );
  }

  return (
    <Screen
      isWide
      footer={
        <ButtonRow>
          <AppButton
            variant="secondary"
            title={t('common.cancel')}
            onPress={onCancel}
          />
          <AppButton
            title={t('importing.columns.apply')}
            disabled={!isComplete}
            onPress={() => onApply(mapping)}
          />
        </ButtonRow>
      }>
      <Notice
        tone={isComplete ? 'info' : 'warning'}
        message={t(
          isComplete
            ? 'importing.columns.hint'
            : 'importing.columns.incomplete',
        )}
      />
      <Columns
        left={
          <>
            <Section title={t('importing.columns.basics')}>
              {renderRole('date')}
              {renderRole('payee')}
            </Section>
            <Section title={t('importing.columns.oneAmount')}>
              {renderRole('amount')}
              {columns.amount !== undefined && renderRole('direction')}
              {columns.amount !== undefined && (
                <SwitchRow
                  icon="exposure"
                  title={t('importing.columns.invert')}
                  subtitle={t('importing.columns.invertHint')}
                  value={mapping.isSignInverted}
                  onChange={isSignInverted =>
                    setMapping({...mapping, isSignInverted})
                  }
                />
              )}
            </Section>
            <Section title={t('importing.columns.twoAmounts')}>
              {renderRole('debit')}
              {renderRole('credit')}
            </Section>
          </>
        }
        right={
          <Section title={t('importing.columns.optional')}>
            {OPTIONAL_ROLES.map(renderRole)}
          </Section>
        }
      />
    </Screen>
  );
}
