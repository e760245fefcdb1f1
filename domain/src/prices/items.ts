import { ITEM_ROWS } from './itemRows';
import { PRICE_CATEGORIES } from './types';

import type { Language, Translated } from '../text';
import type { ItemRef } from './types';

type Listed = ItemRef & { name: Translated; spellings: string[] };

export const CATALOGUE: Listed[] = PRICE_CATEGORIES.flatMap(category =>
  ITEM_ROWS[category].map(([item, vi, en, ...aliases]) => {
    const names = [vi, en, item, ...aliases];
    const prefixed = category === 'fertilizer' ? names.map(name => `Phân ${name}`) : [];
    return { category, item, name: { vi, en }, spellings: [...names, ...prefixed] };
  }),
);

const POSITIONS = new Map(CATALOGUE.map(({ item }, position) => [item, position]));

/** An added item comes after all those of the catalogue. */
export function itemPosition(item: string): number {
  return POSITIONS.get(item) ?? CATALOGUE.length;
}

export function listedItem(item: string): Listed | undefined {
  return CATALOGUE[itemPosition(item)];
}

export function itemName(item: string, language: Language): string {
  return listedItem(item)?.name[language] ?? item;
}

export function spellingsOf(item: string): string[] {
  return listedItem(item)?.spellings ?? [item];
}
