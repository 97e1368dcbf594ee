import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {IconBadge} from '../../components/Icon';
import {ProgressBar} from '../../components/ProgressBar';
import {TONES} from '../../components/tones';
import {useAction} from '../../components/useAction';
import {i18n} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/routes';
import {retrySyncJobs} from '../../services/sync/jobRunner';
import {startSync} from '../../services/sync/pairing';
import type {SyncStatus} from '../../services/sync/syncStatus';
import {spacing} from '../../theme/tokens';
import {formatTimestamp} from './backupFormats';
import {SYNC_APPEARANCE} from './syncAppearance';

function describeStatus(status: SyncStatus): string {
  const {condition, progress, lastSyncAt, jobs} = status;
  if (
    condition === 'unpaired' ||
    condition === 'codeRefused' ||
    condition === 'offline'
  ) {
    return i18n.t(`sync.explanations.${condition}`);
  }
  if (progress?.phase === 'pull' && progress.recordCount > 0) {
    return i18n.t('sync.received', {count: progress.recordCount});
  }
  const failure = jobs.find(job => job.kind === 'sync')?.failure;
  if (failure && !progress) {
    return failure.message;
  }
  return lastSyncAt === null
    ? i18n.t('sync.firstSync')
    : i18n.t('sync.lastSync', {time: formatTimestamp(lastSyncAt)});
}

function SyncButtons({status: {condition, serverUrl}}: {status: SyncStatus}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [syncNow, isSyncing] = useAction(retrySyncJobs);
  const [turnOnSync, isTurningOn] = useAction(async context => {
    await startSync(context);
    navigation.navigate('PairingCode', {isNew: true});
  });
  const enterCode = () => navigation.navigate('EnterCode');

  if (condition === 'unpaired') {
    return (
      <ButtonRow>
        {serverUrl === '' ? (
          <AppButton
            title={t('sync.setServer')}
            onPress={() => navigation.navigate('ServerAddress')}
          />
        ) : (
          <AppButton
            title={t('sync.turnOn')}
            isLoading={isTurningOn}
            onPress={turnOnSync}
          />
        )}
        <AppButton
          variant="secondary"
          title={t('sync.enterCode.title')}
          onPress={enterCode}
        />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {condition === 'codeRefused' && (
        <AppButton title={t('sync.enterNewCode')} onPress={enterCode} />
      )}
      <AppButton
        variant="secondary"
        icon="sync"
        title={t('sync.syncNow')}
        isLoading={isSyncing || condition === 'syncing'}
        disabled={condition === 'offline'}
        onPress={syncNow}
      />
    </ButtonRow>
  );
}

export function SyncCard({status}: {status: SyncStatus}) {
  const {t} = useTranslation();
  const {condition, progress} = status;
  const {icon, tone} = SYNC_APPEARANCE[condition];
  return (
    <Card>
      <View style={styles.header}>
        <IconBadge name={icon} color={TONES[tone].color} />
        <View aria-live="polite" style={styles.texts}>
          <AppText variant="heading" role="heading">
            {t(`sync.conditions.${condition}`)}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {describeStatus(status)}
          </AppText>
        </View>
      </View>
      {progress?.phase === 'push' && progress.recordCount > 0 && (
        <ProgressBar
          label={t('sync.sent', {count: progress.recordCount})}
          fraction={progress.recordCount / progress.totalCount}
        />
      )}
      <SyncButtons status={status} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1},
});
