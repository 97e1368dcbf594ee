import {useTranslation} from 'react-i18next';
import {TextField} from '../../components/form/TextField';
import {Section} from '../../components/Section';

export function DeliveryFields() {
  const {t} = useTranslation();
  return (
    <>
      <Section
        title={t('store.checkout.shipTo')}
        footer={t('store.checkout.shipToFooter')}>
        <TextField
          name="shippingAddress.name"
          label={t('store.checkout.name')}
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          name="shippingAddress.line1"
          label={t('store.checkout.line1')}
          icon="place"
          autoComplete="address-line1"
          autoCapitalize="words"
        />
        <TextField
          name="shippingAddress.line2"
          label={t('store.checkout.line2')}
          icon="meeting-room"
          autoComplete="address-line2"
          autoCapitalize="words"
        />
        <TextField
          name="shippingAddress.city"
          label={t('store.checkout.city')}
          icon="location-city"
          textContentType="addressCity"
          autoCapitalize="words"
        />
        <TextField
          name="shippingAddress.state"
          label={t('store.checkout.state')}
          icon="map"
          textContentType="addressState"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <TextField
          name="shippingAddress.zip"
          label={t('store.checkout.zip')}
          icon="markunread-mailbox"
          autoComplete="postal-code"
          inputMode="numeric"
        />
      </Section>
      <Section title={t('store.checkout.invoiceTo')}>
        <TextField
          name="email"
          label={t('store.checkout.email')}
          icon="mail-outline"
          autoComplete="email"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Section>
    </>
  );
}
