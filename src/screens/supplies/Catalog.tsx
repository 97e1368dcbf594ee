import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip, ChipRow} from '../../components/Chip';
import {groupItems} from '../../domain/collections';
import {getQuantity} from '../../domain/supplies/cart';
import {
  CATALOG,
  isProductCompatible,
  SKUS,
} from '../../domain/supplies/catalog';
import type {CartItem} from '../../domain/supplies/orders';
import {spacing} from '../../theme/tokens';
import {CardGrid} from './CardGrid';
import {ProductCard} from './ProductCard';
import {useAccounts} from './useAccounts';

export function Catalog({cart}: {cart: CartItem[]}) {
  const {t} = useTranslation();
  const accounts = useAccounts();
  const [isFilterOn, setIsFilterOn] = useState(false);
  const hasAccounts = accounts.length > 0;
  const visibleSkus =
    isFilterOn && hasAccounts
      ? SKUS.filter(sku =>
          accounts.some(account => isProductCompatible(sku, account)),
        )
      : SKUS;
  const skusByKind = groupItems(visibleSkus, sku => CATALOG[sku].kind);
  return (
    <>
      {hasAccounts && (
        <ChipRow>
          <Chip
            label={t('store.filters.all')}
            isSelected={!isFilterOn}
            onPress={() => setIsFilterOn(false)}
          />
          <Chip
            label={t('store.filters.compatible')}
            isSelected={isFilterOn}
            onPress={() => setIsFilterOn(true)}
          />
        </ChipRow>
      )}
      {[...skusByKind].map(([kind, skus]) => (
        <View key={kind} style={styles.group}>
          <AppText variant="heading" role="heading">
            {t(`store.kinds.${kind}`)}
          </AppText>
          <CardGrid>
            {skus.map(sku => (
              <ProductCard
                key={sku}
                sku={sku}
                qty={getQuantity(cart, sku)}
                accounts={accounts}
              />
            ))}
          </CardGrid>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({group: {gap: spacing.md}});
