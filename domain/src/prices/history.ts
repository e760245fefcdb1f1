import { shiftDay } from '../dates';

import { recordId, seriesIdOf } from './ids';
import { PRICE_LIMITS } from './limits';

import type { Day } from '../dates';
import type { PriceHistory, PricePoint, PriceRow, Series } from './types';

export function seriesOf({ category, item, unit, regionCode }: Series): Series {
  return { category, item, unit, regionCode };
}

export function pointOf({
  price,
  low,
  high,
  recordedOn,
  source,
}: PricePoint): PricePoint {
  return { price, low, high, recordedOn, source };
}

export function isSamePoint(one: PricePoint, other: PricePoint): boolean {
  return (['price', 'low', 'high', 'recordedOn', 'source'] as const).every(
    field => one[field] === other[field],
  );
}

/** The first of the 90 days that end on `lastDay`. */
function windowStart(lastDay: Day): Day {
  return shiftDay(lastDay, 1 - PRICE_LIMITS.historyDays);
}

/** The points of the 90 days up to the latest one. */
export function chartedPoints(points: PricePoint[]): PricePoint[] {
  const latest = points.at(-1);
  const start = latest ? windowStart(latest.recordedOn) : '';
  return points.filter(point => point.recordedOn >= start);
}

/** What a history keeps: the charted points, and the one that the first of them follows. */
export function keptPoints(points: PricePoint[]): PricePoint[] {
  return points.slice(-chartedPoints(points).length - 1);
}

function rowAt(history: PriceHistory, index: number, id: string): PriceRow {
  const before = history.points[index - 1];
  return {
    id,
    ...seriesOf(history),
    ...history.points[index],
    previous: before ? { price: before.price, recordedOn: before.recordedOn } : null,
  };
}

/** A series' row on its board. */
export function latestRow(history: PriceHistory): PriceRow {
  return rowAt(history, history.points.length - 1, seriesIdOf(history));
}

/** The charted records, newest first. */
export function historyRows(history: PriceHistory): PriceRow[] {
  const seriesId = seriesIdOf(history);
  return history.points
    .map((point, index) => rowAt(history, index, recordId(seriesId, point.recordedOn)))
    .slice(-chartedPoints(history.points).length)
    .reverse();
}

/** Of equal prices, the latest. */
export function extremesOf(
  points: PricePoint[],
): Record<'lowest' | 'highest', PricePoint> {
  return {
    lowest: points.reduce((best, point) => (point.price <= best.price ? point : best)),
    highest: points.reduce((best, point) => (point.price >= best.price ? point : best)),
  };
}
