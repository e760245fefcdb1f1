import { sweepJob } from '../core';

import { getForecast, WEATHER_CACHE } from './getForecast';

import type { Feature } from '../core';

export const weather: Feature = {
  callables: [getForecast],
  jobs: { sweepForecasts: sweepJob(WEATHER_CACHE) },
  holdings: [{ collection: WEATHER_CACHE, links: [] }],
};
