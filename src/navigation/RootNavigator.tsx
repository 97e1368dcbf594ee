import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTheme} from '@rneui/themed';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar} from 'react-native';
import {translateKey} from '../locales/i18n';
import {backupScreens} from './areas/backup';
import {checkbookScreens} from './areas/checkbook';
import {importingScreens} from './areas/importing';
import {ledgerToolsScreens} from './areas/ledgerTools';
import {printPreviewScreens} from './areas/printPreview';
import {printToolsScreens} from './areas/printTools';
import {purchaseScreens} from './areas/purchase';
import {suppliesScreens} from './areas/supplies';
import type {StackRoutes} from './routes';
import type {ScreenDefinition} from './screenDefinitions';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS = Object.entries({
  ...checkbookScreens,
  ...ledgerToolsScreens,
  ...printPreviewScreens,
  ...printToolsScreens,
  ...importingScreens,
  ...backupScreens,
  ...purchaseScreens,
  ...suppliesScreens,
}) as [keyof StackRoutes, ScreenDefinition][];

export function RootNavigator() {
  const {t} = useTranslation();
  const {colors, mode} = useTheme().theme;
  const [hasBlueHeader, setHasBlueHeader] = useState(false);
  const baseTheme = mode === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
  };
  return (
    <NavigationContainer
      theme={{...baseTheme, colors: navigationColors}}
      onStateChange={state => setHasBlueHeader(Boolean(state?.index))}>
      <StatusBar
        barStyle={
          hasBlueHeader || mode === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      <Stack.Navigator
        screenOptions={{
          headerStyle: {backgroundColor: colors.primary},
          headerTintColor: colors.onPrimary,
          headerShadowVisible: false,
          // iOS would put the white icons on a light glass capsule.
          headerRightBackgroundVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          // The long-press menu would remove several screens at once, past a form's discard question.
          headerBackButtonMenuEnabled: false,
        }}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{headerShown: false, title: t('common.appName')}}
        />
        {SCREENS.map(([name, {component, titleKey}]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={{title: translateKey(titleKey)}}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
