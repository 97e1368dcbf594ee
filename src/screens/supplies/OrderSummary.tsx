import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {priceItems, type CartItem} from '../../domain/supplies/orders';
import {InvoiceNotice} from './InvoiceNotice';
import {OrderLines} from './OrderLines';

/** What the cart costs, and how it is paid. */
export function OrderSummary({cart}: {cart: CartItem[]}) {
  const {t} = useTranslation();
  return (
    <>
      <Card title={t('store.checkout.yourOrder')}>
        <OrderLines {...priceItems(cart)} />
      </Card>
      <InvoiceNotice />
    </>
  );
}
