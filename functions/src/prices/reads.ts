import { chartedPoints, pointOf } from '@duocmua/domain/prices';

import type { Day } from '@duocmua/domain/dates';
import type { PriceBoard, PricePoint, PriceRow } from '@duocmua/domain/prices';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

export function historyRef(db: Firestore, seriesId: string): DocumentReference {
  return db.collection('priceHistories').doc(seriesId);
}

/** A series' records, newest first. */
export function recordsOf({ firestore, id }: DocumentReference): Query {
  return firestore
    .collection('prices')
    .where('seriesId', '==', id)
    .orderBy('recordedOn', 'desc');
}

/** What a query of `recordsOf` finds, oldest first. */
export async function pointsIn(records: Query): Promise<PricePoint[]> {
  const { docs } = await records.get();
  return docs.map(record => pointOf(record.data() as PricePoint)).reverse();
}

/** Every point since a day and the one before it. Most days need nothing but the history. */
export async function pointsSince(
  history: DocumentSnapshot,
  day: Day,
): Promise<PricePoint[]> {
  const kept: PricePoint[] = history.get('points') ?? [];
  const holdsAll = chartedPoints(kept).length === kept.length;
  if (holdsAll || kept[0].recordedOn < day) {
    return kept;
  }
  const older = recordsOf(history.ref).where('recordedOn', '<', kept[0].recordedOn);
  const [before, since] = await Promise.all([
    pointsIn(older.startAfter(day).limit(1)),
    pointsIn(older.endAt(day)),
  ]);
  return [...before, ...since, ...kept];
}

export async function readBoardRows(db: Firestore): Promise<PriceRow[]> {
  const { docs } = await db.collection('priceBoards').get();
  return docs.flatMap(board => Object.values((board.data() as PriceBoard).rows));
}
