import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Notice} from '../../components/Notice';
import {ErrorState, LoadingState, QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useScreenHeader} from '../../components/useScreenHeader';
import {useAppNavigation, useRouteParams} from '../../navigation/routes';
import type {KnownOrder} from '../../services/supplies/suppliesState';
import {useOrderRefreshQuery, useSuppliesQuery} from '../../store/suppliesApi';
import {CardGrid} from './CardGrid';
import {OrderCard} from './OrderCard';

function OrderHistory({orders}: {orders: KnownOrder[]}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {error, isFetching, refetch} = useOrderRefreshQuery();

  useScreenHeader({
    buttons: (
      <IconButton
        icon="refresh"
        color="onPrimary"
        label={t('store.orders.refresh')}
        disabled={isFetching}
        onPress={refetch}
      />
    ),
  });

  if (orders.length > 0) {
    return (
      <>
        {error && (
          <Notice
            tone="warning"
            icon="cloud-off"
            title={t('store.orders.refreshFailed')}
            message={error.message ?? t('common.errors.unexpected')}
          />
        )}
        <CardGrid>
          {orders.map(order => (
            <OrderCard key={order.id} order={order} />
          ))}
        </CardGrid>
      </>
    );
  }
  if (isFetching) {
    return <LoadingState />;
  }
  if (error) {
    return <ErrorState message={error.message} onRetry={refetch} />;
  }
  return (
    <EmptyState
      icon="receipt-long"
      title={t('store.orders.emptyTitle')}
      message={t('store.orders.emptyMessage')}
      action={{
        label: t('store.browse'),
        onPress: () => navigation.popTo('Store'),
      }}
    />
  );
}

export function OrdersScreen() {
  const {t} = useTranslation();
  const {confirmation} = useRouteParams<'SupplyOrders'>() ?? {};
  const suppliesQuery = useSuppliesQuery();
  return (
    <Screen isWide>
      {confirmation && (
        <Notice
          tone={confirmation === 'received' ? 'success' : 'warning'}
          title={t(`store.orders.${confirmation}Title`)}
          message={t(`store.orders.${confirmation}Message`)}
        />
      )}
      <QueryView query={suppliesQuery}>
        {({orders}) => <OrderHistory orders={orders} />}
      </QueryView>
    </Screen>
  );
}
