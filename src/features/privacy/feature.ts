import FolderLock from 'lucide-react-native/icons/folder-lock';

import { MyDataScreen } from './screens/MyDataScreen';

import type { AppFeature } from '@/types/routes';

type PrivacyRoutes = { MyData: undefined };

declare module '@/types/routes' {
  interface Routes extends PrivacyRoutes {}
}

export const privacy: AppFeature<PrivacyRoutes> = {
  screens: {
    MyData: {
      screen: () => MyDataScreen,
      path: 'my-data',
      gate: { needs: 'member', title: 'privacy.title' },
      menu: { section: 'account', label: 'privacy.title', icon: FolderLock },
    },
  },
};
