import { accepted, refused } from '../faults';
import { foldText } from '../text';

import { parseDecimal, readDigits } from './parseDecimal';

import type { Parsed } from '../faults';

export type MoneyRange = { low: number; high: number };

const SCALES: Record<string, number> = {
  k: 1e3,
  ngan: 1e3,
  nghin: 1e3,
  trieu: 1e6,
  tr: 1e6,
  ti: 1e9,
  ty: 1e9,
};
const SCALED = new RegExp(
  `^([\\d.,]+) ?(${Object.keys(SCALES).join('|')}) ?(\\d{1,3}|ruoi)?$`,
);
const CURRENCY = /^(?:₫|vnd) ?| ?(?:₫|vnd|dong|d)$/g;
const RANGE = /^(?:tu )?(\d.*?) ?(?:->|[-‐‑–—−~]+|den|to) ?(\d.*)$/;
const SCIENTIFIC = /^\d[.,](\d+)e\+(\d+)$/;

const amountOf = (typed: string): string => foldText(typed).replace(CURRENCY, '');

function readScaled(
  [, digits, word, tail]: RegExpExecArray,
  text: string,
): Parsed<number> {
  const count = parseDecimal(digits);
  if (!count.ok) {
    return count;
  }
  if (tail && !Number.isInteger(count.value)) {
    return refused('validation.notMoney', { text });
  }
  const part = tail === 'ruoi' ? 0.5 : Number(`0.${tail ?? 0}`);
  // Rounding to a thousandth drops binary noise and keeps a real fraction of a đồng.
  return accepted(Number(((count.value + part) * SCALES[word]).toFixed(3)));
}

function readPlain(amount: string, text: string): Parsed<number> {
  const [, shown, exponent] = SCIENTIFIC.exec(amount) ?? [];
  // A spreadsheet's `1.49E+05` may be rounded; `1.49000E+05` shows every digit.
  const isExact = shown && shown.length >= Number(exponent);
  const value = isExact ? Number(amount.replace(',', '.')) : readDigits(amount);
  if (value === null) {
    return refused('validation.notMoney', { text });
  }
  // `1500.000` is how many people write a million and a half.
  const whole = amount.replace(/\D/g, '');
  if (/[.,]000$/.test(amount) && value !== Number(whole)) {
    return refused('validation.ambiguousNumber', { text, whole, decimal: String(value) });
  }
  // `10.00` is far more often a slip for 10.000 than ten đồng.
  return /^\d{0,3}[.,]\d{0,2}$/.test(amount)
    ? refused('validation.wholeDong', { text })
    : accepted(value);
}

/** Whole đồng as people write them: `10.500`, `10,500đ`, `95k`, `1tr2`, `1,2 tỉ`. */
export function parseMoney(typed: string): Parsed<number> {
  const text = typed.trim();
  if (!text) {
    return refused('validation.required');
  }
  const amount = amountOf(text);
  const scaled = SCALED.exec(amount);
  const result = scaled ? readScaled(scaled, text) : readPlain(amount, text);
  if (!result.ok || Number.isSafeInteger(result.value)) {
    return result;
  }
  return result.value > Number.MAX_SAFE_INTEGER
    ? refused('validation.notMoney', { text })
    : refused('validation.wholeDong', { text });
}

/** One amount, or two as in `5.900 - 6.000` and `từ 610.000 đến 660.000`. */
export function parseMoneyRange(typed: string): Parsed<MoneyRange> {
  const [, from = typed, to = typed] = RANGE.exec(foldText(typed)) ?? [];
  // In `55-60k` the scale is written once, for both ends.
  const sharedScale =
    /^\d{1,3}([.,]\d{1,2})?$/.test(from) && SCALED.exec(amountOf(to))?.[2];
  const low = parseMoney(sharedScale ? from + sharedScale : from);
  const high = parseMoney(to);
  if (!low.ok) {
    return low;
  }
  if (!high.ok) {
    return high;
  }
  return low.value <= high.value
    ? accepted({ low: low.value, high: high.value })
    : refused('validation.rangeOrder', { text: typed.trim() });
}
