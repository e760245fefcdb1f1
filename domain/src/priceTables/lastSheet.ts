import { z } from 'zod';

import { fault } from '../faults';
import { REGION_CODES } from '../places';
import {
  isStale,
  parsePriceDay,
  parseQuote,
  parseSource,
  pointOf,
  seriesOf,
} from '../prices';
import { optionalField, parsedField } from '../validation';

import type { Day } from '../dates';
import type { PriceRow } from '../prices';
import type { TableReading } from './types';

/** The prices that were retyped, by the series' id. A blank one leaves its row out. */
type Edits = Record<string, string | undefined>;

export type SheetForm = { recordedOn: string; source: string; edits: Edits };

export type SheetChanges = { recordedOn: Day; source: string | null; edits: Edits };

export function sheetSchema(today: () => Day): z.ZodType<SheetChanges, SheetForm> {
  return z.object({
    recordedOn: parsedField(typed => parsePriceDay(typed, today())),
    source: optionalField(parsedField(parseSource)),
    edits: z.record(z.string(), z.string().optional()),
  });
}

/** The rows that were current when prices were last published, north to south. */
export function lastSheet(rows: PriceRow[]): PriceRow[] {
  const lastDay = rows.reduce(
    (day, row) => (row.recordedOn > day ? row.recordedOn : day),
    '',
  );
  return REGION_CODES.flatMap(region =>
    rows.filter(row => row.regionCode === region && !isStale(row, lastDay)),
  );
}

/** The same rows on another day. */
export function readSheet(
  rows: PriceRow[],
  { recordedOn, source, edits }: SheetChanges,
): TableReading {
  const { records, faults }: TableReading = { records: [], faults: [] };
  for (const row of rows.filter(({ id }) => edits[id]?.trim() !== '')) {
    const typed = edits[row.id];
    const quote = typed === undefined ? null : parseQuote(typed);
    if (quote && !quote.ok) {
      faults.push({ item: row.item, regionCode: row.regionCode, fault: quote.fault });
    } else {
      records.push({
        ...seriesOf(row),
        ...pointOf(row),
        ...quote?.value,
        recordedOn,
        source: source ?? row.source,
      });
    }
  }
  if (records.length + faults.length === 0) {
    faults.push({ fault: fault('prices.fault.noRows') });
  }
  return { records: faults.length > 0 ? [] : records, faults };
}
