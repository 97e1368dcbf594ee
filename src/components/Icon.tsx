import {MaterialIcons} from '@react-native-vector-icons/material-icons/static';
import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {getTint, type ColorName} from '../theme/palette';
import {useColors} from '../theme/theme';
import {iconSize, radius, sizes} from '../theme/tokens';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSize;
  color?: ColorName;
  /** A `#rrggbb` color from the user's data, which overrides `color`. */
  customColor?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({
  name,
  size = 'lg',
  color = 'accent',
  customColor,
}: IconProps) {
  const colors = useColors();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={iconSize[size]}
      color={customColor ?? colors[color]}
    />
  );
}

/** An icon on a round tint of its own color, or in white on `customColor`, which may be too dark for the theme. */
export function IconBadge({
  name,
  color = 'accent',
  customColor,
  isLarge = false,
}: Omit<IconProps, 'size'> & {isLarge?: boolean}) {
  const colors = useColors();
  const diameter = isLarge ? sizes.heroBadge : sizes.iconBadge;
  return (
    <View
      style={[
        styles.badge,
        {
          width: diameter,
          height: diameter,
          backgroundColor: customColor ?? getTint(colors[color]),
        },
      ]}>
      <Icon
        name={name}
        size={isLarge ? 'xl' : 'md'}
        color={customColor ? 'onPrimary' : color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
