import { fault } from '@duocmua/domain/faults';
import { BATCH_CODE_LENGTH } from '@duocmua/domain/trace';

import { fromSnapshot, randomCode, refusal } from '../core';

import { batchPath, documentsOf, logPath, traceOf } from './store';

import type { Log, Withdrawn } from './store';
import type { Services } from '../core';
import type { Member } from '@duocmua/domain/accounts';
import type {
  Batch,
  BatchFields,
  BatchWrite,
  Change,
  Trace,
} from '@duocmua/domain/trace';
import type { Transaction } from 'firebase-admin/firestore';

type Producer = Services & { account: Member };
type Opened = { trace: Trace; writeIds: string[] };

const WRITES_REMEMBERED = 100;

async function ownBatch(
  transaction: Transaction,
  { db, account }: Producer,
  batchId: string,
): Promise<Batch | 'withdrawn' | null> {
  const batch = fromSnapshot<Batch | Withdrawn>(
    await transaction.get(db.doc(batchPath(batchId))),
  );
  if (batch && 'withdrawnAt' in batch) {
    return 'withdrawn';
  }
  if (batch && batch.producerId !== account.id) {
    throw refusal('permission-denied');
  }
  return batch;
}

async function freeCode(transaction: Transaction, { db }: Producer): Promise<string> {
  let code: string;
  do {
    code = randomCode(BATCH_CODE_LENGTH);
  } while ((await transaction.get(db.doc(logPath(code)))).exists);
  return code;
}

async function open(
  transaction: Transaction,
  producer: Producer,
  batchId: string,
  ifNew: BatchFields | undefined,
): Promise<Opened> {
  const { db, clock, account } = producer;
  const batch = await ownBatch(transaction, producer, batchId);
  if (batch === 'withdrawn') {
    throw refusal('failed-precondition', fault('trace.fault.withdrawn'));
  }
  if (batch) {
    // The two documents are only ever written together.
    const log = fromSnapshot<Log>(await transaction.get(db.doc(logPath(batch.code))))!;
    return { trace: traceOf(batch, log), writeIds: log.writeIds };
  }
  if (!ifNew) {
    throw refusal('not-found');
  }
  const trace = {
    ...ifNew,
    id: batchId,
    code: await freeCode(transaction, producer),
    producerName: account.displayName,
    createdAt: clock.now(),
    eventCount: 0,
    events: [],
    corrections: [],
  };
  return { trace, writeIds: [] };
}

/** Makes a change once, however often it is sent. With `ifNew` a missing batch is created. */
export function changeBatch(
  producer: Producer,
  { batchId, writeId }: BatchWrite,
  change: Change,
  ifNew?: BatchFields,
): Promise<Trace> {
  const { db, clock, account } = producer;
  return db.runTransaction(async transaction => {
    const { trace, writeIds } = await open(transaction, producer, batchId, ifNew);
    if (writeIds.includes(writeId)) {
      return trace;
    }
    const changed = change(trace, clock.now());
    if (!changed.ok) {
      throw refusal('failed-precondition', changed.fault);
    }
    const landed = [...writeIds, writeId].slice(-WRITES_REMEMBERED);
    Object.entries(documentsOf(changed.value, account.id, landed)).forEach(
      ([path, data]) => transaction.set(db.doc(path), data),
    );
    return changed.value;
  });
}

/** Leaves both ids taken, so that neither the code nor a late retry starts another batch. */
export function withdrawBatch(producer: Producer, batchId: string): Promise<null> {
  const { db, clock } = producer;
  return db.runTransaction(async transaction => {
    const batch = await ownBatch(transaction, producer, batchId);
    if (batch && batch !== 'withdrawn') {
      const left = { withdrawnAt: new Date(clock.now()) };
      transaction.set(db.doc(batchPath(batchId)), left);
      transaction.set(db.doc(logPath(batch.code)), left);
    }
    return null;
  });
}
