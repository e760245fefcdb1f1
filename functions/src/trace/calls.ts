import {
  batchSchema,
  declareBatch,
  declareEvent,
  eventSchema,
  strikeEvent,
} from '@duocmua/domain/trace';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable } from '../core';

import { lookUp } from './store';
import { changeBatch, withdrawBatch } from './writes';

import type {
  DeleteBatch,
  GetTrace,
  RemoveEvent,
  SaveBatch,
  SaveEvent,
} from '@duocmua/domain/trace';

const write = z.object({ batchId: idField, writeId: idField });

export const traceCalls = [
  callable<GetTrace>({
    name: 'getTrace',
    access: 'guest',
    input: z.object({ code: idField }),
    // A mobile carrier puts many buyers behind one address.
    limit: { max: 3000, per: 'hour' },
    handle: ({ code }, { db, uid }) => lookUp(db, code, uid),
  }),
  callable<SaveBatch>({
    name: 'saveBatch',
    access: 'member',
    input: write.extend({ fields: batchSchema }),
    handle: (input, context) =>
      changeBatch(context, input, declareBatch(input.fields), input.fields),
  }),
  callable<SaveEvent>({
    name: 'saveEvent',
    access: 'member',
    input: write.extend({ eventId: idField, fields: eventSchema }),
    handle: (input, context) =>
      changeBatch(context, input, declareEvent(input.eventId, input.fields)),
  }),
  callable<RemoveEvent>({
    name: 'removeEvent',
    access: 'member',
    input: write.extend({ eventId: idField }),
    handle: (input, context) => changeBatch(context, input, strikeEvent(input.eventId)),
  }),
  callable<DeleteBatch>({
    name: 'deleteBatch',
    access: 'member',
    input: write.pick({ batchId: true }),
    handle: ({ batchId }, context) => withdrawBatch(context, batchId),
  }),
];
