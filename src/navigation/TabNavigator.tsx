import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {Icon, type IconName} from '../components/Icon';
import {AccountsScreen} from '../screens/accounts/AccountsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useColors} from '../theme/theme';
import {fontSize} from '../theme/tokens';
import type {TabRoutes} from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({color}) => <Icon name={icon} customColor={color} />,
  };
}

export function TabNavigator() {
  const {t} = useTranslation();
  const colors = useColors();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: {fontSize: fontSize.caption},
        tabBarAllowFontScaling: false,
      }}>
      <Tab.Screen
        name="Accounts"
        component={AccountsScreen}
        options={getTabOptions(
          t('common.tabs.accounts'),
          'account-balance-wallet',
        )}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
