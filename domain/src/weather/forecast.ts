import type { Call } from '../calls';
import type { Day } from '../dates';

export type Point = { lat: number; lon: number };

/** Null is unknown, never zero. Units are °C, %, mm and m/s; `code` is the WMO's. */
export type Reading = number | null;

export type Conditions = Record<
  'temperature' | 'humidity' | 'wind' | 'code' | 'isDay',
  Reading
>;

/** `rain` is what fell in the hour before its stamp; the rest hold at the stamp. */
export type Measure = keyof Conditions | 'rain';

/** One column a measure, a quarter of the bytes of rows. Stamps are hourly from `start`. */
export type Hours = { start: number } & Record<Measure, Reading[]>;

export type ForecastDay = { day: Day } & Record<
  'code' | 'low' | 'high' | 'rain' | 'wind',
  Reading
>;

export type Series = {
  current: Conditions | null;
  hours: Hours;
  days: ForecastDay[];
};

export type Forecast = Series & { fetchedAt: number };

export type GetForecast = Call<'getForecast', Point, Forecast>;
