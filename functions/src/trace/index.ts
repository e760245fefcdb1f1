import { trigger } from '../core';
import { removePhotos } from '../photos';

import { traceCalls } from './calls';
import { TRACE_PAGES } from './pages';

import type { Feature } from '../core';
import type { Batch } from '@duocmua/domain/trace';

export { documentsOf } from './store';

const batchWritten = trigger<Partial<Batch>>(
  'batches/{id}',
  ({ before, after }, context) =>
    removePhotos(context, before?.producerId ?? null, [before?.photoUrl], {
      except: [after?.photoUrl],
    }),
);

export const trace: Feature = {
  callables: traceCalls,
  triggers: { batchWritten },
  pages: TRACE_PAGES,
  holdings: [
    {
      collection: 'batches',
      links: [
        {
          user: 'producerId',
          exported: true,
          purge: { blank: ['address'] },
          copies: { name: 'producerName' },
          photos: ['photoUrl'],
        },
      ],
    },
    {
      collection: 'events',
      links: [{ user: 'producerId', exported: true, purge: { blank: [] } }],
    },
  ],
};
