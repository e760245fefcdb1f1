import { askerOf, NEW_QUESTION } from '@duocmua/domain/experts';

import type { Member } from '@duocmua/domain/accounts';
import type { Move, Question } from '@duocmua/domain/experts';

/** A question as the app would have sent it. */
export function newQuestion(
  asker: Member,
  fields: Pick<Question, 'id' | 'text' | 'createdAt'> & Partial<Question>,
): Question {
  return {
    ...askerOf(asker),
    ...NEW_QUESTION,
    crop: asker.crops[0],
    photoUrls: [],
    diagnosisId: null,
    diagnosis: null,
    openFrom: fields.createdAt,
    ...fields,
  };
}

/** The question after a move that must be allowed. */
export function after(move: Move, ...step: Parameters<Move>): Question {
  const moved = move(...step);
  if (!moved.ok) {
    throw new Error(moved.fault);
  }
  return moved.value;
}
