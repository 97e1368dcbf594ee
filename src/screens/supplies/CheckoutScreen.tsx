import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Columns} from '../../components/Columns';
import {FormScreen} from '../../components/form/FormScreen';
import {useAppForm} from '../../components/form/useAppForm';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {hideToast} from '../../components/Toast';
import {useIsOnline} from '../../components/useIsOnline';
import {formatCurrency} from '../../domain/money';
import {priceItems, type DeliveryDetails} from '../../domain/supplies/orders';
import {deliveryDetailsSchema} from '../../domain/supplies/orderSchema';
import {findValidationIssues} from '../../domain/validation';
import {useAppNavigation} from '../../navigation/routes';
import type {ServiceContext} from '../../services/context';
import {submitOrder} from '../../services/supplies/orders';
import {useSuppliesQuery, type SuppliesOverview} from '../../store/suppliesApi';
import {CheckoutNotice} from './CheckoutNotice';
import {DeliveryFields} from './DeliveryFields';
import {EmptyCart} from './EmptyCart';
import {OrderSummary} from './OrderSummary';

const EMPTY_DETAILS: DeliveryDetails = {
  email: '',
  shippingAddress: {
    name: '',
    line1: '',
    line2: '',
    city: '',
    state: '',
    zip: '',
  },
};

function CheckoutForm({
  cart,
  deliveryDetails,
  hasServer,
  unconfirmedOrderId,
}: SuppliesOverview) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const form = useAppForm({
    initialValues: deliveryDetails ?? EMPTY_DETAILS,
    findIssues: values => findValidationIssues(deliveryDetailsSchema, values),
  });

  async function submitDetails(
    context: ServiceContext,
    values: DeliveryDetails,
  ) {
    // The error toast of a previous attempt must not cover this attempt's confirmation.
    hideToast();
    const {isEarlierAttempt} = await submitOrder(context, values);
    form.leaveForm(() => {
      navigation.popTo('Store');
      navigation.navigate('SupplyOrders', {
        confirmation: isEarlierAttempt ? 'earlierAttempt' : 'received',
      });
    });
  }

  if (cart.length === 0) {
    return (
      <Screen>
        <EmptyCart />
      </Screen>
    );
  }
  const total = formatCurrency(priceItems(cart).totalCents);
  return (
    <FormScreen
      form={form}
      isWide
      footer={
        <AppButton
          title={t('store.checkout.submit', {total})}
          disabled={!hasServer || !isOnline}
          isLoading={form.isSubmitting}
          onPress={() => form.submitWith(submitDetails)}
        />
      }>
      <CheckoutNotice
        hasServer={hasServer}
        isOnline={isOnline}
        hasUnconfirmedOrder={unconfirmedOrderId !== null && !form.isSubmitting}
      />
      <Columns left={<DeliveryFields />} right={<OrderSummary cart={cart} />} />
    </FormScreen>
  );
}

export function CheckoutScreen() {
  const suppliesQuery = useSuppliesQuery();
  return (
    <QueryView query={suppliesQuery} keepsData>
      {supplies => <CheckoutForm {...supplies} />}
    </QueryView>
  );
}
