import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useDialogs} from '../../components/dialogs/useDialogs';
import {IconBadge, type IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/Toast';
import {useAction} from '../../components/useAction';
import type {BackupKind} from '../../domain/backup/backupFileName';
import {
  deleteBackup,
  saveBackupAs,
  shareBackup,
} from '../../services/backup/backupFiles';
import type {BackupListItem} from '../../services/backup/backupList';
import {useColors} from '../../theme/theme';
import {formatFileSize, formatTimestamp} from './backupFormats';
import {useBackupDialog} from './restore/useBackupDialog';

const KIND_ICONS: Record<BackupKind, IconName> = {
  manual: 'save',
  automatic: 'schedule',
  safety: 'undo',
};

function getLocationName({isOnDevice, serverId}: BackupListItem) {
  if (serverId === null) {
    return 'device';
  }
  return isOnDevice ? 'both' : 'server';
}

export function BackupRow({backup}: {backup: BackupListItem}) {
  const {t} = useTranslation();
  const colors = useColors();
  const dialogs = useDialogs();
  const {openStoredBackup} = useBackupDialog();
  const title = formatTimestamp(backup.createdAt);
  const locationName = getLocationName(backup);

  const [share, isSharing] = useAction(context => shareBackup(context, backup));
  const [saveCopy, isSaving] = useAction(async context => {
    if ((await saveBackupAs(context, backup)) === 'saved') {
      showToast(t('backup.menu.saved'));
    }
  });
  const [confirmDeletion] = useAction(async context => {
    const isConfirmed = await dialogs.confirmAction({
      title: t('backup.menu.deleteTitle'),
      message: t(`backup.menu.deleteMessages.${locationName}`, {time: title}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteBackup(context, backup);
    }
  });

  const showMenu = () =>
    dialogs.showMenu(title, [
      {
        icon: 'settings-backup-restore',
        title: t('backup.menu.restore'),
        onPress: () => openStoredBackup(backup),
      },
      {
        icon: 'save-alt',
        title: t('backup.menu.save'),
        subtitle: t('backup.menu.saveHint'),
        onPress: saveCopy,
      },
      {icon: 'share', title: t('backup.menu.share'), onPress: share},
      {
        icon: 'delete-outline',
        title: t('common.delete'),
        color: 'moneyOut',
        onPress: confirmDeletion,
      },
    ]);

  return (
    <ListRow
      leading={<IconBadge name={KIND_ICONS[backup.kind]} />}
      title={title}
      subtitle={[
        t(`backup.kinds.${backup.kind}`),
        t(`backup.locations.${locationName}`),
        formatFileSize(backup.sizeBytes),
      ].join(' · ')}
      trailing={
        isSharing || isSaving ? (
          <ActivityIndicator color={colors.accent} />
        ) : undefined
      }
      onPress={showMenu}
    />
  );
}
