import type { TextKey } from '@/i18n';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType } from 'react';

/** Every screen's name and params. Each feature's `feature.ts` adds its own. */
export interface Routes {}

export type RouteName = keyof Routes;

export type RouteParams = { [Name in RouteName]: Routes[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParams,
  Name
>;

/** A tab bears the name of its first screen. */
export type TabName = 'Home' | 'Forum' | 'Prices' | 'News' | 'Market';

/** Who may open a screen, and what anyone else sees in its place. */
export type Gate = {
  needs: 'member' | 'expert' | 'editor';
  title: TextKey;
  /** What signing in gives a guest here. */
  reason?: TextKey;
};

/** The groups inside Editor tools. */
export type ToolSection = 'articles' | 'prices' | 'community';

/** `work` is what a role brings. */
export type MenuSection = 'work' | 'mine' | 'account' | 'about' | ToolSection;

export type ScreenEntry<Props> = {
  /** A function, so that the screen's code is evaluated only when it is opened. */
  screen(): ComponentType<Props>;
  /** What follows `duocmua://` in a link to it. */
  path?: string;
  /** The tab in which a link opens it; Home if left out. */
  tab?: TabName;
  gate?: Gate;
  /** Lists it in the left menu, or in Editor tools. */
  menu?: { section: MenuSection; label: TextKey; icon: LucideIcon };
};

/** What a feature adds to the app. */
export type AppFeature<FeatureRoutes> = {
  screens: { [Name in keyof FeatureRoutes & RouteName]: ScreenEntry<ScreenProps<Name>> };
  /** Draws nothing, and is mounted while a member is signed in: a queue's sender, say. */
  worker?(): ComponentType;
};
