import type { AppFeature } from '@/types/routes';

type TraceRoutes = { Trace: undefined };

declare module '@/types/routes' {
  interface Routes extends TraceRoutes {}
}

export const trace: AppFeature<TraceRoutes> = { screens: {} };
