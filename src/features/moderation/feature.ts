import type { AppFeature } from '@/types/routes';

type ModerationRoutes = { ReportQueue: undefined; CommunityRules: undefined };

declare module '@/types/routes' {
  interface Routes extends ModerationRoutes {}
}

export const moderation: AppFeature<ModerationRoutes> = { screens: {} };
