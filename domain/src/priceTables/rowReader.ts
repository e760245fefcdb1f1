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

type Parse<T> = (text: string) => Parsed<T>;

function parseCell<T>(text: string, parse: Parse<T>): Parsed<T> {
  if (text.length > LONGEST_CELL) {
    return refused('validation.tooLong', { max: LONGEST_CELL });
  }
  return text ? parse(text) : refused('validation.required');
}

/** Most columns repeat a few values all the way down. */
function remembering<T>(parse: Parse<T>): Parse<T> {
  const known = new Map<string, Parsed<T>>();
  return text => {
    const result = known.get(text) ?? parse(text);
    known.set(text, result);
    return result;
  };
}

/** Gives a row's record, with its item as typed, or a fault for each cell that can't be read. */
export function rowReader(today: Day): (line: TypedRow) => PriceRecord | TableFault[] {
  const parse = {
    category: remembering(parseCategory),
    item: remembering(parseItemName),
    unit: remembering(parseUnit),
    region: remembering(parseRegion),
    date: remembering(text => parsePriceDay(text, today)),
    source: remembering(parseSource),
  };

  return ({ row, cells }) => {
    const faults: TableFault[] = [];
    function read<T>(column: Column, parser: Parse<T>): T | undefined {
      const cell = parseCell(cells[column], parser);
      if (cell.ok) {
        return cell.value;
      }
      faults.push({ row, item: cells.item, column, fault: cell.fault });
    }

    const category = read('category', parse.category);
    const item = read('item', parse.item);
    const unit = read('unit', parse.unit);
    const regionCode = read('region', parse.region);
    const quote = read('price', text => parsePricePer(text, unit));
    const recordedOn = read('date', parse.date);
    const source = read('source', parse.source);
    return category && item && unit && regionCode && quote && recordedOn && source
      ? { category, item, unit, regionCode, ...quote, recordedOn, source }
      : faults;
  };
}
