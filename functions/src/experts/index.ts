import { BYLINE } from '../core';

import { questionCalls } from './calls';
import { settleQuestions } from './settleQuestions';
import { followUpWritten, questionWritten } from './triggers';

import type { Feature } from '../core';

export { questionRef } from './store';

export const experts: Feature = {
  callables: questionCalls,
  triggers: { questionWritten, followUpWritten },
  jobs: { settleQuestions },
  holdings: [
    {
      collection: 'questions',
      links: [
        {
          user: 'askerId',
          exported: true,
          purge: 'delete',
          copies: { name: 'askerName', avatar: 'askerAvatarUrl' },
          photos: ['photoUrls'],
        },
        {
          user: 'expertId',
          exported: true,
          purge: { blank: [] },
          copies: { name: 'expertName', avatar: 'expertAvatarUrl' },
        },
      ],
    },
    {
      collection: 'followUps',
      links: [{ ...BYLINE, exported: true, purge: { blank: [] }, photos: ['photoUrls'] }],
    },
  ],
};
