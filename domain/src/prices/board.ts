import { daysBetween } from '../dates';
import { foldText } from '../text';

import { itemPosition, spellingsOf } from './items';
import { PRICE_LIMITS } from './limits';
import { markedWords, withoutMarks } from './spelling';

import type { Day } from '../dates';
import type { ItemRef, PriceBoard, PricePoint, PriceRow } from './types';

type PriceChange = { amount: number; percent: number };

export function changeBetween(before: number, after: number): PriceChange {
  return { amount: after - before, percent: ((after - before) * 100) / before };
}

/** Null for a series' first record. */
export function changeOf({ price, previous }: PriceRow): PriceChange | null {
  return previous && changeBetween(previous.price, price);
}

export function isStale({ recordedOn }: PricePoint, today: Day): boolean {
  return daysBetween(recordedOn, today) > PRICE_LIMITS.staleAfterDays;
}

/** In the catalogue's order, so that a farmer finds an item in the same place each day. */
export function boardRows(board: PriceBoard | null): PriceRow[] {
  return Object.values(board?.rows ?? {})
    .map(row => ({ row, name: `${foldText(row.item)} ${row.id}` }))
    .sort(
      (a, b) =>
        itemPosition(a.row.item) - itemPosition(b.row.item) || (a.name < b.name ? -1 : 1),
    )
    .map(({ row }) => row);
}

/** The largest changes by percent, up or down, among the prices that are still current. */
export function biggestMovers(rows: PriceRow[], today: Day, count: number): PriceRow[] {
  const size = (row: PriceRow): number => Math.abs(changeOf(row)?.percent ?? 0);
  return rows
    .filter(row => size(row) > 0 && !isStale(row, today))
    .sort((a, b) => size(b) - size(a))
    .slice(0, count);
}

/** Each word typed must start a word of an item's names. Those with its very marks lead. */
export function searchRows<Row extends ItemRef>(rows: Row[], text: string): Row[] {
  const typed = markedWords(text);
  const exact: Row[] = [];
  const loose: Row[] = [];
  for (const row of rows) {
    const words = spellingsOf(row.item).flatMap(markedWords);
    const plain = words.map(withoutMarks);
    if (typed.every(word => words.includes(word))) {
      exact.push(row);
    } else if (
      typed.every(word => plain.some(own => own.startsWith(withoutMarks(word))))
    ) {
      loose.push(row);
    }
  }
  return [...exact, ...loose];
}
