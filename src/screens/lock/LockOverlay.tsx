import {useTheme} from '@rneui/themed';
import type {ReactNode} from 'react';
import {Platform, StatusBar, StyleSheet, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

/** An opaque layer over the whole window. */
export function LockOverlay({children}: {children: ReactNode}) {
  const {colors, mode} = useTheme().theme;
  const layer = (
    <View
      style={[StyleSheet.absoluteFill, {backgroundColor: colors.background}]}>
      <StatusBar
        barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </View>
  );
  // iOS presents its print dialog, which shows the check, above the app's own views.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{layer}</FullWindowOverlay>
  ) : (
    layer
  );
}
