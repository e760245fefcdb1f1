import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device';
import { colors, fonts } from '@/theme';

import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { LeftMenu } from './menu/LeftMenu';
import { Workers } from './Workers';

import type { DrawerNavigationOptions } from '@react-navigation/drawer';
import type { Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

const Drawer = createDrawerNavigator();

const FONT = { fontFamily: fonts.medium, fontWeight: 'normal' } as const;

const THEME: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.brand,
    background: colors.page,
    card: colors.page,
  },
  fonts: { regular: FONT, medium: FONT, bold: FONT, heavy: FONT },
};

// An edge swipe is the system's Back, so only the menu button opens the menu.
const DRAWER: DrawerNavigationOptions = {
  headerShown: false,
  drawerType: 'front',
  swipeEdgeWidth: 0,
  overlayColor: colors.scrim,
};

const renderMenu = (): ReactElement => <LeftMenu />;

export function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const { hideSplash } = useDevice();
  return (
    <NavigationContainer
      theme={THEME}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
    >
      <Drawer.Navigator
        screenOptions={{ ...DRAWER, overlayAccessibilityLabel: t('shell.closeMenu') }}
        drawerContent={renderMenu}
      >
        <Drawer.Screen name="Tabs" component={MainTabs} />
      </Drawer.Navigator>
      <Workers />
    </NavigationContainer>
  );
}
