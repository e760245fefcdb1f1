import { DAY_MS } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import { FORECAST_LIFE_MS, outlookAt, roundPoint } from '@duocmua/domain/weather';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { callable, fromSnapshot, refusal } from '../core';

import type { Services } from '../core';
import type { Forecast, GetForecast, Point } from '@duocmua/domain/weather';

export const WEATHER_CACHE = 'weatherCache';

/** How long an entry stays to be served while the forecast server is down. */
const KEPT_MS = 3 * DAY_MS;

/** Nothing here says who asked. */
type Entry = { key: string; fetchedAt: number; expires: number; series: string };

const forecastIn = ({ series, fetchedAt }: Entry): Forecast => ({
  ...JSON.parse(series),
  fetchedAt,
});

async function renew(
  { db, clock, forecast }: Services,
  key: string,
  point: Point,
): Promise<Forecast> {
  const series = await forecast.at(point);
  const fetchedAt = clock.now();
  const fresh = { ...series, fetchedAt };
  // A server whose models have stopped arriving answers with nulls, or with hours long past.
  if (!outlookAt(fresh, fetchedAt)?.advice.some(({ state }) => state !== 'unknown')) {
    throw new Error("The forecast server's reply says nothing of the next 24 hours");
  }
  await db
    .collection(WEATHER_CACHE)
    .doc(key)
    .set({
      key,
      series: JSON.stringify(series),
      fetchedAt: new Date(fetchedAt),
      expires: new Date(fetchedAt + FORECAST_LIFE_MS),
      discardAt: new Date(fetchedAt + KEPT_MS),
    });
  return fresh;
}

export const getForecast = callable<GetForecast>({
  name: 'getForecast',
  access: 'guest',
  input: z
    .object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) })
    .transform(roundPoint),
  // A carrier puts many guests behind one address.
  limit: { max: 300, per: 'hour' },
  async handle(point, context) {
    const key = `${point.lat.toFixed(2)},${point.lon.toFixed(2)}`;
    const last = fromSnapshot<Entry>(
      await context.db.collection(WEATHER_CACHE).doc(key).get(),
    );
    if (last && context.clock.now() < last.expires) {
      return forecastIn(last);
    }
    try {
      return await renew(context, key, point);
    } catch (error) {
      // A request's log has its caller's address, so the position stays out of it.
      logger.warn(`No new forecast: ${error}`);
      if (!last) {
        throw refusal('unavailable', fault('weather.serverDown'));
      }
      return forecastIn(last);
    }
  },
});
