import {Divider, makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ACCOUNT_ICONS, describeAccount} from '../../components/accountLabels';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Figure, FigureRow} from '../../components/Figure';
import {Icon, IconBadge} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {AccountSummary} from '../../services/accounts';
import {spacing} from '../../theme/tokens';

const SELECTION_BORDER_WIDTH = 2;

interface Props {
  summary: AccountSummary;
  isSelected: boolean;
  onPress(): void;
}

export function AccountCard({
  summary: {account, balance, clearedBalance},
  isSelected,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-selected={isSelected} onPress={onPress}>
      <Card style={[styles.card, isSelected && styles.selected]}>
        <View style={styles.header}>
          <IconBadge name={ACCOUNT_ICONS[account.kind]} />
          <View style={styles.names}>
            <AppText variant="heading" numberOfLines={2}>
              {account.name}
            </AppText>
            <AppText variant="label" color="secondaryText">
              {describeAccount(account)}
            </AppText>
          </View>
          <Icon name="chevron-right" size="md" color="secondaryText" />
        </View>
        <AmountText amount={balance} variant="display" />
        <Divider width={1} />
        <FigureRow>
          <Figure label={t('accounts.cleared')}>
            <AmountText amount={clearedBalance} weight="medium" />
          </Figure>
          <Figure label={t('accounts.nextCheck')}>
            <AppText weight="medium">{account.nextCheckNo}</AppText>
          </Figure>
        </FigureRow>
      </Card>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    borderWidth: SELECTION_BORDER_WIDTH,
    borderColor: colors.card,
    padding: spacing.lg - SELECTION_BORDER_WIDTH,
  },
  selected: {borderColor: colors.accent},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1},
}));
