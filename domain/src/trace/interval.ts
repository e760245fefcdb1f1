import { shiftDay } from '../dates';

import type { TraceEvent } from './batch';
import type { Day } from '../dates';

export type Dated = Pick<TraceEvent, 'type' | 'date' | 'intervalDays' | 'removedAt'>;

/** A harvest before `clearOn`, the first day that the sprayings before it allow. */
export type EarlyHarvest = { harvestDate: Day; clearOn: Day };

export type IntervalFinding =
  | ({ status: 'early' } & EarlyHarvest)
  | { status: 'unknown' | 'sprayedAfter' | 'kept' | 'noSpraying' };

function standing(events: Dated[], type: Dated['type']): Dated[] {
  return events.filter(event => event.type === type && event.removedAt === null);
}

function harvestDays(harvestDate: Day, events: Dated[]): Day[] {
  return [harvestDate, ...standing(events, 'harvest').map(({ date }) => date)].sort();
}

/** Null where the interval wasn't given. */
export function clearDay({ date, intervalDays }: Dated): Day | null {
  return intervalDays === null ? null : shiftDay(date, intervalDays);
}

/** A spraying on the day of the harvest counts as before it. */
export function earlyHarvest(harvestDate: Day, events: Dated[]): EarlyHarvest | null {
  const clearOn = standing(events, 'spraying')
    .filter(({ date }) => date <= harvestDate)
    .flatMap(spraying => clearDay(spraying) ?? [])
    .sort()
    .at(-1);
  return clearOn && harvestDate < clearOn ? { harvestDate, clearOn } : null;
}

/** The first harvest that `event` makes, or would make, too early. */
export function earlyHarvestWith(
  event: Dated,
  harvestDate: Day,
  others: Dated[],
): EarlyHarvest | null {
  const day =
    event.type === 'harvest'
      ? event.date
      : harvestDays(harvestDate, others).find(each => earlyHarvest(each, [event]));
  return day ? earlyHarvest(day, [...others, event]) : null;
}

/** The worst that the record shows, over the batch's harvest date and each harvest event. */
export function intervalFinding(harvestDate: Day, events: Dated[]): IntervalFinding {
  const sprayings = standing(events, 'spraying');
  const harvests = harvestDays(harvestDate, events);
  const [early] = harvests.flatMap(day => earlyHarvest(day, events) ?? []);
  if (early) {
    return { status: 'early', ...early };
  }
  if (sprayings.some(({ intervalDays }) => intervalDays === null)) {
    return { status: 'unknown' };
  }
  if (sprayings.some(({ date }) => harvests.every(day => day < date))) {
    return { status: 'sprayedAfter' };
  }
  return { status: sprayings.length > 0 ? 'kept' : 'noSpraying' };
}
