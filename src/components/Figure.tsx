import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {AppText} from './AppText';

/** A value under its small label, read as one item by a screen reader. */
export function Figure({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      {children}
    </View>
  );
}

/** Lays figures side by side, and wraps them when they do not fit. */
export function FigureRow({children}: {children: ReactNode}) {
  return <View style={styles.row}>{children}</View>;
}

const MIN_FIGURE_WIDTH = '40%';

const styles = StyleSheet.create({
  figure: {flexGrow: 1, minWidth: MIN_FIGURE_WIDTH, maxWidth: '100%'},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
});
