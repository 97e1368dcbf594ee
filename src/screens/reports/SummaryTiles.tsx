import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import {useIsTablet} from '../../components/useIsTablet';
import type {Cents} from '../../domain/records';
import {getNetAmount, type CashFlow} from '../../domain/reports';
import {spacing} from '../../theme/tokens';

interface TileProps {
  label: string;
  icon: IconName;
  amount: Cents;
  /** On a phone, puts the label and the amount on one line. */
  isFullWidth?: boolean;
}

function Tile({label, icon, amount, isFullWidth = false}: TileProps) {
  const isTablet = useIsTablet();
  return (
    <View accessible style={isTablet ? styles.oneOfThree : styles.oneOfTwo}>
      <Card style={[styles.card, isFullWidth && !isTablet && styles.line]}>
        <View style={styles.heading}>
          <Icon name={icon} size="sm" color="secondaryText" />
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
        </View>
        <AmountText
          amount={amount}
          isSigned
          variant={isTablet ? 'title' : 'heading'}
          weight="bold"
        />
      </Card>
    </View>
  );
}

export function SummaryTiles({total}: {total: CashFlow}) {
  const {t} = useTranslation();
  return (
    <View style={styles.tiles}>
      <Tile
        label={t('reports.income')}
        icon="south-west"
        amount={total.income}
      />
      <Tile
        label={t('reports.expense')}
        icon="north-east"
        amount={-total.expense}
      />
      <Tile
        label={t('reports.net')}
        icon="swap-vert"
        amount={getNetAmount(total)}
        isFullWidth
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  oneOfTwo: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
  oneOfThree: {flexGrow: 1, minWidth: '30%', maxWidth: '100%'},
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
