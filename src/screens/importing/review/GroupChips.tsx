import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {
  REVIEW_GROUPS,
  type ReviewGroup,
  type ReviewItem,
} from '../../../importing/reviewGroups';
import {spacing} from '../../../theme/tokens';
import {getCountOptions} from '../importTexts';

interface Props {
  groups: Record<ReviewGroup, ReviewItem[]>;
  selectedGroup: ReviewGroup;
  onSelect(group: ReviewGroup): void;
}

/** The chips wrap rather than scroll, so that no count is out of sight. */
export function GroupChips({groups, selectedGroup, onSelect}: Props) {
  const {t} = useTranslation();
  return (
    <View>
      <View style={styles.chips}>
        {REVIEW_GROUPS.filter(group => groups[group].length > 0).map(group => (
          <Chip
            key={group}
            label={t(`importing.groups.${group}.label`, {
              countText: getCountOptions(groups[group].length).countText,
            })}
            isSelected={group === selectedGroup}
            onPress={() => onSelect(group)}
          />
        ))}
      </View>
      <AppText variant="label" color="secondaryText" style={styles.hint}>
        {t(`importing.groups.${selectedGroup}.hint`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  hint: {padding: spacing.xs},
});
