import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/palette';
import {sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value, at the right. */
  value?: string;
  icon?: IconName;
  /** Takes the icon's position, for an `IconBadge` or a picture. */
  leading?: ReactNode;
  /** Takes the chevron's position; `null` shows nothing. It must not be pressable in a pressable row. */
  trailing?: ReactNode;
  /** Colors the icon and the title. */
  color?: ColorName;
  onPress?(): void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  onPress,
  disabled,
}: ListRowProps) {
  const chevron = onPress && (
    <Icon name="chevron-right" size="md" color="secondaryText" />
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText color={color}>{title}</AppText>
          {subtitle ? (
            <AppText variant="label" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="label" color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      feedback="highlight"
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: {flexGrow: 1, flexShrink: 1},
  value: {flexShrink: 1},
});
