import { HOUR_MS } from '../dates';

import { ADVICE_HOURS, judge } from './advice';
import { conditionsAt, hoursLeft, readingsAfter, stampAt } from './hours';

import type { Conditions, Hours } from './forecast';

const SPRAY_HOURS = 48;

const LIMITS = {
  wind: { good: 4.2, avoid: 8 },
  temperature: { good: 30, avoid: 35 },
  deltaT: { least: 2, good: 8, avoid: 10 },
  dryHours: { good: 6, avoid: 3 },
};

/** Each reason with its rating. An hour takes the first that holds. */
const RATINGS = {
  night: 'night',
  rainSoon: 'avoid',
  heavyRain: 'avoid',
  strongWind: 'avoid',
  scorching: 'avoid',
  breezy: 'poor',
  unknown: 'unknown',
  rainLater: 'caution',
  hot: 'caution',
  dryAir: 'caution',
  dampAir: 'caution',
  fine: 'good',
} as const;

type SprayReason = keyof typeof RATINGS;

export type SprayRating = (typeof RATINGS)[SprayReason];

/** The hour that begins at `time`. */
export type SprayHour = Conditions & {
  time: number;
  rating: SprayRating;
  reason: SprayReason;
};

export type SprayWindow = { from: number; to: number };

/** Dry bulb less wet bulb, by Stull's approximation: how fast a droplet dries. */
export function deltaT(celsius: number, humidity: number): number {
  const wetBulb =
    celsius * Math.atan(0.151977 * Math.sqrt(humidity + 8.313659)) +
    Math.atan(celsius + humidity) -
    Math.atan(humidity - 1.676331) +
    0.00391838 * humidity ** 1.5 * Math.atan(0.023101 * humidity) -
    4.686035;
  return celsius - wetBulb;
}

const exceeds = (value: number | null, limit: number): boolean =>
  value !== null && value > limit;

function rateHour(hours: Hours, time: number, now: number): SprayHour {
  const conditions = conditionsAt(hours, time);
  const { temperature, humidity, wind, isDay } = conditions;
  const drying =
    temperature === null || humidity === null ? null : deltaT(temperature, humidity);
  const rain = readingsAfter(hours, 'rain', time, LIMITS.dryHours.good);
  // An hour answers to the advice that will stand then, and to today's while that lasts.
  const moments = time <= now + ADVICE_HOURS * HOUR_MS ? [time, now] : [time];
  const [rainAdvice, windAdvice] = (['rain', 'wind'] as const).map(rule =>
    moments.map(moment => judge(rule, hours, moment).state),
  );
  const holds: Record<SprayReason, boolean> = {
    night: isDay === 0,
    rainSoon: rain.slice(0, LIMITS.dryHours.avoid).some(mm => exceeds(mm, 0)),
    heavyRain: rainAdvice.includes('warns'),
    strongWind: windAdvice.includes('warns') || exceeds(wind, LIMITS.wind.avoid),
    scorching:
      exceeds(temperature, LIMITS.temperature.avoid) ||
      exceeds(drying, LIMITS.deltaT.avoid),
    breezy: exceeds(wind, LIMITS.wind.good),
    unknown:
      [drying, wind, isDay].includes(null) ||
      [...rainAdvice, ...windAdvice].includes('unknown'),
    rainLater: rain.some(mm => exceeds(mm, 0)),
    hot: exceeds(temperature, LIMITS.temperature.good),
    dryAir: exceeds(drying, LIMITS.deltaT.good),
    dampAir: drying !== null && drying < LIMITS.deltaT.least,
    fine: true,
  };
  const reason = (Object.keys(RATINGS) as SprayReason[]).find(each => holds[each])!;
  return { ...conditions, time, reason, rating: RATINGS[reason] };
}

/** The hour under way and those after it, as far as the forecast reaches. */
export function sprayHours(hours: Hours, now: number): SprayHour[] {
  const first = stampAt(hours, now);
  return Array.from({ length: Math.min(SPRAY_HOURS, hoursLeft(hours, now)) }, (_, step) =>
    rateHour(hours, first + step * HOUR_MS, now),
  );
}

/** Each unbroken run of good hours. */
export function sprayWindows(strip: SprayHour[]): SprayWindow[] {
  const windows: SprayWindow[] = [];
  for (const { time } of strip.filter(hour => hour.rating === 'good')) {
    const last = windows[windows.length - 1];
    if (last?.to === time) {
      last.to += HOUR_MS;
    } else {
      windows.push({ from: time, to: time + HOUR_MS });
    }
  }
  return windows;
}
