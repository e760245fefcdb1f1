import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { tabRoute } from '@/features/shell';
import { colors, fonts, size, typeScale } from '@/theme';

import { TabBar } from './TabBar';
import { TABS } from './tabs';
import { TabStack } from './TabStack';

import type {
  BottomTabBarProps,
  BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

const Tab = createBottomTabNavigator();

const renderBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const shared: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.brand,
    tabBarInactiveTintColor: colors.inkSoft,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: [styles.bar, { height: size.tabBar + bottom }],
    tabBarLabelStyle: styles.label,
    // Five labels fill a narrow phone as they are.
    tabBarAllowFontScaling: false,
  };
  return (
    <Tab.Navigator screenOptions={shared} tabBar={renderBar}>
      {TABS.map(({ name, icon }) => (
        <Tab.Screen
          key={name}
          name={tabRoute(name)}
          options={{
            title: t(`shell.tabs.${name}`),
            tabBarIcon: ({ color, focused }) =>
              createElement(icon, {
                color,
                size: size.icon.md,
                strokeWidth: focused ? 2.5 : 1.75,
              }),
          }}
        >
          {() => <TabStack tab={name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.page, borderTopColor: colors.lineStrong },
  label: { ...typeScale.caption, fontFamily: fonts.medium, marginHorizontal: -4 },
});
