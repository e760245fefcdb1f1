import BookOpen from 'lucide-react-native/icons/book-open';

import { PestGuideScreen } from './screens/PestGuideScreen';
import { PestScreen } from './screens/PestScreen';

import type { AppFeature } from '@/types/routes';

type PestsRoutes = {
  PestGuide: { crop?: string } | undefined;
  Pest: { crop: string; label: string };
};

declare module '@/types/routes' {
  interface Routes extends PestsRoutes {}
}

export const pests: AppFeature<PestsRoutes> = {
  screens: {
    PestGuide: {
      screen: () => PestGuideScreen,
      path: 'pests',
      menu: { section: 'about', label: 'pests.title', icon: BookOpen },
    },
    Pest: { screen: () => PestScreen, path: 'pests/:crop/:label' },
  },
};
