import { dayOf, formatDay } from '@duocmua/domain/dates';
import {
  checkEventDate,
  earlyHarvestWith,
  eventSchema,
  parseInterval,
} from '@duocmua/domain/trace';
import { dayField, parsedField } from '@duocmua/domain/validation';
import { z } from 'zod';

import type { EarlyHarvest, Trace, TraceEvent } from '@duocmua/domain/trace';

const typedFields = eventSchema.extend({
  date: dayField.pipe(parsedField(day => checkEventDate(day, Date.now()))),
  intervalDays: parsedField(parseInterval).pipe(eventSchema.shape.intervalDays),
});

export type EventInput = z.input<typeof typedFields>;

/** A spraying's fields are hidden for any other type, so what they hold can't be refused. */
export const eventForm = z
  .custom<EventInput>()
  .transform(typed =>
    typed.type === 'spraying' ? typed : { ...typed, pesticide: '', intervalDays: '' },
  )
  .pipe(typedFields);

export function eventAsTyped(event: TraceEvent | undefined): Partial<EventInput> {
  return {
    type: event?.type,
    date: formatDay(event?.date ?? dayOf(Date.now())),
    note: event?.note ?? '',
    pesticide: event?.pesticide ?? '',
    intervalDays: String(event?.intervalDays ?? ''),
  };
}

export function earlyHarvestIfSaved(
  typed: EventInput,
  { harvestDate, events }: Trace,
  eventId: string | undefined,
): EarlyHarvest | null {
  const { data } = eventForm.safeParse(typed);
  const others = events.filter(({ id }) => id !== eventId);
  return data
    ? earlyHarvestWith({ ...data, removedAt: null }, harvestDate, others)
    : null;
}
