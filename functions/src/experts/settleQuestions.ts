import { asOf, QUESTION_LIMITS } from '@duocmua/domain/experts';

import { pagesOf } from '../core';

import { changeQuestion } from './store';

import type { Job } from '../core';

const { claimMs, closesAfterMs } = QUESTION_LIMITS;

const DEADLINES = [
  { states: ['open', 'claimed'], since: 'createdAt', afterMs: closesAfterMs },
  { states: ['claimed'], since: 'claimedAt', afterMs: claimMs },
  { states: ['answered'], since: 'answeredAt', afterMs: closesAfterMs },
];

/** Stores the lapses and closings that readers already see, so that askers get their notice. */
export const settleQuestions: Job = {
  schedule: '20 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    for (const { states, since, afterMs } of DEADLINES) {
      const due = db
        .collection('questions')
        .where('state', 'in', states)
        .where(since, '<=', new Date(now - afterMs));
      for await (const page of pagesOf(due)) {
        await Promise.all(
          page.map(({ ref }) => changeQuestion(ref, stored => asOf(stored, now))),
        );
      }
    }
  },
};
