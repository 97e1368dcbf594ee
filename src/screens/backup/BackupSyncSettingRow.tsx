import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/routes';
import {
  useDailyBackupFailureQuery,
  useSyncStatusQuery,
} from '../../store/backupApi';

export function BackupSyncSettingRow() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: status} = useSyncStatusQuery();
  const hasBackupFailed = Boolean(useDailyBackupFailureQuery().data);
  const isCodeRefused = status?.condition === 'codeRefused';
  const reviewItemCount = status?.reviewItemCount ?? 0;
  const needsAttention =
    isCodeRefused || reviewItemCount > 0 || hasBackupFailed;
  const statusText =
    reviewItemCount > 0 && !isCodeRefused
      ? t('sync.review.itemCount', {count: reviewItemCount})
      : status && t(`sync.conditions.${status.condition}`);
  return (
    <ListRow
      icon={needsAttention ? 'sync-problem' : 'cloud-sync'}
      color={needsAttention ? 'warning' : undefined}
      title={t('backup.title')}
      value={statusText}
      subtitle={hasBackupFailed ? t('backup.dailyFailed') : undefined}
      onPress={() => navigation.navigate('BackupSync')}
    />
  );
}
