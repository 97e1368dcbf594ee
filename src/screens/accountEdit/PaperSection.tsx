import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PickerField} from '../../components/form/PickerField';
import {SwitchField} from '../../components/form/SwitchField';
import {useFormField} from '../../components/form/useFormField';
import {MicrOrderField} from '../../components/printing/MicrOrderField';
import {Section} from '../../components/Section';
import {isPersonalStandard} from '../../domain/accountRules';
import {
  CHECK_FORMATS,
  CHECK_SIZES,
  CHECKS_PER_PAGE,
  type MicrOrder,
} from '../../domain/records';
import type {AccountValues} from './accountValues';
import {PaperDrawing} from './PaperDrawing';

function BoundMicrOrderField() {
  const {routing, accountNo, nextCheckNo} =
    useFormikContext<AccountValues>().values;
  const {viewRef, value, setValue, error} = useFormField<MicrOrder | null>(
    'micrOrder',
  );
  return (
    <View ref={viewRef} collapsable={false}>
      <MicrOrderField
        routing={routing}
        accountNo={accountNo}
        checkNo={Number(nextCheckNo)}
        value={value}
        onChange={setValue}
        error={error}
      />
    </View>
  );
}

export function PaperSection() {
  const {t} = useTranslation();
  const {values} = useFormikContext<AccountValues>();
  return (
    <Section title={t('accounts.edit.groups.paper')}>
      <PickerField
        name="size"
        label={t('accounts.edit.size')}
        icon="straighten"
        options={CHECK_SIZES.map(value => ({
          value,
          label: t(`accounts.edit.sizes.${value}`),
        }))}
      />
      <PickerField
        name="format"
        label={t('accounts.edit.format')}
        icon="description"
        options={CHECK_FORMATS.map(value => ({
          value,
          label: t(`accounts.edit.formats.${value}`),
        }))}
      />
      <PickerField
        name="perPage"
        label={t('accounts.edit.checksPerPage')}
        icon="table-rows"
        hint={t('accounts.edit.perPageHint')}
        options={CHECKS_PER_PAGE.map(value => ({
          value,
          label: t('accounts.edit.perPage', {perPage: value}),
        }))}
      />
      <PaperDrawing paper={values} />
      {isPersonalStandard(values) && <BoundMicrOrderField />}
      {values.size === 'business' && (
        <SwitchField
          name="printCopy"
          icon="content-copy"
          title={t('accounts.edit.printCopy')}
          subtitle={t('accounts.edit.printCopyHint')}
        />
      )}
    </Section>
  );
}
