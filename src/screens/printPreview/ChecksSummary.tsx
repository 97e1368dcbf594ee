import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {formatCurrency, sumAmounts} from '../../domain/money';
import type {CheckJobPreview} from '../../services/printing/printChecks';
import {spacing} from '../../theme/tokens';

/** Repeats the payee and amount at a size that reads without zooming. */
export function ChecksSummary({
  preview: {account, checks, name},
}: {
  preview: CheckJobPreview;
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.summary}>
      <View style={styles.titles}>
        <AppText variant="heading" numberOfLines={2}>
          {checks.length === 1
            ? checks[0]?.payee
            : t('printing.summary.checkCount', {checkCount: checks.length})}
        </AppText>
        <AppText variant="label" color="secondaryText" numberOfLines={2}>
          {t('printing.summary.source', {job: name, account: account.name})}
        </AppText>
      </View>
      <AppText variant="title">{formatCurrency(sumAmounts(checks))}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: {flexGrow: 1, flexShrink: 1},
});
