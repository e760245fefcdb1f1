import { z } from 'zod';

import { dayOf, formatDay, shiftDay } from '../dates';
import { accepted, fault, refused } from '../faults';
import { cleanText } from '../text';
import { boundedNumber, dayField, textField } from '../validation';

import { EVENT_TYPES, TRACE_LIMITS } from './batch';

import type { EventFields } from './batch';
import type { Day } from '../dates';
import type { Parsed } from '../faults';

const YEAR_DAYS = 366;
const ADDRESS_LENGTH = 500;

export const batchSchema = z.object({
  product: textField(TRACE_LIMITS.product),
  area: textField(TRACE_LIMITS.area),
  harvestDate: dayField,
  certifications: z
    .array(z.string())
    .transform(names => [...new Set(names.map(cleanText))].filter(Boolean))
    .refine(
      names =>
        names.length <= TRACE_LIMITS.certifications &&
        names.every(name => name.length <= TRACE_LIMITS.certification.max),
      fault('trace.fault.certifications', {
        most: TRACE_LIMITS.certifications,
        max: TRACE_LIMITS.certification.max,
      }),
    ),
  address: textField(TRACE_LIMITS.address),
  areaCode: textField(TRACE_LIMITS.areaCode),
  officialCode: textField(TRACE_LIMITS.officialCode),
  photoUrl: z.string().max(ADDRESS_LENGTH).nullable(),
});

export const eventSchema = z.object({
  type: z.enum(EVENT_TYPES, fault('validation.chooseOne')),
  date: dayField,
  note: textField(TRACE_LIMITS.note),
  pesticide: textField(TRACE_LIMITS.pesticide),
  intervalDays: boundedNumber(TRACE_LIMITS.intervalDays).int().nullable(),
});

/** Only a spraying has a pesticide and an interval. */
export function fittedToType(fields: EventFields): EventFields {
  return fields.type === 'spraying'
    ? fields
    : { ...fields, pesticide: '', intervalDays: null };
}

/** As a label gives it: `14` or `14 ngày`. Blank is unknown, and a range is refused. */
export function parseInterval(typed: string): Parsed<number | null> {
  const text = cleanText(typed);
  const days = /^(\d+) ?(ng[àa]y|days?)?$/i.exec(text)?.[1];
  if (days === undefined) {
    return text ? refused('trace.fault.wholeDays') : accepted(null);
  }
  return accepted(Number(days));
}

function checkDay(day: Day, now: number, yearsAhead: number): Parsed<Day> {
  const today = dayOf(now);
  const isLikely =
    day >= shiftDay(today, -TRACE_LIMITS.yearsBack * YEAR_DAYS) &&
    day <= shiftDay(today, yearsAhead * YEAR_DAYS);
  return isLikely
    ? accepted(day)
    : refused('trace.fault.farDate', { day: formatDay(day) });
}

export function checkHarvestDate(day: Day, now: number): Parsed<Day> {
  return checkDay(day, now, TRACE_LIMITS.harvestYearsAhead);
}

export function checkEventDate(day: Day, now: number): Parsed<Day> {
  return day > dayOf(now) ? refused('trace.fault.futureEvent') : checkDay(day, now, 0);
}
