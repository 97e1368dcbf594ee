import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';

/** The title of a tab's screen. `children` are buttons at its right. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <View style={styles.header}>
      <AppText
        variant="title"
        role="heading"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
  title: {flex: 1, paddingHorizontal: spacing.xs},
});
