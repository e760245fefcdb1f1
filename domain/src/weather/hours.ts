import { HOUR_MS } from '../dates';

import type { Conditions, Hours, Measure, Reading } from './forecast';

const indexAt = ({ start }: Hours, time: number): number =>
  Math.floor((time - start) / HOUR_MS);

export const known = (readings: Reading[]): number[] =>
  readings.filter(reading => reading !== null);

/** The last stamp at or before `time`. */
export function stampAt(hours: Hours, time: number): number {
  return hours.start + indexAt(hours, time) * HOUR_MS;
}

/** How many stamps lie strictly after `time`. */
export function hoursLeft(hours: Hours, time: number): number {
  return Math.max(0, hours.rain.length - 1 - indexAt(hours, time));
}

/** The `count` stamps strictly after `time`. Those past the series' end are unknown. */
export function readingsAfter(
  hours: Hours,
  measure: Measure,
  time: number,
  count: number,
): Reading[] {
  const first = indexAt(hours, time) + 1;
  return Array.from({ length: count }, (_, step) => hours[measure][first + step] ?? null);
}

export function conditionsAt(hours: Hours, time: number): Conditions {
  const read = (measure: Measure): Reading =>
    hours[measure][indexAt(hours, time)] ?? null;
  return {
    temperature: read('temperature'),
    humidity: read('humidity'),
    wind: read('wind'),
    code: read('code'),
    isDay: read('isDay'),
  };
}
