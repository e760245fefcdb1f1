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

const tab = 'Market';
const gate: Gate = {
  needs: 'member',
  title: 'market.name',
  reason: 'market.signInReason',
};

export const market: AppFeature<MarketRoutes> = {
  screens: {
    Market: { screen: () => MarketScreen, path: 'market', tab, gate },
    Listing: { screen: () => ListingScreen, path: 'listings/:listingId', tab, gate },
    NewListing: { screen: () => NewListingScreen, path: 'market/new', tab, gate },
    EditListing: {
      screen: () => EditListingScreen,
      path: 'listings/:listingId/edit',
      tab,
      gate,
    },
    MyListings: {
      screen: () => MyListingsScreen,
      path: 'market/mine',
      tab,
      gate,
      menu: { section: 'mine', label: 'market.mine', icon: Tags },
    },
  },
};
