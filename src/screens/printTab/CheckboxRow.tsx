import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AmountText} from '../../components/AmountText';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {useLargeTextStyle} from '../../components/useLargeTextStyle';
import type {Cents} from '../../domain/records';
import {sizes, spacing} from '../../theme/tokens';

const ICONS = {
  true: 'check-box',
  false: 'check-box-outline-blank',
  mixed: 'indeterminate-check-box',
} as const;

interface Props {
  label: string;
  title: string;
  subtitle: string;
  amount: Cents;
  isChecked: boolean | 'mixed';
  isHeading?: boolean;
  onToggle(): void;
  /** A button at the right. */
  trailing?: ReactNode;
}

export function CheckboxRow({
  label,
  title,
  subtitle,
  amount,
  isChecked,
  isHeading,
  onToggle,
  trailing,
}: Props) {
  const weight = isHeading ? 'bold' : 'regular';
  const largeTextStyle = useLargeTextStyle();
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={onToggle}
        style={styles.checkbox}>
        <Icon
          name={ICONS[`${isChecked}`]}
          color={isChecked ? 'accent' : 'outline'}
        />
        <View style={styles.texts}>
          <View style={[styles.titles, largeTextStyle]}>
            <AppText weight={weight} numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="label" color="secondaryText">
              {subtitle}
            </AppText>
          </View>
          <AmountText amount={amount} weight={weight} />
        </View>
      </Touchable>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  titles: {flexGrow: 1, flexBasis: '55%'},
  trailing: {width: sizes.touchTarget},
});
