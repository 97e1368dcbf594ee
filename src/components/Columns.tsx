import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {useIsTablet} from './useIsTablet';

/** Two columns on a tablet; on a phone, `left` above `right`. Use it in a `Screen` with `isWide`. */
export function Columns({left, right}: {left: ReactNode; right: ReactNode}) {
  const isTablet = useIsTablet();
  const columnStyle = [styles.stack, isTablet && styles.column];
  return (
    <View style={isTablet ? styles.row : styles.stack}>
      <View style={columnStyle}>{left}</View>
      <View style={columnStyle}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xl},
  column: {flex: 1},
});
