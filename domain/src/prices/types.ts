import type { Day } from '../dates';
import type { RegionCode } from '../places';

export const PRICE_CATEGORIES = ['fertilizer', 'produce'] as const;

export type PriceCategory = (typeof PRICE_CATEGORIES)[number];

/** `item` is an id in the catalogue, or the name of an item that an editor added. */
export type ItemRef = { category: PriceCategory; item: string };

/** What one row of a board, and one history, is about. */
export type Series = ItemRef & { unit: string; regionCode: RegionCode };

/** In whole đồng. Where there is a low and a high, `price` is their midpoint. */
export type Quote = { price: number; low: number | null; high: number | null };

export type PricePoint = Quote & { recordedOn: Day; source: string };

export type PriceRecord = Series & PricePoint;

/** A record beside the one before it. */
export type PriceRow = PriceRecord & {
  id: string;
  previous: Pick<PricePoint, 'price' | 'recordedOn'> | null;
};

/** `priceBoards/{boardId}`: the latest record of each series, by the series' id. */
export type PriceBoard = { rows: Record<string, PriceRow> };

/** `priceHistories/{seriesId}`: oldest first, and never empty. */
export type PriceHistory = Series & { points: PricePoint[] };
