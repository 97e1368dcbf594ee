import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {showErrorToast} from '../../components/useAction';
import type {Sku} from '../../domain/supplies/catalog';
import {MAX_ITEM_QUANTITY} from '../../domain/supplies/orders';
import {adjustCartQuantity} from '../../services/supplies/suppliesState';
import {useServiceContext} from '../../store/ServiceProvider';
import {radius, sizes, spacing} from '../../theme/tokens';

/** An Add button, which becomes a stepper once the product is in the cart. */
export function QuantityControl({sku, qty}: {sku: Sku; qty: number}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const context = useServiceContext();
  const name = t(`store.products.${sku}.name`);

  // Not `useAction`, which would drop the second of two quick taps.
  function adjustQuantity(change: number) {
    adjustCartQuantity(context, sku, change).catch(error =>
      showErrorToast(context, error),
    );
  }

  if (qty === 0) {
    return (
      <Touchable
        aria-label={t('store.addProduct', {name})}
        onPress={() => adjustQuantity(1)}
        style={[styles.control, styles.addButton]}>
        <Icon name="add-shopping-cart" size="md" />
        <AppText weight="medium" color="accent">
          {t('store.add')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <View style={styles.control}>
      <IconButton
        icon={qty === 1 ? 'delete-outline' : 'remove'}
        label={t(qty === 1 ? 'store.remove' : 'store.decrease', {name})}
        onPress={() => adjustQuantity(-1)}
      />
      <AppText
        weight="bold"
        align="center"
        aria-label={t('store.quantity', {count: qty})}
        aria-live="polite"
        style={styles.quantity}>
        {qty}
      </AppText>
      <IconButton
        icon="add"
        label={t('store.increase', {name})}
        disabled={qty >= MAX_ITEM_QUANTITY}
        onPress={() => adjustQuantity(1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  addButton: {gap: spacing.sm, paddingHorizontal: spacing.xl},
  quantity: {minWidth: spacing.xl},
}));
