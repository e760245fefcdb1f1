import type { AppFeature } from '@/types/routes';

type ChatRoutes = { Thread: { threadId: string } };

declare module '@/types/routes' {
  interface Routes extends ChatRoutes {}
}

export const chat: AppFeature<ChatRoutes> = { screens: {} };
