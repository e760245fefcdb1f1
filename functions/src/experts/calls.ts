import {
  answerSchema,
  claim,
  close,
  markFinal,
  postAnswer,
  release,
} from '@duocmua/domain/experts';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, refusal } from '../core';

import { changeQuestion, questionRef } from './store';

import type { Services } from '../core';
import type { Member } from '@duocmua/domain/accounts';
import type {
  AnswerQuestion,
  Move,
  MoveQuestion,
  Question,
} from '@duocmua/domain/experts';

async function makeMove(
  move: Move,
  id: string,
  { db, clock, account }: Services & { account: Member },
): Promise<Question> {
  const question = await changeQuestion(questionRef(db, id), stored => {
    const moved = move(stored, account, clock.now());
    if (!moved.ok) {
      throw refusal('failed-precondition', moved.fault);
    }
    return moved.value;
  });
  if (!question) {
    throw refusal('not-found');
  }
  return question;
}

const input = z.object({ id: idField });

export const questionCalls = [
  callable<MoveQuestion>({
    name: 'claimQuestion',
    access: 'expert',
    input,
    handle: ({ id }, context) => makeMove(claim, id, context),
  }),
  callable<MoveQuestion>({
    name: 'releaseQuestion',
    access: 'expert',
    input,
    handle: ({ id }, context) => makeMove(release, id, context),
  }),
  callable<AnswerQuestion>({
    name: 'answerQuestion',
    access: 'expert',
    input: input.extend(answerSchema.shape),
    handle: ({ id, answer }, context) => makeMove(postAnswer(answer), id, context),
  }),
  callable<MoveQuestion>({
    name: 'markAnswerFinal',
    access: 'expert',
    input,
    handle: ({ id }, context) => makeMove(markFinal, id, context),
  }),
  callable<MoveQuestion>({
    name: 'closeQuestion',
    access: 'member',
    input,
    handle: ({ id }, context) => makeMove(close, id, context),
  }),
];
