import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import {
  boardId,
  keptPoints,
  latestRow,
  recordId,
  seriesOf,
} from '@duocmua/domain/prices';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';

import { refusal } from '../core';

import type { Day } from '@duocmua/domain/dates';
import type { PricePoint, PriceRow, Series } from '@duocmua/domain/prices';
import type { DocumentSnapshot, Firestore, WriteBatch } from 'firebase-admin/firestore';

export type SeriesChange = {
  series: Series;
  /** As it was read before `points` were worked out. */
  history: DocumentSnapshot;
  /** The series afterwards, oldest first, reaching at least as far back as a history does. */
  points: PricePoint[];
  written: PricePoint[];
  deleted?: Day;
};

const TRIES = 12;
const LONGEST_PAUSE_MS = 200;
const OVERTAKEN = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

/** Answers the series' row on its board, or null if it has no record left. */
function writeHistory(batch: WriteBatch, change: SeriesChange): PriceRow | null {
  const { ref, updateTime: lastUpdateTime } = change.history;
  const history = { ...seriesOf(change.series), points: keptPoints(change.points) };
  if (history.points.length === 0) {
    batch.delete(ref, { lastUpdateTime });
    return null;
  }
  // A change to an old record leaves the points as they were, yet must still overtake others.
  const stored = { ...history, revision: (change.history.get('revision') ?? 0) + 1 };
  if (lastUpdateTime) {
    batch.update(ref, stored, { lastUpdateTime });
  } else {
    batch.create(ref, stored);
  }
  return latestRow(history);
}

/**
 * Writes records, histories and board rows all at once, and only if no history has changed
 * since it was read. A board is never read for this, so different series don't contend.
 */
export async function commitChanges(
  db: Firestore,
  changes: SeriesChange[],
): Promise<void> {
  const batch = db.batch();
  const records = db.collection('prices');
  const boards: Record<string, Record<string, PriceRow | FieldValue>> = {};
  for (const change of changes) {
    const seriesId = change.history.id;
    for (const point of change.written) {
      batch.set(records.doc(recordId(seriesId, point.recordedOn)), {
        ...point,
        ...seriesOf(change.series),
        seriesId,
      });
    }
    if (change.deleted) {
      batch.delete(records.doc(recordId(seriesId, change.deleted)));
    }
    const rows = (boards[boardId(change.series)] ??= {});
    rows[`rows.${seriesId}`] = writeHistory(batch, change) ?? FieldValue.delete();
  }
  for (const [id, rows] of Object.entries(boards)) {
    const board = db.collection('priceBoards').doc(id);
    // One `set` with `mergeFields` would do, but the SDK takes quadratic time over them.
    batch.set(board, {}, { merge: true }).update(board, rows);
  }
  await batch.commit();
}

/** Runs `work` again from its reads whenever another writer gets to a series first. */
export async function untilCommitted<T>(work: () => Promise<T>): Promise<T> {
  for (let tries = 0; tries < TRIES; tries++) {
    try {
      return await work();
    } catch (error) {
      if (!OVERTAKEN.includes((error as { code: GrpcStatus }).code)) {
        throw error;
      }
    }
    await pause(randomInt(LONGEST_PAUSE_MS));
  }
  throw refusal('aborted');
}
