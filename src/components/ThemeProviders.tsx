import {ThemeProvider} from '@rneui/themed';
import {useEffect, type ReactNode} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import type {ThemePreference} from '../services/themePreference';
import {useThemePreferenceQuery} from '../store/settingsApi';
import {THEMES} from '../theme/theme';
import {LoadingState} from './QueryView';
import {Screen} from './Screen';

export function AppThemeProvider({
  preference,
  children,
}: {
  preference: ThemePreference;
  children: ReactNode;
}) {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeProvider
      theme={THEMES[preference === 'system' ? systemMode : preference]}>
      {children}
    </ThemeProvider>
  );
}

/** Applies the theme that the user chose in Settings. */
export function StoredThemeProvider({children}: {children: ReactNode}) {
  const {data: preference = 'system', isLoading} = useThemePreferenceQuery();
  // The keyboard and the system's pickers follow the color scheme. Not every platform can override it.
  useEffect(
    () =>
      Appearance.setColorScheme?.(
        preference === 'system' ? 'unspecified' : preference,
      ),
    [preference],
  );
  if (isLoading) {
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <AppThemeProvider preference={preference}>{children}</AppThemeProvider>
  );
}
