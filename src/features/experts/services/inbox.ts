import { HOUR_MS } from '@duocmua/domain/dates';
import { claim, QUESTION_LIMITS } from '@duocmua/domain/experts';

import { currentMember, defineSource, PAGE_SIZE } from '@/api';

import { fetchQuestions } from './sources';

import type { Filter, Page, RowQuery } from '@/api';
import type { Member } from '@duocmua/domain/accounts';
import type { CropId } from '@duocmua/domain/crops';
import type { Question } from '@duocmua/domain/experts';

export const TRAYS = ['open', 'mine', 'answered'] as const;

export type Tray = (typeof TRAYS)[number];

type Contents = Pick<RowQuery, 'orderBy'> & {
  where: Filter[];
  holds(question: Question): boolean;
};

// Without it, a phone whose clock is slow would miss the newest questions.
const CLOCK_SLACK_MS = HOUR_MS;

function contentsOf(expert: Member, now: number): Record<Tray, Contents> {
  const theirs: Filter = ['expertId', '==', expert.id];
  return {
    open: {
      where: [
        ['openFrom', '>', new Date(now - QUESTION_LIMITS.closesAfterMs)],
        ['openFrom', '<=', new Date(now + CLOCK_SLACK_MS)],
      ],
      orderBy: ['openFrom', 'asc'],
      holds: question => question.state === 'open' && claim(question, expert, now).ok,
    },
    mine: {
      where: [theirs, ['openFrom', '>', new Date(now)]],
      orderBy: ['openFrom', 'asc'],
      holds: ({ state }) => state === 'claimed',
    },
    answered: {
      where: [theirs, ['answeredAt', '>', new Date(0)]],
      orderBy: ['answeredAt', 'desc'],
      holds: () => true,
    },
  };
}

export const inbox = defineSource({
  name: 'inbox',
  scope: 'personal',
  async fetch(
    { tray, crops }: { tray: Tray; crops: CropId[] },
    cursor,
  ): Promise<Page<Question>> {
    const { where, orderBy, holds } = contentsOf(currentMember(), Date.now())[tray];
    const filters: Filter[] = [['crop', 'in', crops], ...where];
    const page: Page<Question> = { rows: [], next: cursor };
    // The query can't leave out a question that ran out of days under a claim.
    do {
      const { rows, next } = await fetchQuestions({ where: filters, orderBy }, page.next);
      page.rows.push(...rows.filter(holds));
      page.next = next;
    } while (page.next && page.rows.length < PAGE_SIZE / 2);
    return page;
  },
});
