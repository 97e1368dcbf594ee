import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/Chip';
import {
  RANGE_ENDS,
  type LedgerScopeState,
} from '../../components/useLedgerScope';
import {formatDate} from '../../domain/dates';
import {spacing} from '../../theme/tokens';

export function ScopeChips({state}: {state: LedgerScopeState}) {
  const {t} = useTranslation();
  const {customRange} = state;
  return (
    <View style={styles.chips}>
      <Chip
        icon="date-range"
        label={state.rangeLabel}
        hasMenu
        onPress={state.chooseRange}
      />
      <Chip
        icon="account-balance"
        label={state.accountLabel}
        hasMenu
        onPress={state.chooseAccount}
      />
      {customRange &&
        RANGE_ENDS.map(end => (
          <Chip
            key={end}
            label={`${t(`reports.scope.${end}`)} ${formatDate(customRange[end])}`}
            hasMenu
            onPress={() => state.pickRangeEnd(end)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
});
