import { z } from 'zod';

import { CROP_IDS } from '../crops';
import { parseDay } from '../dates';
import { fault } from '../faults';
import { parseDecimal, parseMoney } from '../numbers';
import { findPlace, PROVINCE_CODES, straddlesRegions } from '../places';
import { cleanText } from '../text';

import type { Parsed } from '../faults';

export type Bounds = { min: number; max: number };

/** Cleans before it measures, as the security rules count the stored text. */
export function textField({ min, max }: Bounds): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .min(
      min,
      min > 1 ? fault('validation.tooShort', { min }) : fault('validation.required'),
    )
    .max(max, fault('validation.tooLong', { max }));
}

/** A field that holds text and gives what `parse` reads from it. */
export function parsedField<T>(
  parse: (typed: string) => Parsed<T>,
): z.ZodType<T, string> {
  return z.string().transform((typed, context) => {
    const result = parse(typed);
    if (result.ok) {
      return result.value;
    }
    context.addIssue({ code: 'custom', message: result.fault });
    return z.NEVER;
  });
}

/** The same field, giving null when it is left blank. */
export function optionalField<T>(
  field: z.ZodType<T, string>,
): z.ZodType<T | null, string> {
  return z
    .string()
    .transform(typed => typed.trim() || null)
    .pipe(field.nullable());
}

export function boundedNumber(bounds: Bounds): z.ZodNumber {
  const outside = fault('validation.outOfRange', bounds);
  return z.number().min(bounds.min, outside).max(bounds.max, outside);
}

export function moneyField(bounds: Bounds): z.ZodType<number, string> {
  return parsedField(parseMoney).pipe(boundedNumber(bounds));
}

export function decimalField(bounds: Bounds): z.ZodType<number, string> {
  return parsedField(parseDecimal).pipe(boundedNumber(bounds));
}

export const dayField = parsedField(parseDay);

export const cropField = z.enum(CROP_IDS, fault('validation.chooseCrop'));

export const provinceField = z.enum(PROVINCE_CODES, fault('validation.chooseProvince'));

export const placeField = z
  .object(
    { province: z.string(), formerProvince: z.string().nullable() },
    fault('validation.chooseProvince'),
  )
  .refine(place => findPlace(place), fault('validation.chooseProvince'))
  .refine(
    place => place.formerProvince !== null || !straddlesRegions(place.province),
    fault('validation.choosePart'),
  );

/** A document id from a caller. It can't hold a slash or be one that Firestore reserves. */
export const idField = z.string().regex(/^(?!__)[\w-]{1,128}$/);
