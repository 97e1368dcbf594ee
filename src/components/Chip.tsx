import {makeStyles} from '@rneui/themed';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {radius, sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  icon?: IconName;
  isSelected?: boolean;
  /** Shows a down arrow, for a chip that opens a list of choices. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  hasMenu = false,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" />}
        <AppText
          variant="label"
          weight="medium"
          color={color}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </AppText>
        {hasMenu && <Icon name="expand-more" size="sm" color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen's margins. */
export function ChipRow({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}>
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  touchArea: {
    minHeight: sizes.touchTarget,
    maxWidth: sizes.sidePane,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: colors.accentTint, borderColor: colors.accent},
  label: {flexShrink: 1},
  scroller: {flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg},
  row: {gap: spacing.sm, paddingHorizontal: spacing.lg},
}));
