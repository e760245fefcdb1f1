import { HOUR_MS } from '../dates';

/** How long a forecast is used before it is asked for again, on the phone and the server. */
export const FORECAST_LIFE_MS = HOUR_MS;

export const FORECAST_DAYS = 7;
