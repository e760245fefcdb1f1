import { PRICE_LIMITS } from '@duocmua/domain/prices';

import { historyRef, pointsIn, recordsOf } from './reads';
import { commitChanges, untilCommitted } from './writes';

import type { DeletePrice, Series } from '@duocmua/domain/prices';
import type { Firestore } from 'firebase-admin/firestore';

// A history's days, the record before them, and the one that goes.
const MOST_NEEDED = PRICE_LIMITS.historyDays + 2;

/** Rebuilds the history from the records, since older ones may come back into it. */
export function deleteRecord(
  db: Firestore,
  { seriesId, recordedOn }: DeletePrice['input'],
): Promise<null> {
  return untilCommitted(async () => {
    const history = await historyRef(db, seriesId).get();
    if (history.exists) {
      const latest = await pointsIn(recordsOf(history.ref).limit(MOST_NEEDED));
      const points = latest.filter(point => point.recordedOn !== recordedOn);
      const series = history.data() as Series;
      await commitChanges(db, [
        { series, history, points, written: [], deleted: recordedOn },
      ]);
    }
    return null;
  });
}
