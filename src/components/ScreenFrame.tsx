import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {HeaderHeightContext} from '@react-navigation/elements';
import {makeStyles} from '@rneui/themed';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../theme/tokens';

export interface ScreenFrameProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Allows two columns on a tablet, instead of one centered column. */
  isWide?: boolean;
}

/** The safe areas, keyboard avoidance, maximum width and footer of a screen that scrolls its own list. */
export function ScreenFrame({
  children,
  footer,
  isWide = false,
}: ScreenFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const horizontalInsets = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const bottomInset = {paddingBottom: isInTab ? 0 : insets.bottom};
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.frame}>
      <View
        style={[
          styles.body,
          {maxWidth: isWide ? sizes.page : sizes.column},
          isInTab && {paddingTop: insets.top},
          horizontalInsets,
          !footer && bottomInset,
        ]}>
        <View style={styles.content}>{children}</View>
      </View>
      {footer ? (
        <View style={[styles.footer, horizontalInsets, bottomInset]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  frame: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1, width: '100%', alignSelf: 'center'},
  content: {flex: 1},
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footerContent: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
