import { accepted, refused } from '../faults';
import { compactText, foldText } from '../text';

import type { Parsed } from '../faults';
import type { Language, Translated } from '../text';

type Unit = Translated & { id: string; kg?: number; aliases?: string[] };

const UNITS: Unit[] = [
  {
    id: 'kg',
    vi: 'kg',
    en: 'kg',
    aliases: ['ký', 'kí', 'cân', 'kgs', 'kilo', 'kilogam', 'kilogram'],
  },
  { id: 'yen', vi: 'yến', en: '10 kg', kg: 10 },
  { id: 'quintal', vi: 'tạ', en: '100 kg', kg: 100 },
  { id: 'tonne', vi: 'tấn', en: 'tonne', kg: 1000, aliases: ['ton'] },
  // A chục of coconuts is twelve and a giạ varies by place, so neither is converted.
  { id: 'chuc', vi: 'chục', en: 'chục' },
  { id: 'gia', vi: 'giạ', en: 'giạ' },
  { id: 'fruit', vi: 'trái', en: 'fruit', aliases: ['quả', 'piece'] },
  { id: 'bunch', vi: 'bó', en: 'bunch' },
  { id: 'litre', vi: 'lít', en: 'litre', aliases: ['liter', 'l'] },
  { id: 'tsc', vi: 'độ TSC', en: 'TSC degree', aliases: ['độ', 'độ mủ'] },
];

const BY_NAME = new Map(
  UNITS.flatMap(({ id, vi, en, aliases = [] }) =>
    [id, vi, en, ...aliases].map(name => [compactText(name), id]),
  ),
);
const PER = /^(?:(?:₫|d|dong|vnd)? ?\/ ?|per |moi )?(?:1 ?(?=[a-z]))?/;
const BAG =
  /^(?:(?:bao|bag)[ (/-]*([1-9]\d{0,2}) ?(?:kg|ky|ki)?\)?|([1-9]\d{0,2})[ -]?kg[ /]*(?:bao|bag))$/;
const BARE_BAG = /^(bao|bag)$/;

function unitOf(id: string): Unit {
  const kg = Number(/^bag(\d+)$/.exec(id)?.[1]);
  return kg
    ? { id, vi: `bao ${kg} kg`, en: `${kg} kg bag`, kg }
    : (UNITS.find(unit => unit.id === id) ?? { id, vi: id, en: id });
}

/** A unit's id from `kg`, `đồng/ký` or `bao 50kg`. A bag must state its weight. */
export function parseUnit(typed: string): Parsed<string> {
  const text = typed.trim();
  if (!text) {
    return refused('validation.required');
  }
  const name = foldText(text).replace(PER, '');
  const bag = BAG.exec(name);
  const id = bag ? `bag${bag[1] ?? bag[2]}` : BY_NAME.get(name.replace(/ |\.$/g, ''));
  if (id) {
    return accepted(id);
  }
  return BARE_BAG.test(name)
    ? refused('prices.fault.bagWeight')
    : refused('prices.fault.unknownUnit', { text });
}

/** Whether what follows the slash in `610.000đ/bao` agrees with a unit. */
export function fitsUnit(typed: string, unit: string): boolean {
  const stated = parseUnit(typed);
  return stated.ok
    ? stated.value === unit
    : BARE_BAG.test(foldText(typed)) && unit.startsWith('bag');
}

export function unitName(unit: string, language: Language): string {
  return unitOf(unit)[language];
}

/** Null for a price that is already per kg, or whose unit has no fixed weight. */
export function pricePerKg(price: number, unit: string): number | null {
  const { kg } = unitOf(unit);
  return kg ? Math.round(price / kg) : null;
}
