import { account } from './account';
import { articles } from './articles';
import { chat } from './chat';
import { common } from './common';
import { diagnosis } from './diagnosis';
import { experts } from './experts';
import { failure } from './failure';
import { forms } from './forms';
import { forum } from './forum';
import { home } from './home';
import { legal } from './legal';
import { market } from './market';
import { moderation } from './moderation';
import { notices } from './notices';
import { npk } from './npk';
import { pests } from './pests';
import { photos } from './photos';
import { prices } from './prices';
import { privacy } from './privacy';
import { search } from './search';
import { shell } from './shell';
import { trace } from './trace';
import { ui } from './ui';
import { validation } from './validation';
import { weather } from './weather';

export const vi = {
  account,
  articles,
  chat,
  common,
  diagnosis,
  experts,
  failure,
  forms,
  forum,
  home,
  legal,
  market,
  moderation,
  notices,
  npk,
  pests,
  photos,
  prices,
  privacy,
  search,
  shell,
  trace,
  ui,
  validation,
  weather,
};
