import { dayOf, MINUTE_MS } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import { SIGN_IN_LIMITS } from '@duocmua/domain/signIn';
import { GrpcStatus } from 'firebase-admin/firestore';

import { keyedHash, nullOn, refusal, tryAgainAt, windowEnd } from '../core';

import type { Services } from '../core';
import type { DocumentReference } from 'firebase-admin/firestore';

export const CHALLENGES = 'signInCodes';

/** The latest code sent to one number. */
type Challenge = {
  codeHash: string;
  sentAtMs: number;
  sentThatDay: number;
  triesLeft: number;
  /** The hash of the attempt that used the code up. */
  usedBy: string | null;
};

type Issue =
  { isNew: true; withdraw(): Promise<void> } | { isNew: false; waitSeconds: number };

const CODE_MS = SIGN_IN_LIMITS.codeMinutes * MINUTE_MS;
const EXPIRED = fault('account.fault.codeExpired');
const LOCKED = fault('account.fault.codeLocked');

export function challengeRef(
  { db, settings }: Services,
  phone: string,
): DocumentReference {
  return db.collection(CHALLENGES).doc(keyedHash(settings, 'phone', phone));
}

function secondsToResend(last: Challenge | undefined, now: number): number {
  if (!last || last.usedBy) {
    return 0;
  }
  return (
    SIGN_IN_LIMITS.resendSeconds - Math.floor(Math.max(0, now - last.sentAtMs) / 1000)
  );
}

/** Makes `code` the number's one valid code, unless the last is too recent to replace. */
export function issueCode(
  services: Services,
  phone: string,
  code: string,
): Promise<Issue> {
  const { db, clock, settings } = services;
  const ref = challengeRef(services, phone);
  const codeHash = keyedHash(settings, 'code', phone, code);

  function restore(last: Challenge | undefined): Promise<void> {
    return db.runTransaction(async transaction => {
      const current = (await transaction.get(ref)).data();
      // A code that has been guessed at still counts, or an outage would give free guesses.
      if (current?.codeHash !== codeHash || current.triesLeft < SIGN_IN_LIMITS.tries) {
        return;
      }
      if (last) {
        transaction.set(ref, last);
      } else {
        transaction.delete(ref);
      }
    });
  }

  return db.runTransaction(async (transaction): Promise<Issue> => {
    const last = (await transaction.get(ref)).data() as Challenge | undefined;
    const now = clock.now();
    const waitSeconds = secondsToResend(last, now);
    if (waitSeconds > 0 && last?.triesLeft === 0) {
      throw refusal(
        'resource-exhausted',
        fault('account.fault.resendWait', { seconds: waitSeconds }),
      );
    }
    if (waitSeconds > 0) {
      return { isNew: false, waitSeconds };
    }
    const midnight = windowEnd('day', now);
    const sentToday = last && dayOf(last.sentAtMs) === dayOf(now) ? last.sentThatDay : 0;
    if (sentToday >= SIGN_IN_LIMITS.dailyPerNumber) {
      throw tryAgainAt(midnight);
    }
    const next: Challenge = {
      codeHash,
      sentAtMs: now,
      sentThatDay: sentToday + 1,
      triesLeft: SIGN_IN_LIMITS.tries,
      usedBy: null,
    };
    transaction.set(ref, { ...next, discardAt: new Date(midnight + CODE_MS) });
    return { isNew: true, withdraw: () => restore(last) };
  });
}

type Guess = Record<'phone' | 'code' | 'attemptId', string>;

/** Spends one try, and answers what is wrong with the code, or null. */
export async function tryCode(services: Services, guess: Guess): Promise<string | null> {
  const { clock, settings } = services;
  const { phone, code, attemptId } = guess;
  const attempt = keyedHash(settings, 'attempt', phone, code, attemptId);
  const snapshot = await challengeRef(services, phone).get();
  const sent = snapshot.data() as Challenge | undefined;
  if (!sent || clock.now() >= sent.sentAtMs + CODE_MS) {
    return EXPIRED;
  }
  if (sent.usedBy) {
    return sent.usedBy === attempt ? null : EXPIRED;
  }
  if (sent.triesLeft === 0) {
    return LOCKED;
  }
  const isRight = sent.codeHash === keyedHash(settings, 'code', phone, code);
  const triesLeft = sent.triesLeft - 1;
  // A guess is judged only if its write wins. A transaction's locks would time out in a burst.
  const isSpent = await snapshot.ref
    .update(
      { triesLeft, usedBy: isRight ? attempt : null },
      { lastUpdateTime: snapshot.updateTime },
    )
    .catch(nullOn(GrpcStatus.FAILED_PRECONDITION));
  if (!isSpent) {
    return tryCode(services, guess);
  }
  if (isRight) {
    return null;
  }
  return triesLeft > 0 ? fault('account.fault.codeWrong', { triesLeft }) : LOCKED;
}
