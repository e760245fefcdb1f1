import Tags from 'lucide-react-native/icons/tags';

import { EditListingScreen } from './screens/EditListingScreen';
import { ListingScreen } from './screens/ListingScreen';
import { MarketScreen } from './screens/MarketScreen';
import { MyListingsScreen } from './screens/MyListingsScreen';
import { NewListingScreen } from './screens/NewListingScreen';

import type { AppFeature, Gate } from '@/types/routes';

type MarketRoutes = {
  Market: undefined;
  Listing: { listingId: string };
  NewListing: { market?: string } | undefined;
  EditListing: { listingId: string };
  MyListings: undefined;
};

declare module '@/types/routes' {
  interface Routes extends MarketRoutes {}
}

const gate: Gate = {
  needs: 'member',
  title: 'market.name',
  reason: 'market.signInReason',
};
const inMarket = { tab: 'Market', gate } as const;

export const market: AppFeature<MarketRoutes> = {
  screens: {
    Market: { ...inMarket, screen: () => MarketScreen, path: 'market' },
    Listing: { ...inMarket, screen: () => ListingScreen, path: 'listings/:listingId' },
    NewListing: { ...inMarket, screen: () => NewListingScreen, path: 'market/new' },
    EditListing: {
      ...inMarket,
      screen: () => EditListingScreen,
      path: 'listings/:listingId/edit',
    },
    MyListings: {
      ...inMarket,
      screen: () => MyListingsScreen,
      path: 'market/mine',
      menu: { section: 'mine', label: 'market.mine', icon: Tags },
    },
  },
};
