import { WeatherScreen } from './screens/WeatherScreen';

import type { AppFeature } from '@/types/routes';

type WeatherRoutes = { Weather: undefined };

declare module '@/types/routes' {
  interface Routes extends WeatherRoutes {}
}

export const weather: AppFeature<WeatherRoutes> = {
  screens: { Weather: { screen: () => WeatherScreen, path: 'weather' } },
};
