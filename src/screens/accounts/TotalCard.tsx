import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import type {AccountSummary} from '../../services/accounts';
import {radius, spacing} from '../../theme/tokens';

export function TotalCard({summaries}: {summaries: AccountSummary[]}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const total = summaries.reduce((sum, {balance}) => sum + balance, 0);
  return (
    <View accessible style={styles.card}>
      <AppText variant="label" weight="medium" color="onPrimary">
        {t('accounts.totalBalance')}
      </AppText>
      <AmountText amount={total} variant="display" color="onPrimary" />
      <AppText variant="label" color="onPrimary">
        {t('accounts.accountCount', {count: summaries.length})}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
}));
