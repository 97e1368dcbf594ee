import {StyleSheet, View} from 'react-native';
import {useColors} from '../theme/theme';
import {radius, sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {TONES, type Tone} from './tones';
import {Touchable} from './Touchable';

export interface LabeledAction {
  label: string;
  onPress(): void;
}

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabeledAction;
}

/** A tinted hint, warning or error within a screen. */
export function Notice({message, title, tone = 'info', icon, action}: Props) {
  const colors = useColors();
  const {color, tint, icon: toneIcon} = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, {backgroundColor: colors[tint]}]}>
      <Icon name={icon ?? toneIcon} size="md" color={color} />
      <View style={styles.texts}>
        {title !== undefined && (
          <AppText variant="label" weight="bold" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="label">{message}</AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="label" weight="bold" color={color}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  texts: {flex: 1},
  action: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
