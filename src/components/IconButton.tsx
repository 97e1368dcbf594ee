import {StyleSheet} from 'react-native';
import type {ColorName} from '../theme/palette';
import {radius, sizes} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({icon, label, onPress, color, disabled}: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.button}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
