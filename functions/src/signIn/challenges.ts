import { dayOf, MINUTE_MS } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import { SIGN_IN_LIMITS } from '@duocmua/domain/signIn';

import { keyedHash, refusal, tryAgainAt, windowEnd } from '../core';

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

function challengeRef({ db, settings }: Services, phone: string): DocumentReference {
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

/** Spends one try. It answers the fault, since throwing it would roll the try back. */
export function tryCode(
  services: Services,
  { phone, code, attemptId }: Record<'phone' | 'code' | 'attemptId', string>,
): Promise<string | null> {
  const { db, clock, settings } = services;
  const ref = challengeRef(services, phone);
  const attempt = keyedHash(settings, 'attempt', phone, code, attemptId);

  return db.runTransaction(async transaction => {
    const sent = (await transaction.get(ref)).data() as Challenge | undefined;
    if (!sent || clock.now() >= sent.sentAtMs + CODE_MS) {
      return fault('account.fault.codeExpired');
    }
    if (sent.usedBy) {
      return sent.usedBy === attempt ? null : fault('account.fault.codeExpired');
    }
    if (sent.triesLeft === 0) {
      return fault('account.fault.codeLocked');
    }
    const isRight = sent.codeHash === keyedHash(settings, 'code', phone, code);
    const triesLeft = sent.triesLeft - 1;
    transaction.update(ref, { triesLeft, usedBy: isRight ? attempt : null });
    if (isRight) {
      return null;
    }
    return triesLeft > 0
      ? fault('account.fault.codeWrong', { triesLeft })
      : fault('account.fault.codeLocked');
  });
}
