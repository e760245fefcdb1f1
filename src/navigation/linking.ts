import { findFocusedRoute, getPathFromState } from '@react-navigation/native';

import { tabRoute } from '@/features/shell';

import { SCREENS } from './features';
import { isTab, TABS } from './tabs';

import type { TabName } from '@/types/routes';
import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';

function pathsIn(tab: TabName): Record<string, string> {
  return Object.fromEntries(
    SCREENS.flatMap(({ name, path, tab: home = isTab(name) ? name : 'Home' }) =>
      path !== undefined && home === tab ? [[name, path]] : [],
    ),
  );
}

const tabs = TABS.map(({ name }) => [
  tabRoute(name),
  { initialRouteName: name, screens: pathsIn(name) },
]);

/** A screen has the same link whichever tab it was opened in. */
const pathOf: typeof getPathFromState = state => {
  const route = findFocusedRoute(state);
  const tab = TABS.find(({ name }) => tabRoute(name) === route?.name);
  const { name, path = '' } =
    SCREENS.find(screen => screen.name === (tab ?? route)?.name) ?? SCREENS[0];
  const params = name === route?.name ? route.params : undefined;
  return getPathFromState({ routes: [{ name, params }] }, { screens: { [name]: path } });
};

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['duocmua://'],
  getPathFromState: pathOf,
  config: { screens: { Tabs: { screens: Object.fromEntries(tabs) } } },
};
