export const NUTRIENTS = ['n', 'p', 'k'] as const;

export type Nutrient = (typeof NUTRIENTS)[number];

/** Percent by mass of N, P₂O₅ and K₂O. */
export type Grade = Record<Nutrient, number>;

export type Input = Grade & { name: string };

export type Portion = Input & { kg: number };

export type Order = { target: Grade; totalKg: number; inputs: Input[] };

export type Mix = { target: Grade; totalKg: number; inputs: Portion[]; fillerKg: number };

/** `mixes/{id}`. It holds only the fertilizers that the mix uses. */
export type SavedMix = Omit<Mix, 'target'> & {
  id: string;
  userId: string;
  targetN: number;
  targetP: number;
  targetK: number;
  createdAt: number;
};

export const NPK_LIMITS = {
  target: { min: 0, max: 60 },
  percent: { min: 0, max: 100 },
  totalKg: { min: 1, max: 100_000 },
  name: { min: 1, max: 40 },
  bagKg: { min: 0.1, max: 2000 },
  bagPrice: { min: 1000, max: 1_000_000_000 },
  fertilizers: 30,
  // Rules check each one by itself, and may evaluate only so much.
  savedInputs: { min: 1, max: 6 },
} as const;

function gradeOf(percent: (nutrient: Nutrient) => number): Grade {
  return { n: percent('n'), p: percent('p'), k: percent('k') };
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function usedIn<Part extends { kg: number }>({
  inputs,
}: {
  inputs: Part[];
}): Part[] {
  return inputs.filter(({ kg }) => kg > 0);
}

export function reachedBy({ inputs, totalKg }: Mix): Grade {
  return gradeOf(
    nutrient => sum(inputs.map(input => input.kg * input[nutrient])) / totalKg,
  );
}

/** Excess, or shortfall if below zero, in percentage points to one decimal. */
export function gapsOf(mix: Mix): Grade {
  const reached = reachedBy(mix);
  return gradeOf(
    nutrient => Math.round((reached[nutrient] - mix.target[nutrient]) * 10) / 10 || 0,
  );
}

export function isExact(mix: Mix): boolean {
  return Object.values(gapsOf(mix)).every(gap => gap === 0);
}

export function mixOf({
  targetN,
  targetP,
  targetK,
  totalKg,
  inputs,
  fillerKg,
}: SavedMix): Mix {
  return { target: { n: targetN, p: targetP, k: targetK }, totalKg, inputs, fillerKg };
}

export function toStored({
  target,
  ...mix
}: Mix): Omit<SavedMix, 'id' | 'userId' | 'createdAt'> {
  return {
    ...mix,
    targetN: target.n,
    targetP: target.p,
    targetK: target.k,
    inputs: usedIn(mix),
  };
}
