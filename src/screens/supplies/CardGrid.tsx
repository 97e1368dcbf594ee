import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsTablet} from '../../components/useIsTablet';
import {spacing} from '../../theme/tokens';

/** One column of cards on a phone, and two on a tablet. */
export function CardGrid({children}: {children: ReactNode}) {
  const isTablet = useIsTablet();
  return (
    <View style={styles.grid}>
      {Children.map(children, child => (
        <View style={[styles.cell, isTablet && styles.halfWidth]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2},
  cell: {width: '100%', padding: spacing.md / 2},
  halfWidth: {width: '50%'},
});
