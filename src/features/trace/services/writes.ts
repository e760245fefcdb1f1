import { callWrite, newId, patchRow, patchValue, putValue, refreshSources } from '@/api';

import { myBatches, traceByCode } from './sources';

import type {
  BatchFields,
  DeleteBatch,
  EventFields,
  Lookup,
  RemoveEvent,
  SaveBatch,
  SaveEvent,
  Trace,
} from '@duocmua/domain/trace';

async function show(write: Promise<Trace>): Promise<Trace> {
  const trace = await write;
  const found: Lookup = { status: 'found', trace, isMine: true };
  // The patch outdates a read that is under way, but a new batch has no copy to patch.
  await patchValue(traceByCode, trace.code, () => found);
  await putValue(traceByCode, trace.code, found);
  refreshSources(myBatches);
  return trace;
}

export function saveBatch(batchId: string, fields: BatchFields): Promise<Trace> {
  return show(callWrite<SaveBatch>('saveBatch', { batchId, fields, writeId: newId() }));
}

export function saveEvent(
  batchId: string,
  eventId: string,
  fields: EventFields,
): Promise<Trace> {
  return show(
    callWrite<SaveEvent>('saveEvent', { batchId, eventId, fields, writeId: newId() }),
  );
}

export function removeEvent(batchId: string, eventId: string): Promise<Trace> {
  return show(
    callWrite<RemoveEvent>('removeEvent', { batchId, eventId, writeId: newId() }),
  );
}

export async function deleteBatch({ id, code }: Trace): Promise<void> {
  await callWrite<DeleteBatch>('deleteBatch', { batchId: id });
  await patchRow(myBatches, id, () => null);
  await patchValue(traceByCode, code, (): Lookup => ({ status: 'withdrawn' }));
}
