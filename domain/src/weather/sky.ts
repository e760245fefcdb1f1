import type { Reading } from './forecast';

const WMO_CODES = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  rain: [61, 63],
  heavyRain: [65, 82],
  showers: [80, 81],
  ice: [56, 57, 66, 67, 71, 73, 75, 77, 85, 86],
  thunder: [95, 96, 97, 99],
};

export type Sky = keyof typeof WMO_CODES;

/** Null for a missing code, and for one that this release doesn't know. */
export function skyOf(code: Reading): Sky | null {
  const skies = Object.keys(WMO_CODES) as Sky[];
  return skies.find(sky => code !== null && WMO_CODES[sky].includes(code)) ?? null;
}
