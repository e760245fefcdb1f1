import { formatMoment, HOUR_MS } from '@duocmua/domain/dates';
import { HOURLY_LIMITS } from '@duocmua/domain/moderation';
import { FieldValue } from 'firebase-admin/firestore';

import {
  accountRef,
  keyedHash,
  readAccount,
  stableId,
  unlessMissing,
  windowEnd,
} from '../core';
import { notify } from '../notices';

import type { Services, Written } from '../core';
import type { FloodKind } from '@duocmua/domain/moderation';

export const FLOOD_COUNTS = 'floodCounts';

const MARK_LENGTH = 12;

const FIELDS: Record<FloodKind, [sender: string, time: string]> = {
  topics: ['authorId', 'createdAt'],
  replies: ['authorId', 'createdAt'],
  questions: ['askerId', 'createdAt'],
  followUps: ['authorId', 'createdAt'],
  listings: ['sellerId', 'createdAt'],
  messages: ['fromId', 'sentAt'],
  reports: ['reporterId', 'createdAt'],
};

async function pause(services: Services, userId: string, until: number): Promise<void> {
  const { db } = services;
  const account = await readAccount(db, userId);
  if ((account?.pausedUntil ?? 0) < until) {
    await accountRef(db, userId)
      .update({ pausedUntil: new Date(until) })
      .catch(unlessMissing);
  }
  const key = String(until);
  await notify(services, {
    userId,
    kind: 'paused',
    key,
    target: { type: 'rules', id: key },
    subject: formatMoment(until),
  });
}

/** Counts a new document against its sender, and pauses one who passes the hour's limit. */
export async function guardFlood(
  services: Services,
  kind: FloodKind,
  { before, after, params }: Written<object>,
): Promise<void> {
  const [uid, sentAt] = FIELDS[kind].map(field => after && Reflect.get(after, field));
  if (before || !uid) {
    return;
  }
  // The hour in which it was sent, so that events held up by an outage don't pile into one.
  const hourEnd = windowEnd('hour', sentAt);
  const until = hourEnd + HOUR_MS;
  if (until <= services.clock.now()) {
    return;
  }
  const counter = services.db
    .collection(FLOOD_COUNTS)
    .doc(keyedHash(services.settings, 'flood', kind, uid, hourEnd));
  // A set of marks in place of a number, so that a repeated event counts once.
  const mark = stableId(...Object.values(params)).slice(0, MARK_LENGTH);
  await counter.set(
    { marks: FieldValue.arrayUnion(mark), discardAt: new Date(until) },
    { merge: true },
  );
  if ((await counter.get()).get('marks')?.length > HOURLY_LIMITS[kind]) {
    await pause(services, uid, until);
  }
}
