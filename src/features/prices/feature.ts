import type { AppFeature } from '@/types/routes';

type PricesRoutes = { Prices: undefined };

declare module '@/types/routes' {
  interface Routes extends PricesRoutes {}
}

export const prices: AppFeature<PricesRoutes> = { screens: {} };
