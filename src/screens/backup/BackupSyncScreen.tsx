import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../components/Columns';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {useAppNavigation, useRouteParams} from '../../navigation/routes';
import type {SyncStatus} from '../../services/sync/syncStatus';
import {useSyncStatusQuery} from '../../store/backupApi';
import {BackupList} from './BackupList';
import {useBackupDialog} from './restore/useBackupDialog';
import {SyncCard} from './SyncCard';
import {WaitingSection} from './WaitingSection';

function SyncColumn({status}: {status: SyncStatus}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <SyncCard status={status} />
      {status.reviewItemCount > 0 && (
        <Notice
          tone="warning"
          title={t('sync.review.itemCount', {count: status.reviewItemCount})}
          message={t('sync.review.notice')}
          action={{
            label: t('sync.review.open'),
            onPress: () => navigation.navigate('SyncReview'),
          }}
        />
      )}
      <WaitingSection status={status} />
      <Section>
        {status.condition !== 'unpaired' && (
          <ListRow
            icon="key"
            title={t('sync.pairingCode')}
            subtitle={t('sync.pairingCodeHint')}
            onPress={() => navigation.navigate('PairingCode', {isNew: false})}
          />
        )}
        <ListRow
          icon="dns"
          title={t('server.address')}
          subtitle={status.serverUrl || t('server.notSet')}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      </Section>
    </>
  );
}

export function BackupSyncScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const action = useRouteParams<'BackupSync'>()?.action;
  const statusQuery = useSyncStatusQuery();
  const {openPickedFile} = useBackupDialog();

  useEffect(() => {
    if (action === 'enterCode') {
      navigation.navigate('EnterCode');
    } else if (action === 'restoreFile') {
      openPickedFile('restore');
    }
  }, [action, navigation, openPickedFile]);

  return (
    <Screen isWide>
      <Columns
        left={
          <QueryView query={statusQuery}>
            {status => <SyncColumn status={status} />}
          </QueryView>
        }
        right={
          <>
            <BackupList condition={statusQuery.data?.condition} />
            <Section title={t('backup.files.title')}>
              <ListRow
                icon="settings-backup-restore"
                title={t('backup.files.restore')}
                subtitle={t('backup.files.restoreHint')}
                onPress={() => openPickedFile('restore')}
              />
              <ListRow
                icon="drive-file-move"
                title={t('backup.files.import')}
                subtitle={t('backup.files.importHint')}
                onPress={() => openPickedFile('import')}
              />
              <ListRow
                icon="table-view"
                title={t('backup.files.exportCsv')}
                subtitle={t('backup.files.exportCsvHint')}
                onPress={() => navigation.navigate('CsvExport')}
              />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
