import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tabRoute } from '@/features/shell';
import { colors, fonts, size, typeScale } from '@/theme';

import { TABS } from './tabs';
import { TabStack } from './TabStack';

import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

const Tab = createBottomTabNavigator();

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const shared: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.brand,
    tabBarInactiveTintColor: colors.inkSoft,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    // Five labels fill a narrow phone as they are.
    tabBarAllowFontScaling: false,
  };
  return (
    <Tab.Navigator screenOptions={shared}>
      {TABS.map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={tabRoute(name)}
          options={({ route }) => ({
            title: t(`shell.tabs.${name}`),
            tabBarIcon: ({ color, focused }) =>
              createElement(icon, {
                color,
                size: size.icon.md,
                strokeWidth: focused ? 2.5 : 1.75,
              }),
            // A form or a chat needs all the height of a small phone.
            tabBarStyle:
              (getFocusedRouteNameFromRoute(route) ?? name) === name
                ? [styles.bar, { height: size.tabBar + bottom }]
                : styles.hidden,
          })}
        >
          {() => <TabStack tab={name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page, borderTopColor: colors.lineStrong },
  hidden: { display: 'none' },
  label: { ...typeScale.caption, fontFamily: fonts.medium, marginHorizontal: -4 },
});
