import { daysBetween, formatDay, formatMoment } from '../dates';

import { clearDay, earlyHarvest } from './interval';

import type { Correction, Declared, EventType, History, TraceEvent } from './batch';
import type { TraceWords } from './words';

/** `times` are the server's own, and `lines` what the producer declared. */
export type Passage = { title: string; times: string[]; lines: string[] };

export type EventPassage = Passage & {
  id: string;
  type: EventType;
  isRemoved: boolean;
  flag: { tone: 'grey' | 'amber' | 'red'; label: string } | null;
};

function titleOf({ type, date }: TraceEvent, words: TraceWords): string {
  return `${words.types[type]} · ${formatDay(date)}`;
}

function linesOf(event: TraceEvent, words: TraceWords): string[] {
  const { pesticide, intervalDays, note } = event;
  const clearOn = clearDay(event);
  return [
    pesticide && `${words.fields.pesticide}: ${pesticide}`,
    clearOn && intervalDays !== null
      ? `${words.fields.intervalDays}: ${words.days(intervalDays)}, ${words.clearOn(formatDay(clearOn))}`
      : '',
    note,
  ].filter(Boolean);
}

function flagOf(
  event: TraceEvent,
  events: TraceEvent[],
  words: TraceWords,
): EventPassage['flag'] {
  if (event.removedAt !== null) {
    return { tone: 'grey', label: words.removed };
  }
  if (event.type === 'harvest' && earlyHarvest(event.date, events)) {
    return { tone: 'red', label: words.early.title };
  }
  return event.type === 'spraying' && event.intervalDays === null
    ? { tone: 'amber', label: words.interval.unknown.title }
    : null;
}

/** By date, and on one date in the order of entry. */
export function describeEvents(
  { events, corrections }: History,
  words: TraceWords,
): EventPassage[] {
  return events
    .map((event, position) => ({ event, position }))
    .sort((a, b) => daysBetween(b.event.date, a.event.date) || a.position - b.position)
    .map(({ event }) => ({
      id: event.id,
      type: event.type,
      title: titleOf(event, words),
      times: [
        words.entered(formatMoment(event.enteredAt)),
        ...corrections
          .filter(({ eventId }) => eventId === event.id)
          .slice(-1)
          .map(({ correctedAt }) => words.corrected(formatMoment(correctedAt))),
      ],
      lines: linesOf(event, words),
      isRemoved: event.removedAt !== null,
      flag: flagOf(event, events, words),
    }));
}

function formerValue(
  field: keyof Declared,
  was: Correction['was'],
  words: TraceWords,
): string {
  const text = [was[field] ?? []].flat().join(', ');
  switch (field) {
    case 'address':
    case 'photoUrl':
      return words.changed;
    case 'date':
    case 'harvestDate':
      return words.was(formatDay(text));
    case 'type':
      return words.was(words.types[text as EventType]);
    case 'intervalDays':
      return words.was(text ? words.days(Number(text)) : words.unknown);
    default:
      return words.was(text ? `“${text}”` : words.blank);
  }
}

/** Every edit and removal, the latest first. */
export function describeCorrections(
  { events, corrections }: History,
  words: TraceWords,
): Passage[] {
  const fields = Object.keys(words.fields) as (keyof Declared)[];
  const edits = corrections.map(({ eventId, correctedAt, was }) => ({
    event: events.find(({ id }) => id === eventId),
    time: correctedAt,
    lines: fields
      .filter(field => field in was)
      .map(field => `${words.fields[field]}: ${formerValue(field, was, words)}`),
  }));
  const removals = events.flatMap(event =>
    event.removedAt === null
      ? []
      : { event, time: event.removedAt, lines: [words.removal] },
  );
  return [...edits, ...removals]
    .reverse()
    .sort((a, b) => b.time - a.time)
    .map(({ event, time, lines }) => ({
      title: event ? titleOf(event, words) : words.batchDetails,
      times: [words.corrected(formatMoment(time))],
      lines,
    }));
}
