import type {Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';
import {ScreenFrame, type ScreenFrameProps} from './ScreenFrame';

interface Props extends ScreenFrameProps {
  scrollRef?: Ref<ScrollView>;
  contentRef?: Ref<View>;
}

/** A scrolling screen with margins and a gap between its children. */
export function Screen({
  children,
  scrollRef,
  contentRef,
  ...frameProps
}: Props) {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1},
  content: {flexGrow: 1, padding: spacing.lg, gap: spacing.lg},
});
