import { formatDay } from '@duocmua/domain/dates';
import { batchSchema, checkHarvestDate } from '@duocmua/domain/trace';
import { dayField, parsedField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { sentPhoto } from '@/api';
import { draftPhotos } from '@/features/photos';

import type { Trace } from '@duocmua/domain/trace';

export function namesIn(typed: string): string[] {
  return typed
    .split(/[,;\n]/)
    .map(name => name.trim())
    .filter(Boolean);
}

export const batchForm = batchSchema.omit({ photoUrl: true }).extend({
  harvestDate: dayField.pipe(parsedField(day => checkHarvestDate(day, Date.now()))),
  certifications: z.string().transform(namesIn).pipe(batchSchema.shape.certifications),
  photos: draftPhotos,
});

export type BatchInput = z.input<typeof batchForm>;

export type BatchValues = z.output<typeof batchForm>;

export function batchAsTyped(trace: Partial<Trace>): BatchInput {
  const {
    product = '',
    area = '',
    address = '',
    areaCode = '',
    officialCode = '',
  } = trace;
  return {
    product,
    area,
    address,
    areaCode,
    officialCode,
    harvestDate: trace.harvestDate ? formatDay(trace.harvestDate) : '',
    certifications: trace.certifications?.join(', ') ?? '',
    photos: trace.photoUrl ? [sentPhoto(trace.photoUrl)] : [],
  };
}
