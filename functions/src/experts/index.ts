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
          // The question is the asker's, and someone who has lost the role may not read it.
          exported: [
            'expertId',
            'expertName',
            'expertAvatarUrl',
            'claimedAt',
            'answer',
            'answeredAt',
            'revisedAt',
            'isFinal',
          ],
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
