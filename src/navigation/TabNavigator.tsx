import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {AccountsScreen} from '../screens/accounts/AccountsScreen';
import {PrintTabScreen} from '../screens/printTab/PrintTabScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useColors} from '../theme/theme';
import {fontSize, sizes} from '../theme/tokens';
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
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarStyle: {height: sizes.row + insets.bottom},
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
        name="Print"
        component={PrintTabScreen}
        options={getTabOptions(t('common.tabs.print'), 'print')}
      />
      <Tab.Screen
        name="Reports"
        component={ReportsScreen}
        options={getTabOptions(t('common.tabs.reports'), 'bar-chart')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
