import { z } from 'zod';

import { fault } from '../faults';
import { decimalField, moneyField, optionalField, textField } from '../validation';

import { NPK_LIMITS } from './mix';

import type { Grade, Nutrient } from './mix';
import type { Bounds } from '../validation';

export type TypedGrade = Record<Nutrient, string>;

function gradeField(bounds: Bounds): z.ZodType<Grade, TypedGrade> {
  const percent = optionalField(decimalField(bounds)).transform(value => value ?? 0);
  // Rounded, since in binary 33.7 + 33.1 + 33.2 is a little over 100.
  const total = ({ n, p, k }: Grade): number => Number((n + p + k).toFixed(6));
  return z.object({ n: percent, p: percent, k: percent }).pipe(
    z
      .custom<Grade>()
      .refine(grade => total(grade) > 0, fault('npk.fault.noNutrient'))
      .refine(grade => total(grade) <= 100, fault('npk.fault.overHundred')),
  );
}

/** What may be saved. */
export const mixSchema = z.object({
  grade: gradeField(NPK_LIMITS.target),
  totalKg: decimalField(NPK_LIMITS.totalKg),
  chosen: z.array(z.string()).min(1, fault('npk.fault.noFertilizer')),
});

/** What gets an answer: a target out of range still shows how close a mix can come. */
export const previewSchema = mixSchema.extend({ grade: gradeField(NPK_LIMITS.percent) });

export const fertilizerSchema = z.object({
  name: textField(NPK_LIMITS.name),
  grade: gradeField(NPK_LIMITS.percent),
  bagKg: decimalField(NPK_LIMITS.bagKg),
  bagPrice: optionalField(moneyField(NPK_LIMITS.bagPrice)),
});

export type MixEntry = z.input<typeof mixSchema>;

export type MixValues = z.output<typeof mixSchema>;
