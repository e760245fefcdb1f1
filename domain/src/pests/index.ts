import { BANANA } from './banana';
import { BEAN } from './bean';
import { CASHEW } from './cashew';
import { CASSAVA } from './cassava';
import { CHILI } from './chili';
import { COFFEE } from './coffee';
import { DURIAN } from './durian';
import { MAIZE } from './maize';
import { RICE_DISEASES } from './riceDiseases';
import { RICE_INSECTS } from './riceInsects';
import { TOMATO } from './tomato';

import type { CropId } from '../crops';
import type { Pest, PestEntry } from './types';

export type { Pest } from './types';

const ENTRIES = {
  rice: [...RICE_DISEASES, ...RICE_INSECTS],
  coffee: COFFEE,
  durian: DURIAN,
  cassava: CASSAVA,
  maize: MAIZE,
  cashew: CASHEW,
  chili: CHILI,
  tomato: TOMATO,
  banana: BANANA,
  bean: BEAN,
} satisfies Partial<Record<CropId, PestEntry[]>>;

export type CoveredCrop = keyof typeof ENTRIES;

/** The crops that the model and the pest guide know. */
export const COVERED_CROPS = Object.keys(ENTRIES) as CoveredCrop[];

export const PESTS: Pest[] = COVERED_CROPS.flatMap(crop =>
  ENTRIES[crop].map(entry => ({ ...entry, crop })),
);

/** Undefined for `healthy`, and for a label that only a later model knows. */
export function findPest(crop: string, label: string): Pest | undefined {
  return PESTS.find(pest => pest.crop === crop && pest.label === label);
}
