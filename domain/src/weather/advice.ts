import { known, readingsAfter } from './hours';

import type { Hours, Reading } from './forecast';

export const ADVICE_HOURS = 24;

export type AdviceRule = 'rain' | 'wind' | 'humidity';

/** `figure` is the rain in mm, the top wind in m/s or the most humid hours in a row. */
export type Finding = { rule: AdviceRule } & (
  { state: 'warns' | 'clear'; figure: number } | { state: 'unknown'; figure: null }
);

type Rule = { measure(readings: Reading[]): number; warns(figure: number): boolean };

function totalRain(readings: Reading[]): number {
  // A hundred tenths of a millimetre add up to just under 10 in floating point.
  return Math.round(known(readings).reduce((sum, mm) => sum + mm, 0) * 1000) / 1000;
}

function longestHumidRun(readings: Reading[]): number {
  let run = 0;
  let longest = 0;
  for (const humidity of readings) {
    run = humidity !== null && humidity >= 90 ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
}

const RULES: Record<AdviceRule, Rule> = {
  rain: { measure: totalRain, warns: mm => mm >= 10 },
  wind: { measure: readings => Math.max(...known(readings)), warns: speed => speed > 8 },
  humidity: { measure: longestHumidRun, warns: run => run >= 6 },
};

/** Over the 24 stamps after `now`. Known hours can prove a warning, but a gap never clears. */
export function judge(rule: AdviceRule, hours: Hours, now: number): Finding {
  const readings = readingsAfter(hours, rule, now, ADVICE_HOURS);
  const figure = RULES[rule].measure(readings);
  if (RULES[rule].warns(figure)) {
    return { rule, state: 'warns', figure };
  }
  return readings.includes(null)
    ? { rule, state: 'unknown', figure: null }
    : { rule, state: 'clear', figure };
}

export function adviceFor(hours: Hours, now: number): Finding[] {
  return (Object.keys(RULES) as AdviceRule[]).map(rule => judge(rule, hours, now));
}
