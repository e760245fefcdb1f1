import { HomeScreen } from './screens/HomeScreen';

import type { AppFeature } from '@/types/routes';

type HomeRoutes = { Home: undefined };

declare module '@/types/routes' {
  interface Routes extends HomeRoutes {}
}

export const home: AppFeature<HomeRoutes> = {
  screens: { Home: { screen: () => HomeScreen, path: '' } },
};
