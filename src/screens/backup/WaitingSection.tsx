import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {parseBackupFileName} from '../../domain/backup/backupFileName';
import type {SyncStatus} from '../../services/sync/syncStatus';
import {formatTimestamp} from './backupFormats';

/** Lists what the server does not have yet. */
export function WaitingSection({status}: {status: SyncStatus}) {
  const {t} = useTranslation();
  const uploads = status.jobs.filter(job => job.kind === 'uploadBackup');
  if (status.unsentRecordCount + uploads.length === 0) {
    return null;
  }
  return (
    <Section title={t('sync.waiting.title')}>
      {status.unsentRecordCount > 0 && (
        <ListRow
          icon="edit-note"
          title={t('sync.waiting.changes', {count: status.unsentRecordCount})}
          subtitle={t('sync.waiting.savedHere')}
        />
      )}
      {uploads.map(({fileName, failure}) => {
        const name = parseBackupFileName(fileName);
        return (
          <ListRow
            key={fileName}
            icon="backup"
            title={t('sync.waiting.backup', {
              time: name ? formatTimestamp(name.createdAt) : fileName,
            })}
            subtitle={failure?.message ?? t('sync.waiting.savedHere')}
          />
        );
      })}
    </Section>
  );
}
