import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {CategoryIcon} from '../../components/CategoryIcon';
import {IconBadge} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Touchable} from '../../components/Touchable';
import {useLargeTextStyle} from '../../components/useLargeTextStyle';
import type {Favorite} from '../../domain/records';
import {getSignedAmount} from '../../domain/transactionRules';
import {useCategoryLookup} from '../../store/useCategoryLookup';
import {spacing} from '../../theme/tokens';

interface Props {
  favorite: Favorite;
  onRecall(): void;
  onEdit(): void;
}

export function FavoriteRow({
  favorite: {kind, payee, amount, memo, splits},
  onRecall,
  onEdit,
}: Props) {
  const {t} = useTranslation();
  const largeTextStyle = useLargeTextStyle();
  const category = useCategoryLookup().get(splits[0]?.categoryId ?? '');
  const details = [t(`transactions.kinds.${kind}`), memo]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={styles.row}>
      <Touchable onPress={onRecall} style={styles.summary}>
        {splits.length > 1 ? (
          <IconBadge name="call-split" />
        ) : (
          <CategoryIcon category={category} />
        )}
        <View style={styles.columns}>
          <View style={[styles.description, largeTextStyle]}>
            <AppText weight="medium" numberOfLines={2}>
              {payee}
            </AppText>
            <AppText variant="label" color="secondaryText" numberOfLines={1}>
              {details}
            </AppText>
          </View>
          {amount === null ? (
            <AppText variant="label" color="secondaryText">
              {t('favorites.noAmount')}
            </AppText>
          ) : (
            <AmountText
              amount={getSignedAmount({kind, amount, state: 'recorded'})}
              isSigned
              weight="medium"
            />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="edit"
        color="secondaryText"
        label={t('favorites.edit', {payee})}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
  },
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  description: {flexGrow: 1, flexBasis: '35%'},
});
