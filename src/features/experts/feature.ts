import type { AppFeature } from '@/types/routes';

type ExpertsRoutes = { Ask: undefined; Question: { questionId: string } };

declare module '@/types/routes' {
  interface Routes extends ExpertsRoutes {}
}

export const experts: AppFeature<ExpertsRoutes> = { screens: {} };
