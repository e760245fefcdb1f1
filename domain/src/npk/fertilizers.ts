import { sum, usedIn } from './mix';

import type { Grade, Input, Mix } from './mix';

/** An input as it is bought. Its name tells it from the user's others. */
export type Fertilizer = Input & { bagKg: number; bagPrice: number | null };

export const USUAL_BAG_KG = 50;

const BUILT_IN = {
  urea: { n: 46, p: 0, k: 0 },
  DAP: { n: 18, p: 46, k: 0 },
  MOP: { n: 0, p: 0, k: 60 },
  SA: { n: 21, p: 0, k: 0 },
  superphosphate: { n: 0, p: 16, k: 0 },
} satisfies Record<string, Grade>;

export const COMMON_GRADES: Grade[] = [
  { n: 16, p: 16, k: 8 },
  { n: 20, p: 20, k: 15 },
  { n: 15, p: 15, k: 15 },
  { n: 16, p: 8, k: 16 },
  { n: 20, p: 10, k: 10 },
  { n: 15, p: 5, k: 20 },
];

export function inUsualBags({ name, n, p, k }: Input): Fertilizer {
  return { name, n, p, k, bagKg: USUAL_BAG_KG, bagPrice: null };
}

export const BUILT_IN_FERTILIZERS: Fertilizer[] = Object.entries(BUILT_IN).map(
  ([name, grade]) => inUsualBags({ name, ...grade }),
);

/** A built-in name is an id, translated when shown. */
export function isBuiltIn(name: string): name is keyof typeof BUILT_IN {
  return Object.keys(BUILT_IN).includes(name);
}

/** Decimals enough that weighing out what is shown stays within 0.1 points of the grade. */
export function kgDecimals(totalKg: number): number {
  return Math.max(1, Math.ceil(Math.log10(100 / totalKg)) + 1);
}

export function inBags(
  kg: number,
  bagKg: number,
  decimals: number,
): { bags: number; looseKg: number } {
  // Rounded as it is shown, so that 49.99 kg is a bag and not 0 bags and 50 kg.
  const [grams, bagGrams] = [Number(kg.toFixed(decimals)), bagKg].map(mass =>
    Math.round(mass * 1000),
  );
  return { bags: Math.floor(grams / bagGrams), looseKg: (grams % bagGrams) / 1000 };
}

/** Whole đồng, filler aside; null until every fertilizer in the mix has a price. */
export function costOf(mix: Mix, fertilizers: Fertilizer[]): number | null {
  const costs = usedIn(mix).map(({ name, kg }) => {
    const bought = fertilizers.find(fertilizer => fertilizer.name === name);
    return bought?.bagPrice ? (kg / bought.bagKg) * bought.bagPrice : null;
  });
  return costs.every(cost => cost !== null) ? Math.round(sum(costs)) : null;
}
