import { formatDay } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import {
  boardId,
  itemName,
  itemResolver,
  parsePriceDay,
  PRICE_LIMITS,
  seriesIdOf,
} from '@duocmua/domain/prices';

import { refusal } from '../core';

import type { Day } from '@duocmua/domain/dates';
import type { Parsed } from '@duocmua/domain/faults';
import type { PriceRecord, PriceRow, Series } from '@duocmua/domain/prices';

function valueOf<T>(parsed: Parsed<T>): T {
  if (!parsed.ok) {
    throw refusal('invalid-argument', parsed.fault);
  }
  return parsed.value;
}

function checkRoom(published: PriceRow[], added: Series[]): void {
  const sizes: Record<string, number> = {};
  for (const id of [...published, ...added].map(boardId)) {
    sizes[id] = (sizes[id] ?? 0) + 1;
  }
  if (added.some(series => sizes[boardId(series)] > PRICE_LIMITS.boardRows)) {
    throw refusal(
      'invalid-argument',
      fault('prices.fault.boardFull', { max: PRICE_LIMITS.boardRows }),
    );
  }
}

/** Checks what a schema can't, and gives each series' records, oldest first, by its id. */
export function admitRecords(
  records: PriceRecord[],
  published: PriceRow[],
  today: Day,
): Map<string, PriceRecord[]> {
  const resolve = itemResolver(published, records);
  const bySeries = new Map<string, PriceRecord[]>();
  for (const sent of records.toSorted((a, b) =>
    a.recordedOn.localeCompare(b.recordedOn),
  )) {
    const recordedOn = valueOf(parsePriceDay(sent.recordedOn, today));
    const record = { ...sent, item: valueOf(resolve(sent)) };
    const id = seriesIdOf(record);
    const earlier = bySeries.get(id) ?? [];
    if (earlier.at(-1)?.recordedOn === recordedOn) {
      const values = { item: itemName(record.item, 'vi'), day: formatDay(recordedOn) };
      throw refusal('invalid-argument', fault('prices.fault.repeatedRecord', values));
    }
    earlier.push(record);
    bySeries.set(id, earlier);
  }

  const onBoards = new Set(published.map(row => row.id));
  checkRoom(
    published,
    [...bySeries].flatMap(([id, [first]]) => (onBoards.has(id) ? [] : first)),
  );
  return bySeries;
}
