import { MINUTE_MS } from '@duocmua/domain/dates';
import { boardRows, isSeriesId } from '@duocmua/domain/prices';

import { defineSource, fetchDoc, fetchPage } from '@/api';

import type { PriceBoard, PriceHistory, PriceRow } from '@duocmua/domain/prices';

/** By the board's id. The Prices tab reuses what Home has just read. */
export const boardSource = defineSource<string, PriceRow[]>({
  name: 'priceBoard',
  scope: 'public',
  keep: 10,
  freshForMs: MINUTE_MS,
  fetch: async id => boardRows(await fetchDoc<PriceBoard>(`priceBoards/${id}`)),
});

/** By the series' id. */
export const historySource = defineSource<string, PriceHistory | null>({
  name: 'priceHistory',
  scope: 'public',
  keep: 30,
  fetch: async id =>
    isSeriesId(id) ? fetchDoc<PriceHistory>(`priceHistories/${id}`) : null,
});

/** The rows of all ten boards, for editors. */
export const everyRowSource = defineSource<null, PriceRow[]>({
  name: 'everyPriceRow',
  scope: 'public',
  fetch: async () =>
    (await fetchPage<PriceBoard>({ path: 'priceBoards' })).rows.flatMap(boardRows),
});
