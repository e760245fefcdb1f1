import type { Question } from './question';
import type { Call } from '../calls';

export type QuestionMove =
  'claimQuestion' | 'releaseQuestion' | 'markAnswerFinal' | 'closeQuestion';

/** Each answers the question as it then stands. */
export type MoveQuestion = Call<QuestionMove, { id: string }, Question>;

/** Posts the answer, or revises it. */
export type AnswerQuestion = Call<
  'answerQuestion',
  { id: string; answer: string },
  Question
>;
