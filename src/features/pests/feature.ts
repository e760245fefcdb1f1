import type { AppFeature } from '@/types/routes';

type PestsRoutes = { PestGuide: undefined };

declare module '@/types/routes' {
  interface Routes extends PestsRoutes {}
}

export const pests: AppFeature<PestsRoutes> = { screens: {} };
