import type { AppFeature } from '@/types/routes';

type DiagnosisRoutes = { Diagnose: undefined };

declare module '@/types/routes' {
  interface Routes extends DiagnosisRoutes {}
}

export const diagnosis: AppFeature<DiagnosisRoutes> = { screens: {} };
