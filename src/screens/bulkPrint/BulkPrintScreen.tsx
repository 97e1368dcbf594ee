import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccountsRequired,
  type AccountList,
} from '../../components/AccountsRequired';
import {AppButton} from '../../components/AppButton';
import {Columns} from '../../components/Columns';
import {AccountSelectField} from '../../components/AccountSelectField';
import {parseIntegerField} from '../../components/form/fieldValues';
import {FormScreen} from '../../components/form/FormScreen';
import {SegmentedField} from '../../components/form/SegmentedField';
import {TextField} from '../../components/form/TextField';
import {useAppForm} from '../../components/form/useAppForm';
import {Section} from '../../components/Section';
import {
  BLANK_KINDS,
  blankJobSchema,
  MAX_BLANK_COUNT,
  type BlankJobFields,
} from '../../domain/schemas/blankJobSchema';
import {findValidationIssues} from '../../domain/validation';
import {useAppNavigation} from '../../navigation/routes';
import {BulkPaperSection} from './BulkPaperSection';

type BulkFormValues = Omit<BlankJobFields, 'count' | 'startNo'> & {
  count: string;
  startNo: string;
};

const DEFAULT_COUNT = 6;

function convertFormValues(values: BulkFormValues): BlankJobFields {
  return {
    ...values,
    count: parseIntegerField(values.count, NaN),
    startNo: parseIntegerField(values.startNo, NaN),
  };
}

function BulkPrintForm({accounts}: {accounts: AccountList}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [firstAccount] = accounts;
  const form = useAppForm<BulkFormValues>({
    initialValues: {
      kind: 'checks',
      accountId: firstAccount.id,
      count: String(DEFAULT_COUNT),
      startNo: String(firstAccount.nextCheckNo),
      slipSize: firstAccount.size,
      hasPreprintedForm: false,
    },
    findIssues: values =>
      findValidationIssues(blankJobSchema, convertFormValues(values)),
  });
  const {kind, accountId} = form.values;
  const {setFieldValue, resetForm} = form.formik;
  const account = accounts.find(({id}) => id === accountId) ?? firstAccount;
  const defaultStartNo = kind === 'checks' ? account.nextCheckNo : 1;

  useEffect(() => {
    setFieldValue('startNo', String(defaultStartNo));
  }, [setFieldValue, defaultStartNo, accountId]);

  const showPreview = () =>
    form.submitWith(async (_context, values) => {
      // The form stays under the preview, and must not ask about discarding when a printed job closes both.
      resetForm({values});
      navigation.navigate('BulkPreview', convertFormValues(values));
    });

  return (
    <FormScreen
      form={form}
      isWide
      footer={
        <AppButton
          icon="visibility"
          title={t('bulkPrint.preview')}
          onPress={showPreview}
        />
      }>
      <Columns
        left={
          <>
            <SegmentedField
              name="kind"
              label={t('bulkPrint.kind')}
              options={BLANK_KINDS.map(value => ({
                value,
                label: t(`bulkPrint.kinds.${value}`),
              }))}
            />
            <Section>
              <AccountSelectField name="accountId" />
              <TextField
                name="count"
                icon="layers"
                label={t('bulkPrint.count')}
                hint={t('bulkPrint.countHint', {limit: MAX_BLANK_COUNT})}
                inputMode="numeric"
              />
              <TextField
                name="startNo"
                icon="tag"
                label={t('bulkPrint.startNo')}
                hint={t(`bulkPrint.startNoHint.${kind}`, {
                  nextCheckNo: account.nextCheckNo,
                })}
                inputMode="numeric"
              />
            </Section>
          </>
        }
        right={<BulkPaperSection account={account} options={form.values} />}
      />
    </FormScreen>
  );
}

export function BulkPrintScreen() {
  return (
    <AccountsRequired>
      {accounts => <BulkPrintForm accounts={accounts} />}
    </AccountsRequired>
  );
}
