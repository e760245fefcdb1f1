import { dayOf } from '@duocmua/domain/dates';
import { mergeRecords, newItemConcerns } from '@duocmua/domain/prices';

import { admitRecords } from './admitRecords';
import { historyRef, pointsSince, readBoardRows } from './reads';
import { commitChanges, untilCommitted } from './writes';

import type { Services } from '../core';
import type { SeriesChange } from './writes';
import type {
  Concern,
  PriceRecord,
  PriceReview,
  PublishPrices,
} from '@duocmua/domain/prices';

type Store = Pick<Services, 'db' | 'clock'>;
type Plan = { changes: SeriesChange[]; concerns: Concern[] };

// Keeps a commit of full histories far below Firestore's 10 MiB.
const SERIES_PER_COMMIT = 200;

async function plan({ db, clock }: Store, records: PriceRecord[]): Promise<Plan> {
  const published = await readBoardRows(db);
  const bySeries = [...admitRecords(records, published, dayOf(clock.now()))];
  const histories = await db.getAll(...bySeries.map(([id]) => historyRef(db, id)));
  const merges = await Promise.all(
    bySeries.map(async ([, incoming], index) => {
      const [series, history] = [incoming[0], histories[index]];
      const points = await pointsSince(history, series.recordedOn);
      return { series, history, ...mergeRecords(points, incoming) };
    }),
  );
  return {
    changes: merges.filter(({ written }) => written.length > 0),
    concerns: [
      ...newItemConcerns(
        merges.map(({ series }) => series),
        published,
      ),
      ...merges.flatMap(({ concerns }) => concerns),
    ],
  };
}

export async function reviewRecords(
  store: Store,
  records: PriceRecord[],
): Promise<PriceReview> {
  const { changes, concerns } = await plan(store, records);
  return { changes: changes.flatMap(({ written }) => written).length, concerns };
}

async function commitInParts({ db }: Store, changes: SeriesChange[]): Promise<void> {
  // In this order few commits share a board, so they can run side by side.
  const waiting = changes.toSorted((a, b) => (a.history.id < b.history.id ? -1 : 1));
  const commits = Array.from(
    { length: Math.ceil(waiting.length / SERIES_PER_COMMIT) },
    () => commitChanges(db, waiting.splice(0, SERIES_PER_COMMIT)),
  );
  // A retry must not race with commits of the try before it.
  await Promise.allSettled(commits);
  await Promise.all(commits);
}

/** Each series lands whole or not at all, so running it again finishes an interrupted run. */
export function publishRecords(
  store: Store,
  { records, confirmed }: PublishPrices['input'],
): Promise<PublishPrices['output']> {
  const isConfirmed = new Set(confirmed);
  return untilCommitted(async () => {
    const { changes, concerns } = await plan(store, records);
    const unconfirmed = concerns.filter(({ id }) => !isConfirmed.has(id));
    if (unconfirmed.length === 0) {
      await commitInParts(store, changes);
    }
    return { unconfirmed };
  });
}
