import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {EmptyState} from '../../components/EmptyState';
import {IconBadge} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {formatDate, getLocalDate} from '../../domain/dates';
import type {Account} from '../../domain/records';
import {useLastImportQuery} from '../../store/importingApi';
import {CheckAlerts} from './CheckAlerts';
import {describeChangeCounts, joinDetails} from './importTexts';
import type {ImportFlow} from './useImportFlow';
import {useUndoImport} from './useUndoImport';

const SOURCES = [
  {name: 'bank', icon: 'account-balance'},
  {name: 'program', icon: 'history'},
] as const;

function LastImport({accountId}: {accountId: string}) {
  const {t} = useTranslation();
  const {data: summary, error, refetch} = useLastImportQuery(accountId);
  const [undoImport, isUndoing] = useUndoImport(accountId);
  if (error) {
    return (
      <Notice
        tone="danger"
        message={t('importing.lastImport.loadFailed')}
        action={{label: t('common.tryAgain'), onPress: refetch}}
      />
    );
  }
  return summary ? (
    <>
      <Section title={t('importing.lastImport.title')}>
        <ListRow
          icon="description"
          title={summary.fileName}
          subtitle={joinDetails([
            formatDate(getLocalDate(new Date(summary.importedAt))),
            describeChangeCounts(summary),
          ])}
        />
        <ListRow
          icon="undo"
          color="moneyOut"
          title={t('importing.undo.action')}
          trailing={null}
          disabled={isUndoing}
          onPress={undoImport}
        />
      </Section>
      <CheckAlerts alerts={summary.alerts} />
    </>
  ) : null;
}

export function StartStep({
  account,
  flow,
}: {
  account: Account;
  flow: ImportFlow;
}) {
  const {t} = useTranslation();
  return (
    <Screen
      footer={
        <AppButton
          icon="folder-open"
          title={t('importing.chooseFile')}
          isLoading={flow.isBusy}
          onPress={flow.pickFile}
        />
      }>
      <EmptyState
        icon="file-download"
        title={t('importing.start.title', {account: account.name})}
        message={t('importing.start.message')}
      />
      <LastImport accountId={account.id} />
      <Section>
        {SOURCES.map(({name, icon}) => (
          <ListRow
            key={name}
            leading={<IconBadge name={icon} />}
            title={t(`importing.start.${name}Title`)}
            subtitle={t(`importing.start.${name}Hint`)}
          />
        ))}
      </Section>
    </Screen>
  );
}
