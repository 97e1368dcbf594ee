import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LAUNCH_MARK_SIZE} from '../../assets/appMark';
import {AppMark} from '../../components/AppMark';
import {AppText} from '../../components/AppText';
import {useIsTablet} from '../../components/useIsTablet';
import {sizes, spacing} from '../../theme/tokens';

interface Props {
  title: string;
  message: string;
  /** Notices and the button: within a thumb's reach on a phone, and under the message on a tablet. */
  children: ReactNode;
}

export function LockLayout({title, message, children}: Props) {
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      style={{marginTop: insets.top, marginBottom: insets.bottom}}
      contentContainerStyle={styles.content}>
      <View style={[styles.header, !isTablet && styles.expanded]}>
        <AppMark size={LAUNCH_MARK_SIZE} />
        <View style={styles.texts}>
          <AppText variant="title" align="center" role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  header: {alignItems: 'center', justifyContent: 'center', gap: spacing.xl},
  expanded: {flexGrow: 1},
  texts: {gap: spacing.sm},
  actions: {gap: spacing.lg},
});
