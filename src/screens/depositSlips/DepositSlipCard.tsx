import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {IconBadge} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {formatDate} from '../../domain/dates';
import {formatCurrency} from '../../domain/money';
import {useAppNavigation} from '../../navigation/routes';
import type {DepositSlipSummary} from '../../services/depositSlips';
import {radius, spacing} from '../../theme/tokens';
import {describeSlipContents} from './describeSlipContents';

export function DepositSlipCard({
  slip,
  deposit,
  accountName,
}: DepositSlipSummary & {accountName: string}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const date = formatDate(slip.date);
  return (
    <View style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('DepositSlipEdit', {slipId: slip.id})
        }
        style={styles.details}>
        <IconBadge name="receipt-long" color="moneyIn" />
        <View style={styles.texts}>
          <View style={styles.heading}>
            <AmountText variant="heading" amount={slip.total} />
            {!deposit && (
              <Badge
                tone="warning"
                label={t('depositSlips.list.notRecorded')}
              />
            )}
          </View>
          <AppText variant="label">{describeSlipContents(slip)}</AppText>
          <AppText variant="label" color="secondaryText" numberOfLines={2}>
            {date} · {accountName}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="print"
        label={t('depositSlips.list.print', {
          total: formatCurrency(slip.total),
          date,
        })}
        onPress={() =>
          navigation.navigate('DepositSlipPreview', {slipId: slip.id})
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    margin: spacing.xs,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
