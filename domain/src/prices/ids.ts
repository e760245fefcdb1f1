import { listedItem } from './items';
import { markedWords } from './spelling';

import type { Day } from '../dates';
import type { Series } from './types';

export type BoardRef = Pick<Series, 'regionCode' | 'category'>;

export function itemId(item: string): string {
  return listedItem(item) ? item : markedWords(item).join('-');
}

export function boardId({ regionCode, category }: BoardRef): string {
  return `${regionCode}_${category}`;
}

export function seriesIdOf(series: Series): string {
  return `${boardId(series)}_${itemId(series.item)}_${series.unit}`;
}

/** A series has one record a day, so publishing it again lands on the same document. */
export function recordId(seriesId: string, day: Day): string {
  return `${seriesId}_${day}`;
}

export function isSeriesId(text: string): boolean {
  return /^[a-z][\w-]{1,600}$/.test(text);
}
