import type { AppFeature } from '@/types/routes';

type NoticesRoutes = { Notices: undefined };

declare module '@/types/routes' {
  interface Routes extends NoticesRoutes {}
}

export const notices: AppFeature<NoticesRoutes> = { screens: {} };
