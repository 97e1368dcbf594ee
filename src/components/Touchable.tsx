import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useColors} from '../theme/theme';
import {opacity} from '../theme/tokens';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** `highlight` shades a row that has no fill of its own; `fade` suits anything else. */
  feedback?: 'fade' | 'highlight';
}

/** A pressable area with the button role and pressed and disabled looks. */
export function Touchable({
  style,
  feedback = 'fade',
  disabled,
  ...pressableProps
}: Props) {
  const colors = useColors();
  const pressedStyle =
    feedback === 'fade' ? styles.faded : {backgroundColor: colors.pressed};
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({pressed}) => [
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  faded: {opacity: opacity.pressed},
  disabled: {opacity: opacity.disabled},
});
