import { FORECAST_LIFE_MS } from '@duocmua/domain/weather';

import { call, defineSource } from '@/api';

import type { Forecast, GetForecast, Point } from '@duocmua/domain/weather';

export const forecastSource = defineSource<Point, Forecast>({
  name: 'forecast',
  // Its key is where someone has been.
  scope: 'personal',
  keep: 4,
  freshForMs: FORECAST_LIFE_MS,
  fetch: point => call<GetForecast>('getForecast', point),
});
