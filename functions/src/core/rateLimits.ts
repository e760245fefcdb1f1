import {
  DAY_MS,
  dayOf,
  dayStart,
  formatMoment,
  HOUR_MS,
  MINUTE_MS,
} from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import { FieldValue } from 'firebase-admin/firestore';

import { keyedHash } from './hashes';
import { refusal } from './refusal';
import { sweepJob } from './sweepJob';

import type { Feature } from './feature';
import type { Services } from './services';
import type { HttpsError } from 'firebase-functions/https';

const COLLECTION = 'rateLimits';
const SPANS = { minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };

/** Counted by the clock in Vietnam: a day's allowance returns at midnight. */
export type RateLimit = { max: number; per: keyof typeof SPANS };

export function windowEnd(per: RateLimit['per'], now: number): number {
  return now - ((now - dayStart(dayOf(now))) % SPANS[per]) + SPANS[per];
}

export function tryAgainAt(time: number): HttpsError {
  return refusal(
    'resource-exhausted',
    fault('failure.tryAgainAt', { until: formatMoment(time) }),
  );
}

/** Counts one use under `key`, and answers whether it is within the limit. */
export async function countUse(
  { db, clock, settings }: Services,
  key: string[],
  { max, per }: RateLimit,
): Promise<boolean> {
  const end = windowEnd(per, clock.now());
  const counter = db
    .collection(COLLECTION)
    .doc(keyedHash(settings, 'rate', per, end, ...key));
  // Adding before reading takes no lock, and a burst can only overcount, never slip through.
  await counter.set(
    { count: FieldValue.increment(1), discardAt: new Date(end) },
    { merge: true },
  );
  return ((await counter.get()).get('count') ?? 0) <= max;
}

export async function enforceLimit(
  services: Services,
  key: string[],
  limit: RateLimit,
): Promise<void> {
  const end = windowEnd(limit.per, services.clock.now());
  if (!(await countUse(services, key, limit))) {
    throw tryAgainAt(end);
  }
}

export const rateLimits: Feature = {
  jobs: { sweepRateLimits: sweepJob(COLLECTION) },
  holdings: [{ collection: COLLECTION, links: [] }],
};
