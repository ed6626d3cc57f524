import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import React from 'react';
import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../components';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {InventoryScreen} from '../screens/inventory/InventoryScreen';
import {ScanScreen} from '../screens/scan/ScanScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {useTheme} from '../theme';
import type {HomeTabParamList} from './types';
import {useTabBarStyle} from './useTabBarStyle';

const TAB_ICONS: Record<keyof HomeTabParamList, IconName> = {
  Scan: 'line-scan',
  Inventory: 'cards',
  Dashboard: 'chart-line',
  Settings: 'cog',
};

const Tab = createBottomTabNavigator<HomeTabParamList>();

function createTabIcon(
  tabName: keyof HomeTabParamList,
): BottomTabNavigationOptions['tabBarIcon'] {
  return ({focused}) => (
    <Icon
      name={TAB_ICONS[tabName]}
      color={focused ? 'primary' : 'textSecondary'}
    />
  );
}

export function HomeTabs() {
  const {colors} = useTheme();
  const tabBarStyle = useTabBarStyle();
  return (
    <Tab.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarIcon: createTabIcon(route.name),
        tabBarAccessibilityLabel: route.name,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: styles.label,
        tabBarStyle,
      })}>
      {/* Tab order: Scan, Inventory, Dashboard, Settings. */}
      <Tab.Screen name="Scan" component={ScanScreen} />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({label: {fontSize: 12, lineHeight: 16}});
