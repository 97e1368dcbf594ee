import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {PickerField} from '../../components/form/PickerField';
import {SwitchField} from '../../components/form/SwitchField';
import {Section} from '../../components/Section';
import {
  CHECK_FORMATS,
  CHECK_SIZES,
  CHECKS_PER_PAGE,
} from '../../domain/records';
import type {AccountValues} from './accountValues';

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
        label={t('accounts.edit.perPage')}
        icon="table-rows"
        options={CHECKS_PER_PAGE.map(value => ({
          value,
          label: t(`accounts.edit.perPageOptions.${value}`),
        }))}
      />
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
