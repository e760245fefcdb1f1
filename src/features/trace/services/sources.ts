import { isBatchCode } from '@duocmua/domain/trace';

import { call, defineSource, fetchPage, ownRows } from '@/api';

import type { Batch, GetTrace, Lookup } from '@duocmua/domain/trace';

export const myBatches = defineSource({
  name: 'myBatches',
  scope: 'personal',
  fetch: (_args: null, cursor) =>
    fetchPage<Batch>(ownRows('batches', 'producerId'), cursor),
});

export const traceByCode = defineSource({
  name: 'trace',
  scope: 'personal',
  fetch: async (code: string): Promise<Lookup> =>
    isBatchCode(code) ? call<GetTrace>('getTrace', { code }) : { status: 'brokenLink' },
});
