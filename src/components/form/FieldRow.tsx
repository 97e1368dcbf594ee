import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {fontSize, sizes, spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {FieldError} from './FieldError';

const RESTING_LABEL_SCALE = fontSize.body / fontSize.caption;

export interface FieldRowProps {
  label: string;
  icon?: IconName;
  hint?: string;
  /** A button at the right. */
  trailing?: ReactNode;
}

interface Props extends FieldRowProps {
  error?: string;
  isFocused?: boolean;
  /** Shows the label in the position and size of the value, while the field is empty. */
  isLabelResting?: boolean;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The layout of one field in a `Section`: icon, label over value, and the hint or error underneath. */
export function FieldRow({
  label,
  icon,
  hint,
  trailing,
  error,
  isFocused = false,
  isLabelResting = false,
  children,
  ref,
}: Props) {
  const restingColor = isFocused ? 'accent' : 'secondaryText';
  const color = error === undefined ? restingColor : 'moneyOut';
  return (
    <View ref={ref} collapsable={false} style={styles.row}>
      {icon && (
        <View style={styles.accessory}>
          <Icon name={icon} color={color} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText
          variant="caption"
          weight={isLabelResting ? 'regular' : 'medium'}
          color={color}
          style={isLabelResting && styles.restingLabel}>
          {label}
        </AppText>
        {children}
        <FieldError error={error} />
        {error === undefined && hint !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      {trailing ? <View style={styles.accessory}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  accessory: {minHeight: sizes.button, justifyContent: 'center'},
  texts: {flex: 1, paddingTop: 2},
  // A transform leaves the layout alone, so that nothing shifts when the field gets the focus.
  restingLabel: {
    maxWidth: `${100 / RESTING_LABEL_SCALE}%`,
    transformOrigin: 'left top',
    transform: [{translateY: spacing.md}, {scale: RESTING_LABEL_SCALE}],
    pointerEvents: 'none',
  },
});
