import type { AppFeature } from '@/types/routes';

type AccountRoutes = { SignIn: undefined; Profile: undefined };

declare module '@/types/routes' {
  interface Routes extends AccountRoutes {}
}

export const account: AppFeature<AccountRoutes> = { screens: {} };
