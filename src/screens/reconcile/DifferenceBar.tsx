import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppButton} from '../../components/AppButton';
import {AppText} from '../../components/AppText';
import type {Cents} from '../../domain/records';
import {spacing} from '../../theme/tokens';

interface Props {
  difference: Cents;
  isFinishing: boolean;
  onFinish(): void;
}

export function DifferenceBar({difference, isFinishing, onFinish}: Props) {
  const {t} = useTranslation();
  const isBalanced = difference === 0;
  const mismatch = t(
    difference > 0
      ? 'reconcile.statementIsHigher'
      : 'reconcile.statementIsLower',
  );
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.difference}>
        <AppText variant="caption" weight="medium" color="secondaryText">
          {isBalanced ? t('reconcile.balanced') : mismatch}
        </AppText>
        <AmountText
          amount={Math.abs(difference)}
          variant="title"
          color={isBalanced ? 'moneyIn' : 'warning'}
        />
      </View>
      <View style={styles.button}>
        <AppButton
          title={t('reconcile.finish')}
          icon="done-all"
          disabled={!isBalanced}
          isLoading={isFinishing}
          onPress={onFinish}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  difference: {flexGrow: 3, maxWidth: '100%'},
  button: {flexGrow: 1},
});
