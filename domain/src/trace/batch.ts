import type { Day } from '../dates';

export const TRACE_LIMITS = {
  product: { min: 2, max: 80 },
  area: { min: 2, max: 120 },
  address: { min: 0, max: 150 },
  areaCode: { min: 0, max: 40 },
  officialCode: { min: 0, max: 100 },
  certification: { max: 40 },
  certifications: 5,
  note: { min: 0, max: 300 },
  pesticide: { min: 0, max: 80 },
  intervalDays: { min: 0, max: 365 },
  /** For one batch, removed events included. */
  events: 100,
  /** Edits to one batch and its events. Removing an event is always possible. */
  corrections: 100,
  yearsBack: 50,
  harvestYearsAhead: 3,
} as const;

export const EVENT_TYPES = [
  'sowing',
  'fertilizing',
  'spraying',
  'harvest',
  'packing',
  'shipping',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];

/** What a producer declares. Optional text is blank when it isn't given. */
export type BatchFields = {
  product: string;
  area: string;
  /** May lie ahead. */
  harvestDate: Day;
  certifications: string[];
  address: string;
  areaCode: string;
  /** The batch's code or link in the national tracing system. */
  officialCode: string;
  photoUrl: string | null;
};

/** `batches/{id}`. The producer is null once their account is purged. */
export type Batch = BatchFields & {
  id: string;
  code: string;
  producerId: string | null;
  producerName: string | null;
  eventCount: number;
  createdAt: number;
};

export type EventFields = {
  type: EventType;
  date: Day;
  note: string;
  pesticide: string;
  /** A spraying's pre-harvest interval. Null is unknown, which is not zero. */
  intervalDays: number | null;
};

export type TraceEvent = EventFields & {
  id: string;
  enteredAt: number;
  removedAt: number | null;
};

export type Declared = BatchFields & EventFields;

export type Correction = {
  /** Null for an edit to the batch itself. */
  eventId: string | null;
  correctedAt: number;
  /** Each changed field's former value. A former address or photo is never kept. */
  was: { [Field in keyof Declared]?: Declared[Field] | null };
};

/** Both lists are in the order of entry. */
export type History = { events: TraceEvent[]; corrections: Correction[] };

/** What anyone who has the code may see. */
export type Trace = Omit<Batch, 'producerId'> & History;
