/** A calendar date in Vietnam, as `YYYY-MM-DD`. It sorts as text and has no time zone. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Vietnam keeps UTC+7 all year.
const OFFSET_MS = 7 * HOUR_MS;

const wallClock = (time: number): string => new Date(time + OFFSET_MS).toISOString();

export function dayOf(time: number): Day {
  return wallClock(time).slice(0, 10);
}

/** The moment at which a day begins in Vietnam. */
export function dayStart(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`) - OFFSET_MS;
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(dayStart(day) + days * DAY_MS);
}

export function daysBetween(from: Day, to: Day): number {
  return (dayStart(to) - dayStart(from)) / DAY_MS;
}

export function isDay(text: string): boolean {
  const start = /^\d{4}-\d\d-\d\d$/.test(text) ? dayStart(text) : NaN;
  return !Number.isNaN(start) && dayOf(start) === text;
}

/** `08/01/2027`, in both languages, as Vietnam writes dates. */
export function formatDay(day: Day): string {
  return day.split('-').reverse().join('/');
}

export function formatClock(time: number): string {
  return wallClock(time).slice(11, 16);
}

export function formatMoment(time: number): string {
  return `${formatClock(time)} ${formatDay(dayOf(time))}`;
}
