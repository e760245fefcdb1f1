import { z } from 'zod';

import { fault } from '../faults';
import { REGION_CODES } from '../places';
import { parsedField } from '../validation';

import { parseItemName, parsePriceDay, parseQuote, parseSource } from './fields';
import { itemResolver } from './itemResolver';
import { PRICE_CATEGORIES } from './types';
import { parseUnit } from './units';

import type { Day } from '../dates';
import type { ItemRef, PriceRecord, Series } from './types';

export const correctionSchema = z.object({
  price: parsedField(parseQuote),
  source: parsedField(parseSource),
});

export type PriceForm = Series &
  z.input<typeof correctionSchema> & { recordedOn: string };

export function priceFormSchema(
  published: ItemRef[],
  today: () => Day,
): z.ZodType<PriceRecord, PriceForm> {
  return correctionSchema
    .extend({
      category: z.enum(PRICE_CATEGORIES, fault('validation.chooseOne')),
      item: parsedField(parseItemName),
      unit: parsedField(parseUnit),
      regionCode: z.enum(REGION_CODES, fault('validation.chooseOne')),
      recordedOn: parsedField(typed => parsePriceDay(typed, today())),
    })
    .transform(({ price, ...fields }, context) => {
      const item = itemResolver(published, [fields])(fields);
      if (!item.ok) {
        context.addIssue({ code: 'custom', path: ['item'], message: item.fault });
        return z.NEVER;
      }
      return { ...fields, ...price, item: item.value };
    });
}
