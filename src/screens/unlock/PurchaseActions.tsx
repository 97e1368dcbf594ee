import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppButton} from '../../components/AppButton';
import {Notice} from '../../components/Notice';
import {useAction} from '../../components/useAction';
import {
  purchaseUnlock,
  restorePurchase,
  type PurchaseStatus,
} from '../../services/purchase';
import {useUnlockPriceQuery} from '../../store/purchaseApi';

const NOTICE_STYLES = {
  pending: {tone: 'info', icon: 'hourglass-top'},
  cancelled: {tone: 'neutral', icon: 'info-outline'},
  notOwned: {tone: 'neutral', icon: 'search-off'},
  unavailable: {tone: 'warning', icon: 'cloud-off'},
  failed: {tone: 'danger', icon: 'error-outline'},
} as const;

export function PurchaseActions() {
  const {t} = useTranslation();
  const {data: price, isFetching, refetch} = useUnlockPriceQuery();
  const [lastStatus, setLastStatus] = useState<PurchaseStatus>();

  const [purchase, isPurchasing] = useAction(async context => {
    setLastStatus(undefined);
    setLastStatus(await purchaseUnlock(context));
  });
  const [restore, isRestoring] = useAction(async context => {
    setLastStatus(undefined);
    setLastStatus(await restorePurchase(context));
  });

  function reloadPrice() {
    setLastStatus(undefined);
    refetch();
  }

  const status = lastStatus ?? (price || isFetching ? null : 'unavailable');
  return (
    <>
      {status && status !== 'purchased' && (
        <Notice
          {...NOTICE_STYLES[status]}
          title={t(`unlock.statuses.${status}.title`)}
          message={t(`unlock.statuses.${status}.message`)}
        />
      )}
      {price ? (
        <AppButton
          title={t('unlock.purchase', {price})}
          isLoading={isPurchasing}
          disabled={isRestoring}
          onPress={purchase}
        />
      ) : (
        <AppButton
          title={t(isFetching ? 'unlock.loadingPrice' : 'common.tryAgain')}
          isLoading={isFetching}
          onPress={reloadPrice}
        />
      )}
      <AppButton
        variant="text"
        title={t('unlock.restore')}
        isLoading={isRestoring}
        disabled={isPurchasing}
        onPress={restore}
      />
    </>
  );
}
