import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {Columns} from '../../components/Columns';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {AccountSelectField} from '../../components/AccountSelectField';
import {AmountField} from '../../components/form/AmountField';
import {DateField} from '../../components/form/DateField';
import {FormScreen} from '../../components/form/FormScreen';
import {useAppForm} from '../../components/form/useAppForm';
import {IconButton} from '../../components/IconButton';
import {Section} from '../../components/Section';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import {useScreenHeader} from '../../components/useScreenHeader';
import {useAppNavigation} from '../../navigation/routes';
import {
  deleteDepositSlip,
  saveDepositSlip,
  type DepositSlipSummary,
} from '../../services/depositSlips';
import {DepositChecksSection} from './DepositChecksSection';
import {DepositTotalCard} from './DepositTotalCard';
import {RegisterDepositRow} from './RegisterDepositRow';
import {
  convertFormValuesToSlip,
  findSlipFormIssues,
  type SlipFormValues,
} from './slipFormValues';

interface Props {
  initialValues: SlipFormValues;
  /** Absent for a new slip. */
  summary?: DepositSlipSummary;
}

export function DepositSlipForm({initialValues, summary}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const dialogs = useDialogs();
  const form = useAppForm({initialValues, findIssues: findSlipFormIssues});

  const saveSlip = (navigateAway: (slipId: string) => void) =>
    form.submitWith(async (context, values) => {
      const {shouldRecord} = values;
      const slip = await saveDepositSlip(context, {
        ...convertFormValuesToSlip(values),
        id: summary?.slip.id,
        shouldRecord,
      });
      showToast(
        shouldRecord
          ? t('depositSlips.form.savedAndRecorded')
          : t('depositSlips.form.saved'),
      );
      form.leaveForm(() => navigateAway(slip.id));
    });

  const [deleteSlip] = useAction(
    async (context, {slip, deposit}: DepositSlipSummary) => {
      const isConfirmed = await dialogs.confirmAction({
        title: t('depositSlips.delete.title'),
        message: deposit
          ? t('depositSlips.delete.recordedMessage')
          : t('depositSlips.delete.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteDepositSlip(context, slip.id);
        form.leaveForm();
      }
    },
  );

  useScreenHeader({
    buttons: summary && (
      <IconButton
        icon="delete-outline"
        color="onPrimary"
        label={t('depositSlips.delete.action')}
        onPress={() => deleteSlip(summary)}
      />
    ),
  });

  return (
    <FormScreen
      form={form}
      isWide
      footer={
        <ButtonRow>
          <AppButton
            variant="secondary"
            title={t('common.save')}
            onPress={() => saveSlip(() => navigation.goBack())}
          />
          <AppButton
            icon="print"
            title={t('depositSlips.form.preview')}
            onPress={() =>
              saveSlip(slipId =>
                navigation.replace('DepositSlipPreview', {slipId}),
              )
            }
          />
        </ButtonRow>
      }>
      <Columns
        left={
          <>
            <DepositTotalCard slip={convertFormValuesToSlip(form.values)} />
            <Section>
              <AccountSelectField name="accountId" />
              <DateField name="date" label={t('depositSlips.form.date')} />
              <AmountField
                name="cash"
                label={t('depositSlips.cash')}
                icon="payments"
              />
            </Section>
          </>
        }
        right={
          <>
            <DepositChecksSection />
            <Section>
              <RegisterDepositRow summary={summary} />
            </Section>
          </>
        }
      />
    </FormScreen>
  );
}
