import { asOf } from '@duocmua/domain/experts';

import { defineSource, fetchById, fetchPage, ownRows } from '@/api';

import type { Page, RowQuery } from '@/api';
import type { FollowUp, Question } from '@duocmua/domain/experts';

export async function fetchQuestions(
  query: Omit<RowQuery, 'path'>,
  cursor: string | null,
): Promise<Page<Question>> {
  const page = await fetchPage<Question>({ path: 'questions', ...query }, cursor);
  return { ...page, rows: page.rows.map(row => asOf(row, Date.now())) };
}

export const myQuestions = defineSource({
  name: 'myQuestions',
  scope: 'personal',
  fetch: (_args: null, cursor) => fetchQuestions(ownRows('questions', 'askerId'), cursor),
});

export const questionById = defineSource({
  name: 'question',
  scope: 'personal',
  fetch: (id: string) => fetchById<Question>('questions', id),
});

/** The newest first, so that the first page always holds the latest word. */
export const followUpsOf = defineSource({
  name: 'followUps',
  scope: 'personal',
  fetch: (questionId: string, cursor) =>
    fetchPage<FollowUp>(
      {
        path: 'followUps',
        where: [['questionId', '==', questionId]],
        orderBy: ['createdAt', 'desc'],
      },
      cursor,
    ),
});
