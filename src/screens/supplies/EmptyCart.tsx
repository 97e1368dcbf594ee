import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {useAppNavigation} from '../../navigation/routes';

export function EmptyCart() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="shopping-cart"
      title={t('store.cart.emptyTitle')}
      message={t('store.cart.emptyMessage')}
      action={{
        label: t('store.browse'),
        onPress: () => navigation.popTo('Store'),
      }}
    />
  );
}
