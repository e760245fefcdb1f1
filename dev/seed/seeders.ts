import { seedArticles } from './articles';
import { seedDiagnosis } from './diagnosis';
import { seedExperts } from './experts';
import { seedForum } from './forum';
import { seedMarket } from './market';
import { seedModeration } from './moderation';
import { seedNpk } from './npk';
import { seedPrices } from './prices';
import { seedTrace } from './trace';

import type { Seeder } from './context';

/** Each feature's sample data, loaded in this order once the people exist. */
export const SEEDERS: Record<string, Seeder> = {
  forum: seedForum,
  prices: seedPrices,
  articles: seedArticles,
  experts: seedExperts,
  diagnosis: seedDiagnosis,
  npk: seedNpk,
  trace: seedTrace,
  market: seedMarket,
  moderation: seedModeration,
};
