import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {ListRow} from '../../../components/ListRow';
import type {BackupFile} from '../../../domain/backup/backupFile';
import {summarizeBackupAccounts} from '../../../domain/backup/backupSummary';
import {formatCurrency} from '../../../domain/money';
import {radius, spacing} from '../../../theme/tokens';
import {formatTimestamp} from '../backupFormats';

const MAX_ACCOUNT_ROW_COUNT = 5;

/** Says when and by which edition a backup was made, and lists its accounts. */
export function BackupContents({file}: {file: BackupFile}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const summaries = summarizeBackupAccounts(file.records);
  const hiddenCount = summaries.length - MAX_ACCOUNT_ROW_COUNT;
  return (
    <View style={styles.container}>
      <AppText variant="label" color="secondaryText">
        {[formatTimestamp(file.createdAt), file.edition]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <View style={styles.accounts}>
        {summaries
          .slice(0, MAX_ACCOUNT_ROW_COUNT)
          .map(({account, transactionCount, balance}) => (
            <ListRow
              key={account.id}
              title={account.name}
              subtitle={t('backup.entryCount', {count: transactionCount})}
              value={formatCurrency(balance)}
            />
          ))}
        {hiddenCount > 0 && (
          <ListRow title={t('backup.moreAccounts', {count: hiddenCount})} />
        )}
        {summaries.length === 0 && <ListRow title={t('backup.noAccounts')} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  container: {gap: spacing.sm},
  accounts: {backgroundColor: colors.inset, borderRadius: radius.card},
}));
