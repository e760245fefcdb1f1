import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Table from 'lucide-react-native/icons/table';
import Tag from 'lucide-react-native/icons/tag';

import { CorrectPriceScreen } from './screens/CorrectPriceScreen';
import { LastPriceSheetScreen } from './screens/LastPriceSheetScreen';
import { NewPriceScreen } from './screens/NewPriceScreen';
import { PriceHistoryScreen } from './screens/PriceHistoryScreen';
import { PricesScreen } from './screens/PricesScreen';
import { PriceTableScreen } from './screens/PriceTableScreen';

import type { AppFeature } from '@/types/routes';
import type { Day } from '@duocmua/domain/dates';

type PricesRoutes = {
  Prices: undefined;
  PriceHistory: { seriesId: string };
  PriceTable: undefined;
  LastPriceSheet: undefined;
  NewPrice: undefined;
  CorrectPrice: { seriesId: string; recordedOn: Day };
};

declare module '@/types/routes' {
  interface Routes extends PricesRoutes {}
}

const tab = 'Prices';

export const prices: AppFeature<PricesRoutes> = {
  screens: {
    Prices: { screen: () => PricesScreen, path: 'prices' },
    PriceHistory: {
      screen: () => PriceHistoryScreen,
      path: 'prices/:seriesId',
      tab,
    },
    PriceTable: {
      screen: () => PriceTableScreen,
      path: 'editor/prices',
      tab,
      gate: { needs: 'editor', title: 'prices.table.title' },
      menu: { section: 'prices', label: 'prices.table.title', icon: ClipboardPaste },
    },
    LastPriceSheet: {
      screen: () => LastPriceSheetScreen,
      path: 'editor/prices/last',
      tab,
      gate: { needs: 'editor', title: 'prices.sheet.title' },
      menu: { section: 'prices', label: 'prices.sheet.open', icon: Table },
    },
    NewPrice: {
      screen: () => NewPriceScreen,
      path: 'editor/prices/new',
      tab,
      gate: { needs: 'editor', title: 'prices.form.title' },
      menu: { section: 'prices', label: 'prices.form.title', icon: Tag },
    },
    CorrectPrice: {
      screen: () => CorrectPriceScreen,
      path: 'editor/prices/:seriesId/:recordedOn',
      tab,
      gate: { needs: 'editor', title: 'prices.form.correctTitle' },
    },
  },
};
