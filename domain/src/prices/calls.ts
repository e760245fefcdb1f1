import { z } from 'zod';

import { isDay } from '../dates';
import { fault } from '../faults';
import { REGION_CODES } from '../places';
import { boundedNumber, parsedField } from '../validation';

import { parseItemName, parseSource, quoteOf } from './fields';
import { isSeriesId } from './ids';
import { PRICE_LIMITS } from './limits';
import { PRICE_CATEGORIES } from './types';
import { parseUnit } from './units';

import type { Call } from '../calls';
import type { Concern } from './review';
import type { Quote } from './types';

function isCoherent({ price, low, high }: Quote): boolean {
  return low === null || high === null
    ? low === high
    : low < high && price === quoteOf(low, high).price;
}

const amount = boundedNumber(PRICE_LIMITS.price).int();
const day = z.string().refine(isDay);

const record = z
  .object({
    category: z.enum(PRICE_CATEGORIES),
    item: parsedField(parseItemName),
    unit: parsedField(parseUnit),
    regionCode: z.enum(REGION_CODES),
    price: amount,
    low: amount.nullable(),
    high: amount.nullable(),
    recordedOn: day,
    source: parsedField(parseSource),
  })
  .refine(isCoherent);

export const reviewPricesSchema = z.object({
  records: z
    .array(record)
    .min(1)
    .max(
      PRICE_LIMITS.tableRows,
      fault('prices.fault.tooManyRows', { max: PRICE_LIMITS.tableRows }),
    ),
});

export const publishPricesSchema = reviewPricesSchema.extend({
  /** The ids of the concerns that the editor has confirmed. */
  confirmed: z.array(z.string()),
});

export const deletePriceSchema = z.object({
  seriesId: z.string().refine(isSeriesId),
  recordedOn: day,
});

export type PriceReview = {
  /** How many of the records aren't already published just so. */
  changes: number;
  concerns: Concern[];
};

export type ReviewPrices = Call<
  'reviewPrices',
  z.output<typeof reviewPricesSchema>,
  PriceReview
>;

/** Publishes, unless it answers with concerns that are still to be confirmed. */
export type PublishPrices = Call<
  'publishPrices',
  z.output<typeof publishPricesSchema>,
  { unconfirmed: Concern[] }
>;

export type DeletePrice = Call<'deletePrice', z.output<typeof deletePriceSchema>, null>;
