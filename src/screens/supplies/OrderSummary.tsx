import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Notice} from '../../components/Notice';
import {priceItems, type CartItem} from '../../domain/supplies/orders';
import {OrderLines} from './OrderLines';

/** What the cart costs, and how it is paid. */
export function OrderSummary({cart}: {cart: CartItem[]}) {
  const {t} = useTranslation();
  return (
    <>
      <Card title={t('store.checkout.yourOrder')}>
        <OrderLines {...priceItems(cart)} />
      </Card>
      <Notice
        icon="mail-outline"
        title={t('store.invoicing.title')}
        message={t('store.invoicing.message')}
      />
    </>
  );
}
