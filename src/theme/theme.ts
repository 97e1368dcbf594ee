import {createTheme, useTheme, type ThemeMode} from '@rneui/themed';
import {darkPalette, lightPalette, type Palette} from './palette';

declare module '@rneui/themed' {
  interface Colors extends Palette {}
}

function createAppTheme(mode: ThemeMode) {
  return createTheme({
    mode,
    lightColors: lightPalette,
    darkColors: darkPalette,
  });
}

export const THEMES = {
  light: createAppTheme('light'),
  dark: createAppTheme('dark'),
};

export function useColors(): Palette {
  return useTheme().theme.colors;
}
