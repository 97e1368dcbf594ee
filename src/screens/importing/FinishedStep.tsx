import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {ButtonRow} from '../../components/ButtonRow';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {formatSignedCurrency} from '../../domain/money';
import {useAppNavigation} from '../../navigation/routes';
import type {ImportSummary} from '../../services/importing/lastImport';
import {CheckAlerts} from './CheckAlerts';
import {describeChangeCounts} from './importTexts';
import {useUndoImport} from './useUndoImport';

interface Props {
  accountId: string;
  summary: ImportSummary;
  onUndone(): void;
}

export function FinishedStep({accountId, summary, onUndone}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [undoImport, isUndoing] = useUndoImport(accountId, onUndone);
  const balanceText =
    summary.netAmount === 0
      ? t('importing.finished.sameBalance')
      : t('importing.finished.newBalance', {
          amount: formatSignedCurrency(summary.netAmount),
        });
  return (
    <Screen
      footer={
        <ButtonRow>
          <AppButton
            variant="secondary"
            icon="undo"
            title={t('importing.undo.action')}
            isLoading={isUndoing}
            onPress={undoImport}
          />
          <AppButton title={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      }>
      <CheckAlerts alerts={summary.alerts} />
      <EmptyState
        icon="check"
        tone="success"
        title={t('importing.finished.title')}
        message={`${describeChangeCounts(summary)}\n${balanceText}`}
      />
    </Screen>
  );
}
