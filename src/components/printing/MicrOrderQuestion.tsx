import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Account, MicrOrder} from '../../domain/records';
import {saveMicrOrder} from '../../services/printing/micrOrder';
import {AppButton} from '../AppButton';
import {AppText} from '../AppText';
import {Screen} from '../Screen';
import {Section} from '../Section';
import {useAction} from '../useAction';
import {MicrOrderField} from './MicrOrderField';

/** The screen that asks a personal-size account for its missing `micrOrder`, and saves the answer. */
export function MicrOrderQuestion({
  account,
  checkNo,
}: {
  account: Account;
  checkNo: number;
}) {
  const {t} = useTranslation();
  const [order, setOrder] = useState<MicrOrder | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [submitAnswer, isSaving] = useAction(async context => {
    setHasSubmitted(true);
    if (order) {
      await saveMicrOrder(context, account.id, order);
    }
  });
  return (
    <Screen
      footer={
        <AppButton
          title={t('printing.micrOrder.continue')}
          onPress={submitAnswer}
          isLoading={isSaving}
        />
      }>
      <AppText variant="title" role="heading">
        {t('printing.micrOrder.title')}
      </AppText>
      <Section footer={t('printing.micrOrder.explanation')}>
        <MicrOrderField
          routing={account.routing}
          accountNo={account.accountNo}
          checkNo={checkNo}
          value={order}
          onChange={setOrder}
          error={
            hasSubmitted && !order
              ? t('printing.micrOrder.required')
              : undefined
          }
        />
      </Section>
    </Screen>
  );
}
