import { isBatchCode } from '@duocmua/domain/trace';

import { call, currentMember, defineSource, fetchPage } from '@/api';

import type { Batch, GetTrace, Lookup } from '@duocmua/domain/trace';

export const myBatches = defineSource({
  name: 'myBatches',
  scope: 'personal',
  fetch: (_args: null, cursor) =>
    fetchPage<Batch>(
      {
        path: 'batches',
        where: [['producerId', '==', currentMember().id]],
        orderBy: ['createdAt', 'desc'],
      },
      cursor,
    ),
});

export const traceByCode = defineSource({
  name: 'trace',
  scope: 'personal',
  fetch: async (code: string): Promise<Lookup> =>
    isBatchCode(code) ? call<GetTrace>('getTrace', { code }) : { status: 'brokenLink' },
});
