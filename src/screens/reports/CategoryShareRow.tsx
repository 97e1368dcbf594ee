import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {CategoryIcon} from '../../components/CategoryIcon';
import {Touchable} from '../../components/Touchable';
import {radius, sizes, spacing} from '../../theme/tokens';
import type {CategorySlice} from './categorySlices';

export function CategoryShareRow({
  slice: {category, amount, permille, color},
  onPress,
}: {
  slice: CategorySlice;
  onPress(): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const percent = permille / 10;
  return (
    <Touchable feedback="highlight" onPress={onPress} style={styles.row}>
      <CategoryIcon category={category} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <AppText numberOfLines={2} style={styles.name}>
            {category?.name ?? t('common.uncategorized')}
          </AppText>
          <AmountText amount={amount} weight="medium" />
        </View>
        <View style={styles.share}>
          <View style={styles.track}>
            <View
              style={[
                styles.fill,
                {width: `${percent}%`, backgroundColor: color},
              ]}
            />
          </View>
          <AppText
            variant="caption"
            color="secondaryText"
            align="right"
            style={styles.percent}>
            {t('reports.percent', {percent: percent.toFixed(1)})}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  details: {flex: 1, gap: 2},
  texts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  name: {flexGrow: 1, flexBasis: '40%'},
  share: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  track: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  fill: {flex: 1, borderRadius: radius.pill},
  percent: {minWidth: sizes.touchTarget},
}));
