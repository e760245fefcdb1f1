import { z } from 'zod';

import { fault } from '../faults';
import { decimalAsTyped, parseMoney } from '../numbers';
import {
  boundedNumber,
  decimalField,
  optionalField,
  parsedField,
  provinceField,
  textField,
} from '../validation';

import { LISTING_UNITS, MARKET_LIMITS, MARKETS } from './listing';

import type { ListingContent } from './listing';

export const marketField = z.enum(MARKETS, fault('validation.chooseOne'));

const { min } = MARKET_LIMITS.price;

// Sellers type 0 for "ask me", and 7 for 7,000.
const priceField = parsedField(parseMoney)
  .pipe(z.number().min(min, fault('market.fault.priceTooLow', { min })))
  .pipe(boundedNumber(MARKET_LIMITS.price));

export const listingSchema = z.object({
  market: marketField,
  title: textField(MARKET_LIMITS.title),
  unit: z.enum(LISTING_UNITS, fault('validation.chooseOne')),
  quantity: decimalField(MARKET_LIMITS.quantity),
  price: optionalField(priceField),
  province: provinceField,
  description: textField(MARKET_LIMITS.description),
});

/** A stored listing as its form shows it, which the schema reads back unchanged. */
export function listingAsTyped({
  market,
  title,
  unit,
  quantity,
  price,
  province,
  description,
}: ListingContent): z.input<typeof listingSchema> {
  const amounts = { quantity: decimalAsTyped(quantity), price: String(price ?? '') };
  return { market, title, unit, ...amounts, province, description };
}
