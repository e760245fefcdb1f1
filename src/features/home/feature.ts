import { HomeScreen } from './screens/HomeScreen';
import { NotFoundScreen } from './screens/NotFoundScreen';

import type { AppFeature } from '@/types/routes';

type HomeRoutes = { Home: undefined; NotFound: undefined };

declare module '@/types/routes' {
  interface Routes extends HomeRoutes {}
}

export const home: AppFeature<HomeRoutes> = {
  screens: {
    Home: { screen: () => HomeScreen, path: '' },
    NotFound: { screen: () => NotFoundScreen, path: '*' },
  },
};
