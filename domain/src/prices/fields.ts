import { formatDay, parseDay } from '../dates';
import { accepted, refused } from '../faults';
import { formatNumber, parseMoneyRange } from '../numbers';
import { cleanText, foldText } from '../text';

import { PRICE_LIMITS } from './limits';

import type { Day } from '../dates';
import type { Parsed } from '../faults';
import type { Language } from '../text';
import type { Bounds } from '../validation';
import type { Quote } from './types';

// Exports and text copied from a web page carry control characters and these unseen.
const INVISIBLE =
  /[^\s!-~\u00a1-\uffff]|[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
const FULL_WIDTH = /[\uff01-\uff5e]+/g;

/** A cell or a field as it is stored: on one line, with single spaces. */
export function cleanLine(typed: string): string {
  return cleanText(
    typed
      .replace(INVISIBLE, '')
      .replace(FULL_WIDTH, wide => wide.normalize('NFKC'))
      .replace(/\s+/g, ' '),
  );
}

function parseLine(typed: string, { min, max }: Bounds): Parsed<string> {
  const text = cleanLine(typed);
  if (text.length < min) {
    return text
      ? refused('validation.tooShort', { min })
      : refused('validation.required');
  }
  return text.length > max ? refused('validation.tooLong', { max }) : accepted(text);
}

export function parseSource(typed: string): Parsed<string> {
  return parseLine(typed, PRICE_LIMITS.source);
}

export function parseItemName(typed: string): Parsed<string> {
  const name = parseLine(typed, PRICE_LIMITS.item);
  return name.ok && !/^(\d.*)?[a-z]/.test(foldText(name.value))
    ? refused('prices.fault.notAnItem', { text: name.value })
    : name;
}

export function quoteOf(low: number, high: number): Quote {
  return low === high
    ? { price: low, low: null, high: null }
    : { price: Math.round((low + high) / 2), low, high };
}

export function parseQuote(typed: string): Parsed<Quote> {
  const range = parseMoneyRange(typed);
  if (!range.ok) {
    return range;
  }
  const { low, high } = range.value;
  const text = typed.trim();
  if (low < PRICE_LIMITS.price.min || high > PRICE_LIMITS.price.max) {
    return refused('prices.fault.priceBounds', { text, ...PRICE_LIMITS.price });
  }
  // In `610 - 650.000` the thousands were written once.
  return high >= low * PRICE_LIMITS.rangeRatio
    ? refused('prices.fault.wideRange', { text })
    : accepted(quoteOf(low, high));
}

/** `10.500` or `5.900 – 6.000`, which `parseQuote` reads back unchanged. */
export function formatQuote({ price, low, high }: Quote, language: Language): string {
  const ends = low === null || high === null ? [price] : [low, high];
  return ends.map(end => formatNumber(end, language)).join(' – ');
}

export function parsePriceDay(typed: string, today: Day): Parsed<Day> {
  const day = parseDay(typed);
  if (day.ok && day.value > today) {
    return refused('prices.fault.futureDay', { day: formatDay(day.value) });
  }
  return day.ok && day.value < PRICE_LIMITS.earliestDay
    ? refused('prices.fault.ancientDay', { day: formatDay(day.value) })
    : day;
}
