import { accepted, refused } from '../faults';

import { QUESTION_LIMITS } from './question';

import type { Progress, Question } from './question';
import type { Member } from '../accounts';
import type { Parsed } from '../faults';

/** A person's step: the question after it, or why not. Taken twice, it changes nothing more. */
export type Move = (stored: Question, actor: Member, now: number) => Parsed<Question>;

const UNCLAIMED = {
  state: 'open',
  expertId: null,
  expertName: null,
  expertAvatarUrl: null,
  claimedAt: null,
} as const;

export const NEW_QUESTION: Omit<Progress, 'openFrom'> = {
  ...UNCLAIMED,
  answer: null,
  answeredAt: null,
  revisedAt: null,
  isFinal: false,
  closedAt: null,
  closedBy: null,
};

export function closesAt({ answeredAt, createdAt }: Question): number {
  return (answeredAt ?? createdAt) + QUESTION_LIMITS.closesAfterMs;
}

/** A claim doesn't keep a question open past its last day. */
export function claimEndsAt(question: Question): number {
  return Math.min(
    (question.claimedAt ?? 0) + QUESTION_LIMITS.claimMs,
    closesAt(question),
  );
}

function reopened(question: Question): Question {
  return { ...question, ...UNCLAIMED, openFrom: question.createdAt };
}

function closed(
  question: Question,
  closedBy: Progress['closedBy'],
  closedAt: number,
): Question {
  const rest = question.answer === null ? reopened(question) : question;
  return { ...rest, state: 'closed', openFrom: null, closedBy, closedAt };
}

/** The question as time has left it, whether or not a job has stored that yet. */
export function asOf(question: Question, now: number): Question {
  if (question.state !== 'closed' && now >= closesAt(question)) {
    return closed(question, 'time', closesAt(question));
  }
  return question.state === 'claimed' && now >= claimEndsAt(question)
    ? reopened(question)
    : question;
}

export function mayFollowUp(stored: Question, uid: string, now: number): boolean {
  const { state, askerId, expertId } = asOf(stored, now);
  return state !== 'closed' && (uid === askerId || uid === expertId);
}

/** Whether they hold the claim, or have an answer that they can still revise. */
export function mayAnswer(stored: Question, uid: string, now: number): boolean {
  const { state, expertId, isFinal } = asOf(stored, now);
  return state !== 'closed' && uid === expertId && !isFinal;
}

/** Hands `move` a question that is in this expert's crops, and is theirs or no one's. */
function expertMove(move: Move): Move {
  return (stored, actor, now) => {
    const question = asOf(stored, now);
    if (!actor.roles.includes('expert') || !actor.crops.includes(question.crop)) {
      return refused('experts.fault.notYourCrop');
    }
    if (actor.id === question.askerId) {
      return refused('experts.fault.ownQuestion');
    }
    if (question.state === 'closed') {
      return refused('experts.fault.closed');
    }
    return question.state === 'open' || question.expertId === actor.id
      ? move(question, actor, now)
      : refused('experts.fault.taken');
  };
}

export const claim = expertMove((question, expert, now) =>
  accepted(
    question.state === 'open'
      ? {
          ...question,
          state: 'claimed',
          expertId: expert.id,
          expertName: expert.displayName,
          expertAvatarUrl: expert.avatarUrl,
          claimedAt: now,
          openFrom: now + QUESTION_LIMITS.claimMs,
        }
      : question,
  ),
);

export const release = expertMove(question =>
  question.state === 'answered'
    ? refused('experts.fault.alreadyAnswered')
    : accepted(reopened(question)),
);

/** A revision doesn't restart the 14 days. */
export function postAnswer(answer: string): Move {
  return expertMove((question, _expert, now) => {
    if (question.state === 'open') {
      return refused('experts.fault.notClaimed');
    }
    if (question.state === 'claimed') {
      return accepted({
        ...question,
        state: 'answered',
        openFrom: null,
        answer,
        answeredAt: now,
      });
    }
    if (answer === question.answer) {
      return accepted(question);
    }
    return question.isFinal
      ? refused('experts.fault.final')
      : accepted({ ...question, answer, revisedAt: now });
  });
}

export const markFinal = expertMove(question =>
  question.state === 'answered'
    ? accepted({ ...question, isFinal: true })
    : refused('experts.fault.noAnswer'),
);

export const close: Move = (stored, actor, now) => {
  const question = asOf(stored, now);
  if (actor.id !== question.askerId) {
    return refused('experts.fault.notYourQuestion');
  }
  return accepted(
    question.state === 'closed' ? question : closed(question, 'asker', now),
  );
};
