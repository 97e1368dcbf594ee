import {Divider} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {formatCurrency} from '../../domain/money';
import type {SupplyOrder} from '../../domain/supplies/orders';
import {spacing} from '../../theme/tokens';
import {ProductIllustration} from './illustrations/ProductIllustration';

/** The items and the total of an order, for a `Card`. */
export function OrderLines({
  items,
  totalCents,
}: Pick<SupplyOrder, 'items' | 'totalCents'>) {
  const {t} = useTranslation();
  return (
    <>
      {items.map(({sku, qty, unitCents}) => (
        <View key={sku} style={styles.line}>
          <ProductIllustration sku={sku} variant="small" />
          <View style={styles.texts}>
            <AppText>{t(`store.products.${sku}.name`)}</AppText>
            <View style={styles.amounts}>
              <AppText variant="label" color="secondaryText">
                {t('store.itemLine', {qty, price: formatCurrency(unitCents)})}
              </AppText>
              <AmountText amount={qty * unitCents} variant="label" />
            </View>
          </View>
        </View>
      ))}
      <Divider />
      <View style={styles.amounts}>
        <AppText weight="medium">{t('store.total')}</AppText>
        <AmountText amount={totalCents} variant="heading" weight="bold" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
