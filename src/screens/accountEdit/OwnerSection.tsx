import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../components/form/TextField';
import {Section} from '../../components/Section';
import {isPersonalStandard} from '../../domain/accountRules';
import type {AccountValues} from './accountValues';

export function OwnerSection() {
  const {t} = useTranslation();
  const {values} = useFormikContext<AccountValues>();
  return (
    <Section title={t('accounts.edit.groups.owner')}>
      <TextField
        name="ownerLine1"
        label={t('accounts.edit.ownerLine1')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isPersonalStandard(values) && (
        <TextField
          name="ownerLine2"
          label={t('accounts.edit.ownerLine2')}
          placeholder={t('accounts.edit.ownerLine2Hint')}
          icon="people-outline"
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <TextField
        name="address"
        label={t('accounts.edit.address')}
        placeholder={t('accounts.edit.addressPlaceholder')}
        icon="place"
        autoCapitalize="words"
        multiline
      />
    </Section>
  );
}
