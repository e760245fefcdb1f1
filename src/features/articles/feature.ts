import type { AppFeature } from '@/types/routes';

type ArticlesRoutes = { News: undefined };

declare module '@/types/routes' {
  interface Routes extends ArticlesRoutes {}
}

export const articles: AppFeature<ArticlesRoutes> = { screens: {} };
