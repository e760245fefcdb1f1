import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppNavigation } from './useAppNavigation';

import type { TabName } from '@/types/routes';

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
