import {Button} from '@rneui/themed';
import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/palette';
import {useColors} from '../theme/theme';
import {opacity, radius, sizes, spacing} from '../theme/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const VARIANTS = {
  primary: {fill: 'primary', content: 'onPrimary'},
  secondary: {fill: 'accentTint', content: 'accent'},
  danger: {fill: 'moneyOutTint', content: 'moneyOut'},
  text: {fill: null, content: 'accent'},
} satisfies Record<string, {fill: ColorName | null; content: ColorName}>;

interface Props {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
}

export function AppButton({
  title,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
}: Props) {
  const colors = useColors();
  const {fill, content} = VARIANTS[variant];
  const fillStyle = fill && {backgroundColor: colors[fill]};
  return (
    <Button
      type="clear"
      aria-label={title}
      onPress={() => onPress()}
      loading={isLoading}
      loadingProps={{color: colors[content]}}
      disabled={disabled}
      radius={radius.card}
      containerStyle={styles.container}
      buttonStyle={[styles.button, fillStyle]}
      disabledStyle={styles.disabled}>
      {icon && <Icon name={icon} size="md" color={content} />}
      <AppText
        weight="medium"
        color={content}
        align="center"
        style={styles.title}>
        {title}
      </AppText>
    </Button>
  );
}

const styles = StyleSheet.create({
  container: {maxWidth: '100%'},
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
  disabled: {opacity: opacity.disabled},
});
