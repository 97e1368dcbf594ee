import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {SwitchField} from '../../components/form/SwitchField';
import {DIGITS_MASK, TextField} from '../../components/form/TextField';
import {Notice} from '../../components/Notice';
import {Section} from '../../components/Section';
import {PayeeAddressField} from '../../components/transactionForm/textFields';
import type {CheckNoRange} from '../../services/checkNumbers';
import {useUsedCheckNosQuery} from '../../store/formApi';

/** `checkNoRange` holds only the typed number; it is `null` when none is typed. */
export function CheckSection({
  checkNoRange,
}: {
  checkNoRange: CheckNoRange | null;
}) {
  const {t} = useTranslation();
  const [duplicateCheckNo] =
    useUsedCheckNosQuery(checkNoRange ?? skipToken).currentData ?? [];
  return (
    <>
      {duplicateCheckNo !== undefined && (
        <Notice
          tone="warning"
          message={t('transactions.duplicateCheckNo', {
            checkNo: duplicateCheckNo,
          })}
        />
      )}
      <Section>
        <TextField
          name="checkNo"
          label={t('transactions.checkNo')}
          icon="tag"
          inputMode="numeric"
          mask={DIGITS_MASK}
        />
        <PayeeAddressField />
        <SwitchField
          name="isWrittenByHand"
          icon="draw"
          title={t('transactions.writtenByHand')}
          subtitle={t('transactions.writtenByHandHint')}
        />
      </Section>
    </>
  );
}
