import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconBadge} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {LoadingState, QueryView} from '../../components/QueryView';
import {Section} from '../../components/Section';
import {AppButton} from '../../components/AppButton';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import {mergeBackupLists} from '../../services/backup/backupList';
import {createBackup} from '../../services/backup/createBackup';
import type {SyncCondition} from '../../services/sync/syncStatus';
import {
  useDailyBackupFailureQuery,
  useLocalBackupsQuery,
  useServerBackupsQuery,
} from '../../store/backupApi';
import {BackupRow} from './BackupRow';

const COLLAPSED_ROW_COUNT = 3;
const SERVERLESS_CONDITIONS: SyncCondition[] = [
  'unpaired',
  'codeRefused',
  'offline',
];

/** The backups on this device and on the server, under the button that makes one. */
export function BackupList({
  condition = 'unpaired',
}: {
  condition?: SyncCondition;
}) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const {data: dailyFailure} = useDailyBackupFailureQuery();
  const localQuery = useLocalBackupsQuery();
  const serverQuery = useServerBackupsQuery(undefined, {
    skip: SERVERLESS_CONDITIONS.includes(condition),
  });
  const [backUp, isBackingUp] = useAction(async context => {
    await createBackup(context);
    showToast(t('backup.created'));
  });

  const backups = mergeBackupLists(
    localQuery.data ?? [],
    serverQuery.currentData ?? [],
  );
  const isCollapsed = !isExpanded && backups.length > COLLAPSED_ROW_COUNT + 1;
  const visibleBackups = isCollapsed
    ? backups.slice(0, COLLAPSED_ROW_COUNT)
    : backups;
  const isLoading = serverQuery.isLoading;
  return (
    <>
      <AppButton
        icon="save"
        title={t('backup.backUpNow')}
        variant={condition === 'unpaired' ? 'secondary' : 'primary'}
        isLoading={isBackingUp}
        onPress={backUp}
      />
      {dailyFailure ? (
        <Notice
          tone="warning"
          title={t('backup.dailyFailed')}
          message={dailyFailure}
        />
      ) : null}
      <QueryView query={localQuery}>
        {() => (
          <Section
            title={t('backup.list.title')}
            footer={t(
              condition === 'unpaired'
                ? 'backup.list.unpairedFooter'
                : 'backup.list.pairedFooter',
            )}>
            {visibleBackups.map(backup => (
              <BackupRow key={backup.fileName} backup={backup} />
            ))}
            {isCollapsed && (
              <ListRow
                color="accent"
                title={t('backup.list.showAll', {count: backups.length})}
                trailing={null}
                onPress={() => setIsExpanded(true)}
              />
            )}
            {backups.length === 0 && isLoading && <LoadingState />}
            {backups.length === 0 && !isLoading && (
              <ListRow
                leading={<IconBadge name="history" color="secondaryText" />}
                title={t('backup.list.empty')}
                subtitle={t('backup.list.emptyHint')}
              />
            )}
          </Section>
        )}
      </QueryView>
      {serverQuery.error && (
        <Notice
          tone="warning"
          title={t('backup.list.serverFailed')}
          message={serverQuery.error.message ?? t('common.errors.unexpected')}
          action={{label: t('common.tryAgain'), onPress: serverQuery.refetch}}
        />
      )}
    </>
  );
}
