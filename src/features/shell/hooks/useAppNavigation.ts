import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RouteParams, TabName } from '@/types/routes';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** Any screen opens on the current tab's stack, so Back leads to where the user was. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** A tab's own route, which can't share a name with the screen inside it. */
export function tabRoute(tab: TabName): string {
  return `${tab}Tab`;
}

/** Switches to a tab's first screen. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useAppNavigation();
  return useCallback(
    tab =>
      navigation.dispatch(
        CommonActions.navigate(tabRoute(tab), { screen: tab, pop: true }),
      ),
    [navigation],
  );
}
