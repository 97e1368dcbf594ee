import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {IconButton} from '../../components/IconButton';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useScreenHeader} from '../../components/useScreenHeader';
import {formatCurrency} from '../../domain/money';
import {countPacks} from '../../domain/supplies/cart';
import {priceItems} from '../../domain/supplies/orders';
import {useAppNavigation} from '../../navigation/routes';
import {useSuppliesQuery} from '../../store/suppliesApi';
import {Catalog} from './Catalog';

export function StoreScreen() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const suppliesQuery = useSuppliesQuery();
  const cart = suppliesQuery.data?.cart ?? [];

  useScreenHeader({
    buttons: (
      <IconButton
        icon="receipt-long"
        color="onPrimary"
        label={t('store.orders.title')}
        onPress={() => navigation.navigate('SupplyOrders')}
      />
    ),
  });

  const cartButton = cart.length > 0 && (
    <AppButton
      icon="shopping-cart"
      title={t('store.viewCart', {
        count: countPacks(cart),
        total: formatCurrency(priceItems(cart).totalCents),
      })}
      onPress={() => navigation.navigate('SupplyCart')}
    />
  );
  return (
    <Screen isWide footer={cartButton}>
      <QueryView query={suppliesQuery}>
        {() => <Catalog cart={cart} />}
      </QueryView>
    </Screen>
  );
}
