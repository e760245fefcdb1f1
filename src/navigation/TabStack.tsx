import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ScreenFrame } from '@/features/shell';

import { SCREENS } from './features';
import { isTab } from './tabs';

import type { NamedScreen } from './features';
import type { TabName } from '@/types/routes';
import type { ReactElement } from 'react';

const Stack = createNativeStackNavigator();

function framed(
  { name, gate }: NamedScreen,
  tab: TabName,
  screen: ReactElement,
): ReactElement {
  const frame = (
    <ScreenFrame gate={gate} isTabRoot={name === tab}>
      {screen}
    </ScreenFrame>
  );
  // The bar is hidden above a tab's first screen, yet still reports its height.
  return name === tab ? (
    frame
  ) : (
    <BottomTabBarHeightContext value={0}>{frame}</BottomTabBarHeightContext>
  );
}

/** Every tab can open every screen, so no link throws the user into another tab. */
export function TabStack({ tab }: { tab: TabName }): ReactElement {
  return (
    <Stack.Navigator initialRouteName={tab} screenOptions={{ headerShown: false }}>
      {SCREENS.filter(({ name }) => name === tab || !isTab(name)).map(entry => (
        <Stack.Screen
          key={entry.name}
          name={entry.name}
          getComponent={entry.screen}
          layout={({ children }) => framed(entry, tab, children)}
        />
      ))}
    </Stack.Navigator>
  );
}
