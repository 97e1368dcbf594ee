import {ThemeProvider} from '@rneui/themed';
import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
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
