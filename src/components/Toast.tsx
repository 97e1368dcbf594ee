import {makeStyles} from '@rneui/themed';
import {AccessibilityInfo, useWindowDimensions, View} from 'react-native';
import FlashMessage, {
  hideMessage,
  showMessage,
  type MessageOptions,
} from 'react-native-flash-message';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {darkPalette} from '../theme/palette';
import {radius, sizes, spacing, TRANSITION_MS} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {LabeledAction} from './Notice';
import {TONES, type Tone} from './tones';
import {Touchable} from './Touchable';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

type ToastOptions = MessageOptions & {tone?: Tone; action?: LabeledAction};

/** Shows a brief message at the top of the window. `action` is a button such as Undo. */
export function showToast(
  message: string,
  tone: Tone = 'success',
  action?: LabeledAction,
): void {
  const options: ToastOptions = {
    message,
    tone,
    action,
    duration:
      tone === 'success' && !action ? SHORT_DURATION_MS : LONG_DURATION_MS,
  };
  showMessage(options);
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  hideMessage();
}

function Toast({
  message: {message, tone = 'info', action},
}: {
  message: ToastOptions;
}) {
  const styles = useStyles();
  const {color, icon} = TONES[tone];
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      role="alert"
      style={styles.toast}>
      {/* The toast is dark in both themes. */}
      <Icon name={icon} size="md" customColor={darkPalette[color]} />
      <AppText variant="label" color="messageText" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}>
          <AppText variant="label" weight="bold" color="messageAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margin = Math.max((useWindowDimensions().width - sizes.dialog) / 2, 0);
  // Below the header and above the footer, so that a toast covers neither's buttons.
  return (
    <View
      style={[
        styles.host,
        {top: insets.top + sizes.row + spacing.md, left: margin, right: margin},
      ]}>
      <FlashMessage position="top" animated={false} MessageComponent={Toast} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  host: {
    position: 'absolute',
    bottom: 0,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.messageBackground,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  text: {flex: 1, paddingVertical: spacing.md},
  action: {
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
