import {
  deletePriceSchema,
  publishPricesSchema,
  reviewPricesSchema,
} from '@duocmua/domain/prices';

import { callable } from '../core';

import { deleteRecord } from './deleteRecord';
import { publishRecords, reviewRecords } from './publish';

import type { Feature } from '../core';
import type { DeletePrice, PublishPrices, ReviewPrices } from '@duocmua/domain/prices';

export { publishRecords, reviewRecords } from './publish';
export { readBoardRows } from './reads';

// The largest table brings 5,000 histories into memory.
const options = { memory: '1GiB', timeoutSeconds: 300 } as const;

export const prices: Feature = {
  callables: [
    callable<ReviewPrices>({
      name: 'reviewPrices',
      access: 'editor',
      input: reviewPricesSchema,
      options,
      handle: ({ records }, context) => reviewRecords(context, records),
    }),
    callable<PublishPrices>({
      name: 'publishPrices',
      access: 'editor',
      input: publishPricesSchema,
      options,
      handle: (input, context) => publishRecords(context, input),
    }),
    callable<DeletePrice>({
      name: 'deletePrice',
      access: 'editor',
      input: deletePriceSchema,
      handle: (input, { db }) => deleteRecord(db, input),
    }),
  ],
  holdings: ['prices', 'priceBoards', 'priceHistories'].map(collection => ({
    collection,
    links: [],
  })),
};
