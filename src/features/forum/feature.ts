import type { AppFeature } from '@/types/routes';

type ForumRoutes = { Forum: undefined; Topic: { topicId: string } };

declare module '@/types/routes' {
  interface Routes extends ForumRoutes {}
}

export const forum: AppFeature<ForumRoutes> = { screens: {} };
