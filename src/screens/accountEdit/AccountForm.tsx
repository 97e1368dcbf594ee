import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Columns} from '../../components/Columns';
import {FormScreen} from '../../components/form/FormScreen';
import {useAppForm} from '../../components/form/useAppForm';
import {LiveCheck} from '../../components/printing/LiveCheck';
import {useIsTablet} from '../../components/useIsTablet';
import {useScreenHeader} from '../../components/useScreenHeader';
import type {Account} from '../../domain/records';
import {useAppNavigation} from '../../navigation/routes';
import type {AccountImages} from '../../services/accountImages';
import {saveAccount} from '../../services/accounts';
import {AccountImagesSection} from '../accountImages/AccountImagesSection';
import {AccountSection} from './AccountSection';
import {
  findAccountIssues,
  NEW_ACCOUNT_FIELDS,
  parseAccountValues,
  toAccountValues,
} from './accountValues';
import {BankSection, OptionalBankSection} from './BankSections';
import {DeleteAccountButton} from './DeleteAccountButton';
import {OwnerSection} from './OwnerSection';
import {PaperSection} from './PaperSection';

interface Props {
  /** `null` for a new account. */
  account: Account | null;
  images: AccountImages;
}

export function AccountForm({account, images: storedImages}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const form = useAppForm({
    initialValues: toAccountValues(account ?? NEW_ACCOUNT_FIELDS),
    findIssues: findAccountIssues,
  });
  const fields = parseAccountValues(form.values);
  const images = {...storedImages, ...form.values.images};
  const liveCheck = <LiveCheck account={fields} images={images} />;
  useScreenHeader({
    title: t(account ? 'accounts.edit.title' : 'accounts.edit.newTitle'),
  });

  function saveAndLeave() {
    form.submitWith(async (context, values) => {
      await saveAccount(context, {
        ...fields,
        id: account?.id,
        images: values.images,
      });
      form.leaveForm();
    });
  }

  return (
    <FormScreen
      form={form}
      isWide
      footer={
        <AppButton
          icon="check"
          title={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={saveAndLeave}
        />
      }>
      <Columns
        left={
          <>
            {!isTablet && liveCheck}
            <AccountSection />
            <OwnerSection />
            <BankSection />
            {isTablet && <OptionalBankSection />}
          </>
        }
        right={
          <>
            {isTablet && liveCheck}
            <PaperSection />
            <AccountImagesSection
              images={images}
              onChange={changes =>
                form.formik.setValues(values => ({
                  ...values,
                  images: {...values.images, ...changes},
                }))
              }
            />
            {!isTablet && <OptionalBankSection />}
            {account && (
              <DeleteAccountButton
                account={account}
                onDeleted={() => form.leaveForm(navigation.popToTop)}
              />
            )}
          </>
        }
      />
    </FormScreen>
  );
}
