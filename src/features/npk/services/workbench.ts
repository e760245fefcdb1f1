import { BUILT_IN_FERTILIZERS, COMMON_GRADES, inUsualBags } from '@duocmua/domain/npk';
import { decimalAsTyped } from '@duocmua/domain/numbers';

import { changeLocal, clearLocal, loadLocal } from '@/api';

import type { LocalValue } from '@/api';
import type { Fertilizer, Grade, Mix, MixEntry, TypedGrade } from '@duocmua/domain/npk';

export function typedGrade({ n, p, k }: Grade): TypedGrade {
  return { n: decimalAsTyped(n), p: decimalAsTyped(p), k: decimalAsTyped(k) };
}

/** What was last typed into the calculator. */
export const lastEntry: LocalValue<MixEntry> = {
  name: 'npk/entry',
  scope: 'personal',
  initial: {
    grade: typedGrade(COMMON_GRADES[0]),
    totalKg: '100',
    chosen: ['urea', 'DAP', 'MOP'],
  },
};

/** The user's own fertilizers, and the built-in ones that they have priced or changed. */
export const ownFertilizers: LocalValue<Fertilizer[]> = {
  name: 'npk/fertilizers',
  scope: 'personal',
  initial: [],
};

/** One for each name: in the place of the first, with the values of the last. */
function byName(...lists: Fertilizer[][]): Fertilizer[] {
  return [
    ...new Map(lists.flat().map(fertilizer => [fertilizer.name, fertilizer])).values(),
  ];
}

export function withBuiltIn(own: Fertilizer[]): Fertilizer[] {
  return byName(BUILT_IN_FERTILIZERS, own);
}

/** Adds, changes or renames one; with null, takes it out. */
export function replaceFertilizer(
  name: string | undefined,
  next: Fertilizer | null,
): Promise<void> {
  const added = next ? [next] : [];
  return changeLocal(ownFertilizers, own =>
    byName(
      own.flatMap(one => (one.name === name ? added : one)),
      added,
    ),
  );
}

/** Sets the calculator to a saved mix, which may have been made on another phone. */
export async function reopenMix({ target, totalKg, inputs }: Mix): Promise<void> {
  await changeLocal(ownFertilizers, own => byName(own, inputs.map(inUsualBags), own));
  await changeLocal(lastEntry, () => ({
    grade: typedGrade(target),
    totalKg: decimalAsTyped(totalKg),
    chosen: inputs.map(({ name }) => name),
  }));
}

/** A guest who signs in to save a mix takes along the fertilizers that it is made of. */
export async function adoptGuestFertilizers(uid: string): Promise<void> {
  const guests = await loadLocal(ownFertilizers, null);
  await changeLocal(ownFertilizers, own => byName(own, guests), uid);
  await clearLocal(ownFertilizers, null);
}
