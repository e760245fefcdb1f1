import { BottomTabBar } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { isTab } from './tabs';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

function usedOf({ state, descriptors, insets }: BottomTabBarProps): unknown[] {
  const tabs = state.routes.flatMap(({ key, params }) => [
    key,
    params,
    descriptors[key].options.title,
  ]);
  return [state.key, state.index, ...tabs, ...Object.values(insets)];
}

// The state also changes with every screen opened inside a tab, which the bar doesn't show.
const SteadyBar = memo(BottomTabBar, (before, after) =>
  shallowEqual(usedOf(before), usedOf(after)),
);

/** Only on a tab's first screen: a form or a chat needs all the height of a small phone. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const screen = getFocusedRouteNameFromRoute(props.state.routes[props.state.index]);
  return (
    <View style={screen !== undefined && !isTab(screen) && styles.hidden}>
      <SteadyBar {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
