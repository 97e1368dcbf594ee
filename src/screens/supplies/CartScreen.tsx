import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Columns} from '../../components/Columns';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useIsOnline} from '../../components/useIsOnline';
import {useIsTablet} from '../../components/useIsTablet';
import {formatCurrency} from '../../domain/money';
import {priceItems} from '../../domain/supplies/orders';
import {useAppNavigation} from '../../navigation/routes';
import {useSuppliesQuery, type SuppliesOverview} from '../../store/suppliesApi';
import {CheckoutNotice} from './CheckoutNotice';
import {EmptyCart} from './EmptyCart';
import {InvoiceNotice} from './InvoiceNotice';
import {OrderSummary} from './OrderSummary';
import {ProductCard} from './ProductCard';
import {useAccounts} from './useAccounts';

function Cart({cart, hasServer, unconfirmedOrderId}: SuppliesOverview) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const accounts = useAccounts();
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  if (cart.length === 0) {
    return (
      <Screen>
        <EmptyCart />
      </Screen>
    );
  }
  const total = formatCurrency(priceItems(cart).totalCents);
  return (
    <Screen
      isWide
      footer={
        <AppButton
          title={t('store.cart.checkOut', {total})}
          disabled={!hasServer || !isOnline}
          onPress={() => navigation.navigate('SupplyCheckout')}
        />
      }>
      <CheckoutNotice
        hasServer={hasServer}
        isOnline={isOnline}
        hasUnconfirmedOrder={unconfirmedOrderId !== null}
      />
      <Columns
        left={cart.map(item => (
          <ProductCard key={item.sku} {...item} accounts={accounts} />
        ))}
        right={isTablet ? <OrderSummary cart={cart} /> : <InvoiceNotice />}
      />
    </Screen>
  );
}

export function CartScreen() {
  const suppliesQuery = useSuppliesQuery();
  return (
    <QueryView query={suppliesQuery}>
      {supplies => <Cart {...supplies} />}
    </QueryView>
  );
}
