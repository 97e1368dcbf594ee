import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {useAppNavigation} from '../../navigation/routes';

interface Props {
  hasServer: boolean;
  isOnline: boolean;
  hasUnconfirmedOrder: boolean;
}

/** Says why checkout is disabled, or that the last attempt had no answer. */
export function CheckoutNotice({
  hasServer,
  isOnline,
  hasUnconfirmedOrder,
}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (!hasServer) {
    return (
      <Notice
        tone="warning"
        icon="dns"
        title={t('store.noServer.title')}
        message={t('store.noServer.message')}
        action={{
          label: t('store.noServer.action'),
          onPress: () => navigation.navigate('BackupSync'),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off"
        title={t('store.offline.title')}
        message={t('store.offline.message')}
      />
    );
  }
  return hasUnconfirmedOrder ? (
    <Notice
      tone="warning"
      title={t('store.unconfirmed.title')}
      message={t('store.unconfirmed.message')}
    />
  ) : null;
}
