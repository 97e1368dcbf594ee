import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {Columns} from '../../components/Columns';
import {DateField} from '../../components/form/DateField';
import {FormScreen} from '../../components/form/FormScreen';
import {useAppForm} from '../../components/form/useAppForm';
import {Notice} from '../../components/Notice';
import {LiveCheck} from '../../components/printing/LiveCheck';
import {Section} from '../../components/Section';
import {showToast} from '../../components/Toast';
import {KindField} from '../../components/transactionForm/KindField';
import {LargeAmountField} from '../../components/transactionForm/LargeAmountField';
import {PayeeField} from '../../components/transactionForm/PayeeField';
import {parsePaymentValues} from '../../components/transactionForm/paymentValues';
import {SplitsSection} from '../../components/transactionForm/SplitsSection';
import {MemoField} from '../../components/transactionForm/textFields';
import {useTransactionActions} from '../../components/transactionList/useTransactionActions';
import {useIsTablet} from '../../components/useIsTablet';
import {useScreenHeader} from '../../components/useScreenHeader';
import type {IsoDate, Transaction} from '../../domain/records';
import {transactionFieldsSchema} from '../../domain/schemas/transactionSchema';
import {findValidationIssues} from '../../domain/validation';
import {useAppNavigation} from '../../navigation/routes';
import {listUsedCheckNos} from '../../services/checkNumbers';
import type {TransactionFormData} from '../../services/transactionForm';
import {saveTransaction} from '../../services/transactions';
import {CheckSection} from './CheckSection';
import {getTransactionTitle} from './transactionTitle';
import {TransactionActionsSection} from './TransactionActionsSection';
import {parseTransactionValues, toTransactionValues} from './transactionValues';
import {useSaveFavorite} from './useSaveFavorite';

export function TransactionForm({
  data,
  defaultDate,
}: {
  data: TransactionFormData;
  defaultDate: IsoDate;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {confirmChange} = useTransactionActions();
  const isTablet = useIsTablet();
  const {account, transaction} = data;
  const saveAsFavorite = useSaveFavorite(account.id);
  const form = useAppForm({
    initialValues: toTransactionValues(data, defaultDate),
    findIssues: values =>
      findValidationIssues(
        transactionFieldsSchema,
        parseTransactionValues(values, account.id),
      ),
  });
  const fields = parseTransactionValues(form.values, account.id);
  const {kind, checkNo} = fields;
  const checkNoRange = checkNo
    ? {
        accountId: account.id,
        firstCheckNo: checkNo,
        lastCheckNo: checkNo,
        excludedIds: transaction ? [transaction.id] : [],
      }
    : null;
  const canPrint =
    kind === 'check' && fields.printQueued && transaction?.state !== 'cleared';
  useScreenHeader({
    title: transaction
      ? getTransactionTitle(transaction)
      : t(`transactions.newTitles.${kind}`),
  });

  function saveAndLeave(navigateAway: (saved: Transaction) => void) {
    form.submitWith(async context => {
      // Saving an unchanged form would still be a new version, which could undo another device's edit.
      if (transaction && !form.formik.dirty && transaction.state !== 'draft') {
        form.leaveForm(() => navigateAway(transaction));
        return;
      }
      if (transaction && !(await confirmChange(transaction))) {
        return;
      }
      const [duplicateCheckNo] = checkNoRange
        ? await listUsedCheckNos(context, checkNoRange)
        : [];
      const saved = await saveTransaction(context, {
        ...fields,
        id: transaction?.id,
      });
      if (duplicateCheckNo !== undefined) {
        showToast(
          t('transactions.duplicateCheckNo', {checkNo: duplicateCheckNo}),
          'warning',
        );
      }
      form.leaveForm(() => navigateAway(saved));
    });
  }

  const footer = (
    <ButtonRow>
      {canPrint && (
        <AppButton
          variant="secondary"
          icon="print"
          title={t('common.print')}
          onPress={() =>
            saveAndLeave(({id}) =>
              navigation.replace('PrintChecks', {transactionIds: [id]}),
            )
          }
        />
      )}
      <AppButton
        icon="check"
        title={t('common.save')}
        isLoading={form.isSubmitting}
        onPress={() => saveAndLeave(() => navigation.goBack())}
      />
    </ButtonRow>
  );
  return (
    <FormScreen form={form} footer={footer} isWide>
      <Columns
        left={
          <>
            {transaction?.reconciledAt && (
              <Notice
                icon="verified"
                message={t('transactions.reconciledNotice')}
              />
            )}
            <KindField />
            <LargeAmountField
              autoFocus={form.formik.initialValues.amount === ''}
            />
            <Section>
              <PayeeField />
              <DateField name="date" label={t('transactions.date')} />
              <MemoField />
            </Section>
            <SplitsSection />
          </>
        }
        right={
          <>
            {kind === 'check' && isTablet && (
              <LiveCheck
                account={account}
                images={data.images}
                check={fields}
              />
            )}
            {kind === 'check' && <CheckSection checkNoRange={checkNoRange} />}
            <TransactionActionsSection
              transaction={transaction}
              onSaveFavorite={() =>
                saveAsFavorite(parsePaymentValues(form.values, null))
              }
              onRemoved={() => form.leaveForm()}
            />
          </>
        }
      />
    </FormScreen>
  );
}
