import {makeStyles} from '@rneui/themed';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {FadeIn, FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius, sizes, spacing, TRANSITION_MS} from '../../theme/tokens';
import {AppText} from '../AppText';
import {IconButton} from '../IconButton';
import {useIsTablet} from '../useIsTablet';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centered card on a tablet. */
export function DialogFrame({title, onDismiss, children}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        style={styles.scrim}>
        <Pressable
          aria-hidden
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <View
        style={[
          styles.positioner,
          isTablet && styles.centered,
          {marginTop: insets.top},
        ]}>
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_MS)}
          role="dialog"
          testID="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            isTablet ? styles.card : {paddingBottom: insets.bottom},
          ]}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.scrim,
  },
  positioner: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingTop: spacing.xl,
    pointerEvents: 'box-none',
  },
  centered: {justifyContent: 'center', paddingBottom: spacing.xl},
  sheet: {
    width: '100%',
    maxWidth: sizes.column,
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  card: {maxWidth: sizes.dialog, borderRadius: radius.sheet},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  title: {flex: 1, paddingVertical: spacing.sm},
  content: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    gap: spacing.lg,
  },
}));
