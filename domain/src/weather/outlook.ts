import { dayOf } from '../dates';

import { adviceFor } from './advice';
import { conditionsAt, hoursLeft } from './hours';
import { FORECAST_DAYS, FORECAST_LIFE_MS } from './limits';

import type { Finding } from './advice';
import type { Conditions, Forecast, ForecastDay, Hours } from './forecast';

export type Outlook = {
  now: number;
  fetchedAt: number;
  /** Older than the server's cache and the phone's can explain. */
  isOld: boolean;
  current: Conditions;
  advice: Finding[];
  hours: Hours;
  /** From today on. */
  days: ForecastDay[];
};

/** What a forecast of any age still says about `now` and later. Null once it has run out. */
export function outlookAt(forecast: Forecast, now: number): Outlook | null {
  const { current, hours, days, fetchedAt } = forecast;
  if (hoursLeft(hours, now) === 0) {
    return null;
  }
  const age = now - fetchedAt;
  return {
    now,
    fetchedAt,
    isOld: age > 2 * FORECAST_LIFE_MS,
    current: current && age < FORECAST_LIFE_MS ? current : conditionsAt(hours, now),
    advice: adviceFor(hours, now),
    hours,
    days: days.filter(({ day }) => day >= dayOf(now)).slice(0, FORECAST_DAYS),
  };
}
