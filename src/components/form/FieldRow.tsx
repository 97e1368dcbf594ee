import type {ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../theme/tokens';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {FieldError} from './FieldError';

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
        <AppText variant="caption" weight="medium" color={color}>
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
});
