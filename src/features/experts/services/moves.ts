import { callWrite, patchRow, patchValue, refreshSources } from '@/api';

import { inbox } from './inbox';
import { myQuestions, questionById } from './sources';

import type {
  AnswerQuestion,
  MoveQuestion,
  Question,
  QuestionMove,
} from '@duocmua/domain/experts';

async function show(move: Promise<Question>): Promise<void> {
  try {
    const question = await move;
    await patchValue(questionById, question.id, () => question);
    await patchRow(myQuestions, question.id, () => question);
  } catch (error) {
    // A refusal means that the screen was out of date.
    refreshSources(questionById);
    throw error;
  } finally {
    refreshSources(inbox);
  }
}

export function moveQuestion(move: QuestionMove, id: string): Promise<void> {
  return show(callWrite<MoveQuestion>(move, { id }));
}

export function answerQuestion(id: string, answer: string): Promise<void> {
  return show(callWrite<AnswerQuestion>('answerQuestion', { id, answer }));
}
