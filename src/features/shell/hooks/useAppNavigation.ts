import { useNavigation } from '@react-navigation/native';

import type { RouteParams } from '@/types/routes';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

/** Any screen opens on the current tab's stack, so Back leads to where the user was. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
