import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Columns} from '../../components/Columns';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {FormScreen} from '../../components/form/FormScreen';
import {useAppForm} from '../../components/form/useAppForm';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {KindField} from '../../components/transactionForm/KindField';
import {LargeAmountField} from '../../components/transactionForm/LargeAmountField';
import {PayeeField} from '../../components/transactionForm/PayeeField';
import {
  EMPTY_PAYMENT,
  parsePaymentValues,
  toPaymentValues,
  type PaymentValues,
} from '../../components/transactionForm/paymentValues';
import {SplitsSection} from '../../components/transactionForm/SplitsSection';
import {
  MemoField,
  PayeeAddressField,
} from '../../components/transactionForm/textFields';
import {useAction} from '../../components/useAction';
import {useScreenHeader} from '../../components/useScreenHeader';
import type {Favorite} from '../../domain/records';
import {favoriteFieldsSchema} from '../../domain/schemas/transactionSchema';
import {findValidationIssues} from '../../domain/validation';
import {useRouteParams} from '../../navigation/routes';
import {deleteFavorite, saveFavorite} from '../../services/favorites';

export function FavoriteEditScreen() {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {accountId, favorite} = useRouteParams<'FavoriteEdit'>();
  const parseValues = (values: PaymentValues) => ({
    ...parsePaymentValues(values, null),
    accountId,
    id: favorite?.id,
  });
  const form = useAppForm({
    initialValues: toPaymentValues(favorite ?? EMPTY_PAYMENT),
    findIssues: values =>
      findValidationIssues(favoriteFieldsSchema, parseValues(values)),
  });

  const submitForm = () =>
    form.submitWith(async (context, values) => {
      await saveFavorite(context, parseValues(values));
      form.leaveForm();
    });

  const [requestDeletion] = useAction(
    async (context, {id, payee}: Favorite) => {
      const isConfirmed = await dialogs.confirmAction({
        title: t('favorites.delete.title'),
        message: t('favorites.delete.message', {payee}),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteFavorite(context, id);
        form.leaveForm();
      }
    },
  );

  useScreenHeader({
    title: t(favorite ? 'favorites.editTitle' : 'favorites.newTitle'),
    buttons: favorite && (
      <IconButton
        icon="delete-outline"
        color="onPrimary"
        label={t('favorites.delete.action')}
        onPress={() => requestDeletion(favorite)}
      />
    ),
  });

  return (
    <FormScreen
      form={form}
      isWide
      footer={
        <AppButton
          title={t('common.save')}
          isLoading={form.isSubmitting}
          onPress={submitForm}
        />
      }>
      <Columns
        left={
          <>
            <KindField />
            <LargeAmountField />
            <Section>
              <PayeeField />
              <MemoField />
              {form.values.kind === 'check' && <PayeeAddressField />}
            </Section>
          </>
        }
        right={
          <>
            <SplitsSection />
            <Notice message={t('favorites.amountHint')} />
          </>
        }
      />
    </FormScreen>
  );
}
