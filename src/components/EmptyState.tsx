import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/tokens';
import {AppButton} from './AppButton';
import {AppText} from './AppText';
import {IconBadge, type IconName} from './Icon';
import type {LabeledAction} from './Notice';
import {TONES, type Tone} from './tones';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
  /** Further buttons, under `action`. */
  children?: ReactNode;
}

/** The empty, error, offline or finished state of a screen or list. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'info',
  action,
  children,
}: Props) {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} color={TONES[tone].color} isLarge />
      <View style={styles.group}>
        <AppText variant="title" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {(action || children) && (
        <View style={styles.group}>
          {action && (
            <AppButton title={action.label} onPress={action.onPress} />
          )}
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
  group: {gap: spacing.sm, maxWidth: sizes.sidePane, width: '100%'},
});
