import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {radius, spacing} from '../../theme/tokens';

/** Shows where the routing and account numbers are on the bottom line of a check. */
export function BankNumbersHint() {
  const {t} = useTranslation();
  const styles = useStyles();
  const numbers = [
    {digits: '|: 123456780 |:', label: t('accounts.edit.routingShort')},
    {digits: '0012345678 ||·', label: t('accounts.edit.accountNoShort')},
  ];
  return (
    <View style={styles.hint}>
      <AppText variant="label" color="secondaryText">
        {t('accounts.edit.numbersHint')}
      </AppText>
      <View aria-hidden style={styles.checkBottom}>
        {numbers.map(({digits, label}) => (
          <View key={label}>
            <AppText variant="label" weight="bold" align="center">
              {digits}
            </AppText>
            <View style={styles.bracket} />
            <AppText
              variant="caption"
              weight="medium"
              color="accent"
              align="center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  hint: {padding: spacing.lg, gap: spacing.sm},
  checkBottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
  bracket: {
    height: spacing.xs,
    marginBottom: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.accent,
  },
}));
