import type { RegionCode } from '../places';
import type { PriceRecord } from '../prices';

export const COLUMNS = [
  'category',
  'item',
  'unit',
  'region',
  'price',
  'date',
  'source',
] as const;

export type Column = (typeof COLUMNS)[number];

/** `row` counts from 1, as a spreadsheet does. */
export type TypedRow = { row: number; cells: Record<Column, string> };

/** With no `row` or `item`, the fault is the whole table's. */
export type TableFault = {
  fault: string;
  row?: number;
  item?: string;
  regionCode?: RegionCode;
  column?: Column;
};

/** A table with any fault gives no records. */
export type TableReading = { records: PriceRecord[]; faults: TableFault[] };
