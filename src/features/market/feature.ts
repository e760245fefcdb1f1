import type { AppFeature } from '@/types/routes';

type MarketRoutes = { Market: undefined; Listing: { listingId: string } };

declare module '@/types/routes' {
  interface Routes extends MarketRoutes {}
}

export const market: AppFeature<MarketRoutes> = { screens: {} };
