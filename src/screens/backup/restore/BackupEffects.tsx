import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Notice} from '../../../components/Notice';
import type {ImportSummary} from '../../../services/backup/importBackup';
import type {RestorePreview} from '../../../services/backup/restoreBackup';

export function RestoreEffects({preview}: {preview: RestorePreview}) {
  const {t} = useTranslation();
  const {isPaired, hasSynced, removedCount, revertedCount, keptPrintedCount} =
    preview;
  const scope = isPaired ? 'paired' : 'unpaired';
  const isUnsynced = isPaired && !hasSynced;
  const effects = [
    removedCount > 0 &&
      t(`backup.restore.${scope}.removed`, {count: removedCount}),
    revertedCount > 0 && t('backup.restore.reverted', {count: revertedCount}),
    keptPrintedCount > 0 &&
      t('backup.restore.keptPrinted', {count: keptPrintedCount}),
    isUnsynced && t('backup.restore.unsynced'),
  ].filter(Boolean);
  return (
    <>
      <Notice
        tone={effects.length > 0 ? 'warning' : 'info'}
        title={t(`backup.restore.${scope}.title`)}
        message={effects.join(' ') || t('backup.restore.noLoss')}
      />
      <AppText variant="label" color="secondaryText">
        {t('backup.safetyHint')}
      </AppText>
    </>
  );
}

export function ImportEffects({summary}: {summary: ImportSummary}) {
  const {t} = useTranslation();
  if (summary.recordCount === 0) {
    return <Notice tone="success" message={t('backup.import.nothingNew')} />;
  }
  return (
    <>
      <Notice
        title={t('backup.import.adds', {
          accounts: t('backup.accountCount', {count: summary.accountCount}),
          entries: t('backup.entryCount', {count: summary.transactionCount}),
        })}
        message={t('backup.import.keeps')}
      />
      <AppText variant="label" color="secondaryText">
        {t('backup.safetyHint')}
      </AppText>
    </>
  );
}
