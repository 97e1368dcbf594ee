import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/routes';
import {useSyncStatusQuery} from '../../store/backupApi';

export function BackupSyncSettingRow() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {data: status} = useSyncStatusQuery();
  const isCodeRefused = status?.condition === 'codeRefused';
  const reviewItemCount = status?.reviewItemCount ?? 0;
  const needsAttention = isCodeRefused || reviewItemCount > 0;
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
      onPress={() => navigation.navigate('BackupSync')}
    />
  );
}
