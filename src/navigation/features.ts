import { account } from '@/features/account/feature';
import { articles } from '@/features/articles/feature';
import { chat } from '@/features/chat/feature';
import { diagnosis } from '@/features/diagnosis/feature';
import { experts } from '@/features/experts/feature';
import { forum } from '@/features/forum/feature';
import { home } from '@/features/home/feature';
import { market } from '@/features/market/feature';
import { moderation } from '@/features/moderation/feature';
import { notices } from '@/features/notices/feature';
import { npk } from '@/features/npk/feature';
import { pests } from '@/features/pests/feature';
import { prices } from '@/features/prices/feature';
import { privacy } from '@/features/privacy/feature';
import { trace } from '@/features/trace/feature';
import { weather } from '@/features/weather/feature';

import { editorTools } from './editorTools';

import type { RouteName, ScreenEntry } from '@/types/routes';
import type { ComponentType } from 'react';

// Menus list their screens in this order.
const FEATURES = [
  home,
  forum,
  experts,
  diagnosis,
  pests,
  articles,
  prices,
  weather,
  npk,
  trace,
  market,
  chat,
  notices,
  account,
  moderation,
  privacy,
  editorTools,
];

export type NamedScreen = ScreenEntry<object> & { name: RouteName };

export const SCREENS = FEATURES.flatMap(({ screens }) =>
  Object.entries(screens).map(([name, entry]) => ({ ...entry, name })),
) as NamedScreen[];

export const WORKERS: (() => ComponentType)[] = FEATURES.flatMap(
  ({ worker }) => worker ?? [],
);
