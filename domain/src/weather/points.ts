import { FORMER_PROVINCES } from '../places';

import type { Point } from './forecast';
import type { Place } from '../places';

const KM_PER_DEGREE = 111;
const NEAR_KM = 200;

/** About a kilometre. Nothing finer leaves the phone or is kept on it. */
export function roundPoint({ lat, lon }: Point): Point {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}

/** Treats the ground as flat, which holds over a province. */
export function kmBetween(from: Point, to: Point): number {
  const narrowing = Math.cos((from.lat * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(from.lat - to.lat, (from.lon - to.lon) * narrowing);
}

/** The nearest of the 63 former provinces, which are smaller than today's. Null abroad. */
export function placeNear(point: Point): Place | null {
  const nearest = FORMER_PROVINCES.reduce((best, place) =>
    kmBetween(point, place) < kmBetween(point, best) ? place : best,
  );
  return kmBetween(point, nearest) <= NEAR_KM ? nearest : null;
}
