import { accepted, refused } from '../faults';

import type { Parsed } from '../faults';

const EITHER_READING = /^([1-9]\d{0,2})[.,](\d{3})$/;
const UNGROUPED = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Digits with either mark as the decimal one, or as grouping where threes follow it. */
export function readDigits(text: string): number | null {
  const grouped = GROUPED.exec(text);
  if (grouped) {
    return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  }
  const plain = UNGROUPED.exec(text);
  return plain && /\d/.test(text) ? Number(`0${plain[1]}.${plain[2] ?? ''}0`) : null;
}

/** A quantity as typed, zero or more: `2,5`, `2.5`, `1.250,5`. `1,250` is ambiguous. */
export function parseDecimal(typed: string): Parsed<number> {
  const text = typed.replace(/\s+/g, ' ').trim();
  if (!text) {
    return refused('validation.required');
  }
  const either = EITHER_READING.exec(text);
  if (either) {
    return refused('validation.ambiguousNumber', {
      text,
      whole: either[1] + either[2],
      decimal: decimalAsTyped(Number(`${either[1]}.${either[2]}`)),
    });
  }
  const value = readDigits(text);
  return value === null ? refused('validation.notANumber', { text }) : accepted(value);
}

/** A stored quantity as a field shows it, which `parseDecimal` reads back unchanged. */
export function decimalAsTyped(value: number): string {
  const text = String(value).replace('.', ',');
  return EITHER_READING.test(text) ? `${text}0` : text;
}
