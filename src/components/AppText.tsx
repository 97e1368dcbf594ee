import {StyleSheet, Text, type TextProps, type TextStyle} from 'react-native';
import type {ColorName} from '../theme/palette';
import {useColors} from '../theme/theme';
import {fontSize, MAX_DISPLAY_FONT_SCALE} from '../theme/tokens';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof fontSize;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: TextStyle['textAlign'];
}

const FONT_WEIGHTS = {regular: '400', medium: '500', bold: '700'} as const;

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const overrides = {
    color: colors[color],
    textAlign: align,
    ...(weight && {fontWeight: FONT_WEIGHTS[weight]}),
  };
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'display' ? MAX_DISPLAY_FONT_SCALE : undefined
      }
      {...textProps}
      style={[styles[variant], overrides, style]}
    />
  );
}

const styles = StyleSheet.create({
  caption: {fontSize: fontSize.caption, lineHeight: 16},
  label: {fontSize: fontSize.label, lineHeight: 20},
  body: {fontSize: fontSize.body, lineHeight: 22},
  heading: {
    fontSize: fontSize.heading,
    lineHeight: 24,
    fontWeight: FONT_WEIGHTS.medium,
  },
  title: {
    fontSize: fontSize.title,
    lineHeight: 28,
    fontWeight: FONT_WEIGHTS.bold,
  },
  display: {
    fontSize: fontSize.display,
    lineHeight: 42,
    fontWeight: FONT_WEIGHTS.bold,
  },
});
