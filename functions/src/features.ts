import { accounts } from './accounts';
import { articles } from './articles';
import { chat } from './chat';
import { rateLimits } from './core';
import { diagnosis } from './diagnosis';
import { experts } from './experts';
import { forum } from './forum';
import { market } from './market';
import { moderation } from './moderation';
import { notices } from './notices';
import { npk } from './npk';
import { photos } from './photos';
import { prices } from './prices';
import { privacy } from './privacy';
import { search } from './search';
import { signIn } from './signIn';
import { trace } from './trace';
import { weather } from './weather';

import type { Feature } from './core';

export const FEATURES: Feature[] = [
  accounts,
  articles,
  chat,
  diagnosis,
  experts,
  forum,
  market,
  moderation,
  notices,
  npk,
  photos,
  prices,
  privacy,
  rateLimits,
  search,
  signIn,
  trace,
  weather,
];
