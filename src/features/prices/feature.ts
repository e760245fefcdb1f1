import { PricesScreen } from './screens/PricesScreen';

import type { AppFeature } from '@/types/routes';

type PricesRoutes = {
  Prices: undefined;
  PriceHistory: { seriesId: string };
  PriceTable: undefined;
};

declare module '@/types/routes' {
  interface Routes extends PricesRoutes {}
}

export const prices: AppFeature<PricesRoutes> = {
  screens: { Prices: { screen: () => PricesScreen, path: 'prices', tab: 'Prices' } },
};
