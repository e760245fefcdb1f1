export type { AnswerQuestion, MoveQuestion, QuestionMove } from './calls';
export {
  answerSchema,
  askerOf,
  followUpTextField,
  QUESTION_LIMITS,
  questionSchema,
} from './question';
export type { FollowUp, Question, QuestionState } from './question';
export {
  asOf,
  claim,
  claimEndsAt,
  close,
  closesAt,
  markFinal,
  mayAnswer,
  mayFollowUp,
  NEW_QUESTION,
  postAnswer,
  release,
} from './states';
export type { Move } from './states';
