import { accepted, refused } from '../faults';
import { foldText } from '../text';

import { dayOf, isDay } from './days';

import type { Parsed } from '../faults';
import type { Day } from './days';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const YEAR_FIRST = /^(\d{4})([-/.])(\d{1,2})\2(\d{1,2})$/;
const TIME =
  /(?:t|,? )(\d{1,2}:\d\d)(?::\d\d(?:\.\d+)?)?(?: ?(?:[ap]m|sa|ch)| ?(z|[+-]\d\d:\d\d))?$/;

/** Each way to write a date, and how to put its year first. */
const FORMS: [RegExp, string][] = [
  [/^(\d{1,2})([-/. ])(\d{1,2}|[a-z]+)\2(\d{4})$/, '$4-$3-$1'],
  [/^(\d{1,2}) thang (\d{1,2}),?(?: nam)? (\d{4})$/, '$3-$2-$1'],
  [/^([a-z]+) (\d{1,2}),? (\d{4})$/, '$3-$1-$2'],
];

function readDate(text: string): Day | null {
  const ordered = FORMS.reduce((date, [form, order]) => date.replace(form, order), text);
  const parts = YEAR_FIRST.exec(
    ordered.replace(/\b[a-z]{3,}\b/, name =>
      String(MONTHS.findIndex(month => month.startsWith(name)) + 1),
    ),
  );
  const day =
    parts && `${parts[1]}-${parts[3].padStart(2, '0')}-${parts[4].padStart(2, '0')}`;
  return day && isDay(day) ? day : null;
}

/** `8/1/2027`, `ngày 8 tháng 1 năm 2027`, `8 Jan 2027` or `2027-01-08`, with or without a time. */
export function parseDay(typed: string): Parsed<Day> {
  const text = typed.trim();
  if (!text) {
    return refused('validation.required');
  }
  const folded = foldText(text).replace(/^ngay /, '');
  const [, clock, zone] = TIME.exec(folded) ?? [];
  const day = readDate(folded.replace(TIME, ''));
  // A time in another zone may fall on another day in Vietnam.
  const moment = zone ? Date.parse(`${day}T${clock}:00${zone.toUpperCase()}`) : null;
  if (!day || Number.isNaN(moment)) {
    return refused('validation.notADate', { text });
  }
  return accepted(moment === null ? day : dayOf(moment));
}
