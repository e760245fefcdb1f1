import type { AppFeature } from '@/types/routes';

type PrivacyRoutes = { MyData: undefined };

declare module '@/types/routes' {
  interface Routes extends PrivacyRoutes {}
}

export const privacy: AppFeature<PrivacyRoutes> = { screens: {} };
