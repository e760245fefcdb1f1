import { formatDay, parseDay } from '../dates';
import { accepted, refused } from '../faults';
import { formatNumber, parseMoneyRange } from '../numbers';
import { cleanText, foldText } from '../text';

import { itemName } from './items';
import { PRICE_LIMITS } from './limits';

import type { Day } from '../dates';
import type { Parsed } from '../faults';
import type { Language } from '../text';
import type { Bounds } from '../validation';
import type { ItemIndex } from './itemIndex';
import type { ItemRef, Quote } from './types';

// Text copied from a web page carries these unseen.
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;

/** A cell or a field as it is stored: on one line, with single spaces. */
export function cleanLine(typed: string): string {
  return cleanText(typed.replace(INVISIBLE, '').replace(/\s+/g, ' '));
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

/** The known item that a name means, or the name itself if it is new. */
export function resolveItem(
  { category, item: text }: ItemRef,
  items: ItemIndex,
): Parsed<string> {
  const found = items.find(text);
  if (found.length > 1) {
    const names = found.map(({ item }) => itemName(item, 'vi')).join(', ');
    return refused('prices.fault.ambiguousItem', { text, names });
  }
  return found.some(known => known.category !== category)
    ? refused('prices.fault.otherCategory', { text })
    : accepted(found[0]?.item ?? text);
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
  return low < PRICE_LIMITS.price.min || high > PRICE_LIMITS.price.max
    ? refused('prices.fault.priceBounds', { text: typed.trim(), ...PRICE_LIMITS.price })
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
