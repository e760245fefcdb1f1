import { cleanCode } from '@duocmua/domain/codes';
import { isBatchCode } from '@duocmua/domain/trace';

import { fromSnapshot } from '../core';

import type { Batch, History, Lookup, Trace } from '@duocmua/domain/trace';
import type { Firestore } from 'firebase-admin/firestore';

/** `events/{code}`: a batch's whole history, so that opening it costs the same at any length. */
export type Log = History & {
  batchId: string;
  producerId: string | null;
  /** The latest writes to have landed. */
  writeIds: string[];
};

/** All that remains of either document of a deleted batch. */
export type Withdrawn = { withdrawnAt: number };

export const batchPath = (batchId: string): string => `batches/${batchId}`;

export const logPath = (code: string): string => `events/${code}`;

export function traceOf(batch: Batch, { events, corrections }: Log): Trace {
  const shown: Trace & Partial<Batch> = { ...batch, events, corrections };
  delete shown.producerId;
  return shown;
}

/** A batch's two documents, by path. */
export function documentsOf(
  { id, events, corrections, ...batch }: Trace,
  producerId: string,
  writeIds: string[],
): Record<string, object> {
  return {
    [batchPath(id)]: { ...batch, producerId, createdAt: new Date(batch.createdAt) },
    [logPath(batch.code)]: {
      batchId: id,
      producerId,
      writeIds,
      events: events.map(event => ({
        ...event,
        enteredAt: new Date(event.enteredAt),
        removedAt: event.removedAt === null ? null : new Date(event.removedAt),
      })),
      corrections: corrections.map(correction => ({
        ...correction,
        correctedAt: new Date(correction.correctedAt),
      })),
    },
  };
}

export async function lookUp(
  db: Firestore,
  typed: string,
  uid: string | null = null,
): Promise<Lookup> {
  const code = cleanCode(typed);
  if (!isBatchCode(code)) {
    return { status: 'brokenLink' };
  }
  const log = fromSnapshot<Log | Withdrawn>(await db.doc(logPath(code)).get());
  if (!log || 'withdrawnAt' in log) {
    return { status: log ? 'withdrawn' : 'unknown' };
  }
  const batch = fromSnapshot<Batch | Withdrawn>(
    await db.doc(batchPath(log.batchId)).get(),
  );
  if (!batch || 'withdrawnAt' in batch) {
    return { status: 'withdrawn' };
  }
  const isMine = uid !== null && batch.producerId === uid;
  return { status: 'found', trace: traceOf(batch, log), isMine };
}
