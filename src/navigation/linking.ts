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

export const linking: LinkingOptions<{ Tabs: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['duocmua://'],
  config: { screens: { Tabs: { screens: Object.fromEntries(tabs) } } },
};
