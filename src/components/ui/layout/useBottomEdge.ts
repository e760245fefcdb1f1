import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type BottomEdge = {
  /** What the page must keep clear for the home bar; a tab bar does that for it. */
  inset: number;
  tabBar: number;
};

export function useBottomEdge(): BottomEdge {
  const tabBar = useContext(BottomTabBarHeightContext) ?? 0;
  const { bottom } = useSafeAreaInsets();
  return { inset: tabBar > 0 ? 0 : bottom, tabBar };
}
