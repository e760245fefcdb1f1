import { NoticeWorker } from './components/NoticeWorker';
import { NoticesScreen } from './screens/NoticesScreen';

import type { AppFeature } from '@/types/routes';

type NoticesRoutes = { Notices: undefined };

declare module '@/types/routes' {
  interface Routes extends NoticesRoutes {}
}

export const notices: AppFeature<NoticesRoutes> = {
  screens: {
    Notices: {
      screen: () => NoticesScreen,
      path: 'notices',
      gate: { needs: 'member', title: 'shell.notices' },
    },
  },
  worker: () => NoticeWorker,
};
