import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import type {Account} from '../../domain/records';
import {
  CATALOG,
  isProductCompatible,
  type Sku,
} from '../../domain/supplies/catalog';
import {spacing} from '../../theme/tokens';
import {ProductIllustration} from './illustrations/ProductIllustration';
import {QuantityControl} from './QuantityControl';

interface Props {
  sku: Sku;
  /** The quantity in the cart. */
  qty: number;
  accounts: Account[];
}

function CompatibilityMark({sku, accounts}: Omit<Props, 'qty'>) {
  const {t} = useTranslation();
  const matches = accounts.filter(account => isProductCompatible(sku, account));
  if (!matches[0]) {
    return null;
  }
  return (
    <View style={styles.mark}>
      <Icon name="check-circle" size="sm" color="moneyIn" />
      <AppText
        variant="caption"
        weight="medium"
        color="moneyIn"
        style={styles.texts}>
        {t('store.fitsAccount', {count: matches.length, name: matches[0].name})}
      </AppText>
    </View>
  );
}

export function ProductCard({sku, qty, accounts}: Props) {
  const {t} = useTranslation();
  const {kind, packSize, unitCents} = CATALOG[sku];
  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <ProductIllustration sku={sku} variant="large" />
        <View style={styles.texts}>
          <AppText weight="medium">{t(`store.products.${sku}.name`)}</AppText>
          <AppText variant="label" color="secondaryText">
            {t(`store.products.${sku}.description`)}
          </AppText>
          <CompatibilityMark sku={sku} accounts={accounts} />
        </View>
      </View>
      <View style={styles.purchase}>
        <View>
          <AmountText amount={unitCents} variant="heading" weight="bold" />
          <AppText variant="caption" color="secondaryText">
            {t(`store.packSizes.${kind}`, {count: packSize})}
          </AppText>
        </View>
        <QuantityControl sku={sku} qty={qty} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, justifyContent: 'space-between'},
  details: {flexDirection: 'row', gap: spacing.lg},
  texts: {flex: 1, gap: spacing.xs},
  mark: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs},
  purchase: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
