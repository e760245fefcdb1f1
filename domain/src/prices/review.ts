import { changeBetween } from './board';
import { isSamePoint, pointOf } from './history';
import { itemId, recordId, seriesIdOf } from './ids';
import { listedItem } from './items';
import { PRICE_LIMITS } from './limits';

import type { ItemRef, PricePoint, PriceRecord } from './types';

/** Something that an editor must confirm before a record is published. */
export type Concern =
  | { kind: 'newItem'; id: string; record: PriceRecord }
  | { kind: 'jump' | 'replaces'; id: string; record: PriceRecord; other: PricePoint };

type Merge = {
  /** The series with the records in it, oldest first. */
  points: PricePoint[];
  /** The records that aren't already published just so. */
  written: PriceRecord[];
  concerns: Concern[];
};

// The id holds both prices, so a confirmation lapses when either of them changes.
function concernOf(
  kind: 'jump' | 'replaces',
  record: PriceRecord,
  other: PricePoint,
): Concern {
  const prices = [record, other].flatMap(({ price, low }) => [price, low]);
  const id = [kind, recordId(seriesIdOf(record), record.recordedOn), ...prices].join(':');
  return { kind, id, record, other };
}

function isJump(from: PricePoint, to: PricePoint): boolean {
  return Math.abs(changeBetween(from.price, to.price).percent) > PRICE_LIMITS.jumpPercent;
}

/** Lays one series' new records over its published points. */
export function mergeRecords(published: PricePoint[], records: PriceRecord[]): Merge {
  const before = new Map(published.map(point => [point.recordedOn, point]));
  const written = records.filter(record => {
    const old = before.get(record.recordedOn);
    return !old || !isSamePoint(old, record);
  });
  const writtenOn = new Map(written.map(record => [record.recordedOn, record]));
  const points = [...new Map([...before, ...writtenOn]).values()]
    .map(pointOf)
    .sort((a, b) => (a.recordedOn < b.recordedOn ? -1 : 1));

  const concerns = points.flatMap(({ recordedOn }, index) => {
    const record = writtenOn.get(recordedOn);
    if (!record) {
      return [];
    }
    const old = before.get(recordedOn);
    const [earlier, later] = [points[index - 1], points[index + 1]];
    const found = old ? [concernOf('replaces', record, old)] : [];
    if (earlier && isJump(earlier, record)) {
      found.push(concernOf('jump', record, earlier));
    } else if (later && !writtenOn.has(later.recordedOn) && isJump(record, later)) {
      // A backdated record sets the change of the one after it.
      found.push(concernOf('jump', record, later));
    }
    return found;
  });
  return { points, written, concerns };
}

/** One concern for each item that is neither in the catalogue nor `published`. */
export function newItemConcerns(records: PriceRecord[], published: ItemRef[]): Concern[] {
  const known = new Set(published.map(({ item }) => itemId(item)));
  return records.flatMap(record => {
    const id = itemId(record.item);
    if (listedItem(record.item) || known.has(id)) {
      return [];
    }
    known.add(id);
    return { kind: 'newItem', id: `newItem:${id}`, record };
  });
}
