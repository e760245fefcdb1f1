import { refused } from '../faults';
import {
  fitsUnit,
  parseItemName,
  parsePriceDay,
  parseQuote,
  parseSource,
  parseUnit,
  PRICE_LIMITS,
} from '../prices';

import { parseCategory, parseRegion } from './names';

import type { Day } from '../dates';
import type { Parsed } from '../faults';
import type { PriceRecord, Quote } from '../prices';
import type { Column, TableFault, TypedRow } from './types';

const LONGEST_CELL = PRICE_LIMITS.source.max;

function parsePricePer(text: string, unit: string | undefined): Parsed<Quote> {
  const [, amount = text, per] = /^([^/]*\d[^/]*)\/([^/]+)$/.exec(text) ?? [];
  const quote = parseQuote(amount);
  return quote.ok && per && unit && !fitsUnit(per, unit)
    ? refused('prices.fault.otherUnit', { text })
    : quote;
}

function parseCell<T>(text: string, parse: (text: string) => Parsed<T>): Parsed<T> {
  if (text.length > LONGEST_CELL) {
    return refused('validation.tooLong', { max: LONGEST_CELL });
  }
  return text ? parse(text) : refused('validation.required');
}

/** A row's record, with its item as typed, or a fault for each cell that can't be read. */
export function readRow(
  { row, cells }: TypedRow,
  today: Day,
): PriceRecord | TableFault[] {
  const faults: TableFault[] = [];
  function read<T>(column: Column, parse: (text: string) => Parsed<T>): T | undefined {
    const cell = parseCell(cells[column], parse);
    if (cell.ok) {
      return cell.value;
    }
    faults.push({ row, item: cells.item, column, fault: cell.fault });
  }

  const category = read('category', parseCategory);
  const item = read('item', parseItemName);
  const unit = read('unit', parseUnit);
  const regionCode = read('region', parseRegion);
  const quote = read('price', text => parsePricePer(text, unit));
  const recordedOn = read('date', text => parsePriceDay(text, today));
  const source = read('source', parseSource);
  return category && item && unit && regionCode && quote && recordedOn && source
    ? { category, item, unit, regionCode, ...quote, recordedOn, source }
    : faults;
}
