import type { AppFeature } from '@/types/routes';

type NpkRoutes = { Npk: undefined };

declare module '@/types/routes' {
  interface Routes extends NpkRoutes {}
}

export const npk: AppFeature<NpkRoutes> = { screens: {} };
