import {makeStyles} from '@rneui/themed';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {
  REVIEW_GROUPS,
  type ReviewGroup,
  type ReviewItem,
} from '../../../importing/reviewGroups';
import type {ColorName} from '../../../theme/palette';
import {radius, spacing} from '../../../theme/tokens';
import {getCountOptions} from '../importTexts';

const COUNT_COLORS: Record<ReviewGroup, ColorName> = {
  attention: 'moneyOut',
  new: 'accent',
  matched: 'accent',
  duplicate: 'secondaryText',
  leftOut: 'warning',
};

interface Props {
  groups: Record<ReviewGroup, ReviewItem[]>;
  selectedGroup: ReviewGroup;
  onSelect(group: ReviewGroup): void;
}

/** The tiles wrap rather than scroll, so that no count is out of sight. */
export function GroupTiles({groups, selectedGroup, onSelect}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.tiles}>
        {REVIEW_GROUPS.filter(group => groups[group].length > 0).map(group => {
          const label = t(`importing.groups.${group}.label`);
          const {countText} = getCountOptions(groups[group].length);
          return (
            <Touchable
              key={group}
              aria-label={`${label} ${countText}`}
              aria-selected={group === selectedGroup}
              onPress={() => onSelect(group)}
              style={[styles.tile, group === selectedGroup && styles.selected]}>
              <AppText variant="title" color={COUNT_COLORS[group]}>
                {countText}
              </AppText>
              <AppText variant="caption" weight="medium">
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <AppText variant="label" color="secondaryText" style={styles.hint}>
        {t(`importing.groups.${selectedGroup}.hint`)}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  container: {gap: spacing.md},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentTint},
  hint: {paddingHorizontal: spacing.xs},
}));
