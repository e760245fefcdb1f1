import { fault } from '../faults';
import { isSamePoint, itemResolver, recordId, seriesIdOf } from '../prices';

import { rowReader } from './rowReader';
import { splitTable } from './splitTable';

import type { Day } from '../dates';
import type { ItemRef, PriceRecord } from '../prices';
import type { TableReading } from './types';

type Numbered = { row: number; record: PriceRecord };

/** Reads a pasted or saved table. `published` holds the items that editors have added. */
export function readPriceTable(
  text: string,
  today: Day,
  published: ItemRef[] = [],
): TableReading {
  const { rows, faults } = splitTable(text);
  const readRow = rowReader(today);
  const typed: Numbered[] = [];
  for (const line of rows) {
    const result = readRow(line);
    if (Array.isArray(result)) {
      faults.push(...result);
    } else {
      typed.push({ row: line.row, record: result });
    }
  }

  const resolve = itemResolver(
    published,
    typed.map(({ record }) => record),
  );
  const kept = new Map<string, Numbered>();
  for (const { row, record: asTyped } of typed) {
    const item = resolve(asTyped);
    if (!item.ok) {
      faults.push({ row, column: 'item', fault: item.fault });
      continue;
    }
    const record = { ...asTyped, item: item.value };
    const id = recordId(seriesIdOf(record), record.recordedOn);
    const first = kept.get(id) ?? { row, record };
    kept.set(id, first);
    if (!isSamePoint(first.record, record)) {
      faults.push({
        row,
        item: asTyped.item,
        fault: fault('prices.fault.repeatedRow', { row: String(first.row) }),
      });
    }
  }

  return faults.length > 0
    ? { records: [], faults: faults.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)) }
    : { records: [...kept.values()].map(({ record }) => record), faults };
}
