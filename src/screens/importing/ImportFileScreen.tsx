import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useScreenHeader} from '../../components/useScreenHeader';
import {useRouteParams} from '../../navigation/routes';
import type {AccountSummary} from '../../services/accounts';
import {useAccountSummaryQuery} from '../../store/ledgerApi';
import {AccountChoiceStep} from './AccountChoiceStep';
import {ColumnsStep} from './ColumnsStep';
import {FinishedStep} from './FinishedStep';
import {NoRowsStep} from './NoRowsStep';
import {ProgressStep} from './ProgressStep';
import {ReviewStep} from './review/ReviewStep';
import {StartStep} from './StartStep';
import {useImportFlow} from './useImportFlow';

function ImportSteps({accountSummary}: {accountSummary: AccountSummary}) {
  const {t} = useTranslation();
  const {account} = accountSummary;
  const flow = useImportFlow(account.id);
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const {state, progress} = flow;
  const openColumns = () => setIsEditingColumns(true);
  const closeColumns = () => setIsEditingColumns(false);

  useScreenHeader({
    title: t(isEditingColumns ? 'importing.columns.title' : 'importing.title'),
  });
  // Back leaves only the column editor. It waits for a save, whose result may hold a warning about a check.
  usePreventRemove(
    isEditingColumns || progress?.task === 'saving',
    closeColumns,
  );

  if (progress) {
    return <ProgressStep progress={progress} />;
  }
  if (isEditingColumns && 'file' in state && state.file.csvLayout) {
    return (
      <ColumnsStep
        layout={state.file.csvLayout}
        onCancel={closeColumns}
        onApply={mapping => {
          closeColumns();
          flow.changeSettings(state, {mapping});
        }}
      />
    );
  }
  switch (state.step) {
    case 'start':
      return <StartStep account={account} flow={flow} />;
    case 'refused':
      return (
        <Screen>
          <EmptyState
            icon="error-outline"
            tone="danger"
            title={t('importing.refusedTitle')}
            message={state.message}
            action={{
              label: t('importing.chooseAnother'),
              onPress: flow.pickFile,
            }}
          />
        </Screen>
      );
    case 'noRows':
      return (
        <NoRowsStep
          file={state.file}
          onEditColumns={openColumns}
          onPickFile={flow.pickFile}
        />
      );
    case 'accountChoice':
      return (
        <AccountChoiceStep
          file={state.file}
          account={account}
          onChoose={fileAccount => flow.chooseAccount(state, fileAccount)}
          onEditColumns={openColumns}
        />
      );
    case 'review':
      return (
        <ReviewStep
          state={state}
          flow={flow}
          accountSummary={accountSummary}
          onEditColumns={openColumns}
        />
      );
    case 'finished':
      return (
        <FinishedStep
          accountId={account.id}
          summary={state.summary}
          onUndone={() => flow.showState({step: 'start'})}
        />
      );
  }
}

export function ImportFileScreen() {
  const {accountId} = useRouteParams<'ImportFile'>();
  const query = useAccountSummaryQuery(accountId);
  return (
    <QueryView query={query} keepsData>
      {accountSummary => <ImportSteps accountSummary={accountSummary} />}
    </QueryView>
  );
}
