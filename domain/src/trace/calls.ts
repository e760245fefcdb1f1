import type { BatchFields, EventFields, Trace } from './batch';
import type { Call } from '../calls';

export type Lookup =
  | { status: 'found'; trace: Trace; isMine: boolean }
  | { status: 'unknown' | 'withdrawn' | 'brokenLink' };

export type GetTrace = Call<'getTrace', { code: string }, Lookup>;

/** `writeId` is the same on every retry, so that a late one can't undo a newer edit. */
export type BatchWrite = { batchId: string; writeId: string };

/** Creates the batch, or corrects it. */
export type SaveBatch = Call<'saveBatch', BatchWrite & { fields: BatchFields }, Trace>;

/** Adds the event, or corrects it. */
export type SaveEvent = Call<
  'saveEvent',
  BatchWrite & { eventId: string; fields: EventFields },
  Trace
>;

export type RemoveEvent = Call<'removeEvent', BatchWrite & { eventId: string }, Trace>;

export type DeleteBatch = Call<'deleteBatch', { batchId: string }, null>;
