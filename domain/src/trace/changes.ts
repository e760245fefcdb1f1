import { accepted, refused } from '../faults';

import { TRACE_LIMITS } from './batch';
import { checkEventDate, checkHarvestDate, fittedToType } from './schemas';

import type { BatchFields, EventFields, Trace, TraceEvent } from './batch';
import type { Parsed } from '../faults';

/** Answers the very same trace when there is nothing to change. */
export type Change = (trace: Trace, now: number) => Parsed<Trace>;

// Their former values would outlive a purge.
const PERSONAL = ['address', 'photoUrl'];

type Edit<Fields> = {
  eventId: string | null;
  before: Fields;
  fields: Fields;
  edited: Trace;
};

function correct<Fields extends object>(
  trace: Trace,
  { eventId, before, fields, edited }: Edit<Fields>,
  now: number,
): Parsed<Trace> {
  const changed = (Object.keys(fields) as (keyof Fields & string)[]).filter(
    field => JSON.stringify(before[field]) !== JSON.stringify(fields[field]),
  );
  if (changed.length === 0) {
    return accepted(trace);
  }
  if (trace.corrections.length >= TRACE_LIMITS.corrections) {
    return refused('trace.fault.tooManyCorrections', { max: TRACE_LIMITS.corrections });
  }
  const was = Object.fromEntries(
    changed.map(field => [field, PERSONAL.includes(field) ? null : before[field]]),
  );
  const corrections = [...trace.corrections, { eventId, correctedAt: now, was }];
  return accepted({ ...edited, corrections });
}

function withEvent(trace: Trace, event: TraceEvent): Trace {
  const events = trace.events.some(({ id }) => id === event.id)
    ? trace.events.map(other => (other.id === event.id ? event : other))
    : [...trace.events, event];
  const eventCount = events.filter(({ removedAt }) => removedAt === null).length;
  return { ...trace, events, eventCount };
}

export function declareBatch(fields: BatchFields): Change {
  return (trace, now) => {
    const date = checkHarvestDate(fields.harvestDate, now);
    const edited = { ...trace, ...fields };
    return date.ok
      ? correct<BatchFields>(trace, { eventId: null, before: trace, fields, edited }, now)
      : date;
  };
}

export function declareEvent(eventId: string, given: EventFields): Change {
  return (trace, now) => {
    const fields = fittedToType(given);
    const date = checkEventDate(fields.date, now);
    const before = trace.events.find(({ id }) => id === eventId);
    if (!date.ok) {
      return date;
    }
    if (!before) {
      const event = { ...fields, id: eventId, enteredAt: now, removedAt: null };
      return trace.events.length < TRACE_LIMITS.events
        ? accepted(withEvent(trace, event))
        : refused('trace.fault.tooManyEvents', { max: TRACE_LIMITS.events });
    }
    const edited = withEvent(trace, { ...before, ...fields });
    return before.removedAt === null
      ? correct<EventFields>(trace, { eventId, before, fields, edited }, now)
      : refused('trace.fault.eventGone');
  };
}

/** The event stays on the record, marked as removed. */
export function strikeEvent(eventId: string): Change {
  return (trace, now) => {
    const event = trace.events.find(({ id }) => id === eventId);
    if (!event) {
      return refused('trace.fault.eventGone');
    }
    return accepted(
      event.removedAt === null ? withEvent(trace, { ...event, removedAt: now }) : trace,
    );
  };
}
