import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';
import type {Tone} from '../../components/tones';
import {formatDate, getLocalDate} from '../../domain/dates';
import {
  formatAddressLines,
  formatOrderNumber,
  type OrderStatus,
} from '../../domain/supplies/orders';
import type {KnownOrder} from '../../services/supplies/suppliesState';
import {spacing} from '../../theme/tokens';
import {OrderLines} from './OrderLines';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
};

function DetailLine({icon, text}: {icon: IconName; text: string}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size="md" color="secondaryText" />
      <AppText variant="label" color="secondaryText" style={styles.texts}>
        {text}
      </AppText>
    </View>
  );
}

export function OrderCard({order}: {order: KnownOrder}) {
  const {t} = useTranslation();
  const {id, status, email} = order;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="heading" role="heading">
            {t('store.orders.number', {number: formatOrderNumber(id)})}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {formatDate(getLocalDate(new Date(order.createdAt)))}
          </AppText>
        </View>
        <Badge
          label={t(`store.orders.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </View>
      <OrderLines items={order.items} totalCents={order.totalCents} />
      <DetailLine
        icon="receipt-long"
        text={t(`store.orders.explanations.${status}`, {email})}
      />
      <DetailLine
        icon="local-shipping"
        text={formatAddressLines(order.shippingAddress).join(', ')}
      />
      {!order.isTracked && (
        <DetailLine icon="sync-disabled" text={t('store.orders.untracked')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  texts: {flex: 1},
});
