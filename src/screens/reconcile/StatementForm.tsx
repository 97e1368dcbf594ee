import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {AmountField} from '../../components/form/AmountField';
import {DateField} from '../../components/form/DateField';
import {parseAmountField} from '../../components/form/fieldValues';
import {FormScreen} from '../../components/form/FormScreen';
import {SwitchField} from '../../components/form/SwitchField';
import {useAppForm} from '../../components/form/useAppForm';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {useToday} from '../../components/useToday';
import {formatAmount} from '../../domain/money';
import type {IsoDate} from '../../domain/records';
import {
  statementSchema,
  type Statement,
} from '../../domain/schemas/statementSchema';
import {findValidationIssues, parseWithSchema} from '../../domain/validation';
import {saveStatement} from '../../services/reconcile';

interface StatementValues {
  date: IsoDate;
  endingBalance: string;
  /** The decimal keypad has no minus sign. */
  isOverdrawn: boolean;
}

function parseValues({date, endingBalance, isOverdrawn}: StatementValues) {
  const amount = parseAmountField(endingBalance, undefined);
  return {
    date,
    endingBalance: isOverdrawn && amount ? -Math.abs(amount) : amount,
  };
}

interface Props {
  accountId: string;
  statement: Statement | undefined;
  onSaved(): void;
}

export function StatementForm({accountId, statement, onSaved}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const form = useAppForm<StatementValues>({
    initialValues: {
      date: statement?.date ?? today,
      endingBalance: statement
        ? formatAmount(Math.abs(statement.endingBalance))
        : '',
      isOverdrawn: statement !== undefined && statement.endingBalance < 0,
    },
    findIssues: values =>
      findValidationIssues(statementSchema, parseValues(values)),
  });
  const submitForm = () =>
    form.submitWith(async (context, values) => {
      await saveStatement(
        context,
        accountId,
        parseWithSchema(statementSchema, parseValues(values)),
      );
      onSaved();
    });
  return (
    <FormScreen
      form={form}
      footer={
        <AppButton
          title={t('reconcile.continue')}
          isLoading={form.isSubmitting}
          onPress={submitForm}
        />
      }>
      <Notice icon="fact-check" message={t('reconcile.introduction')} />
      <Section>
        <DateField name="date" label={t('reconcile.statementDate')} />
        <AmountField
          name="endingBalance"
          icon="attach-money"
          label={t('reconcile.endingBalance')}
          returnKeyType="done"
        />
        <SwitchField
          name="isOverdrawn"
          icon="trending-down"
          title={t('reconcile.overdrawn')}
          subtitle={t('reconcile.overdrawnHint')}
        />
      </Section>
    </FormScreen>
  );
}
