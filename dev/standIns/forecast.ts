import { DAY_MS, dayOf, dayStart, formatClock, HOUR_MS } from '@duocmua/domain/dates';

import { json } from './route';

import type { Route } from './route';

/** A made-up week, which repeats. Rain, in mm an hour, falls from 14:00 to 17:00. */
const WEEK = [
  { code: 1, rain: 0, wind: 3.4, humidity: 86, warmth: 1 },
  { code: 2, rain: 0, wind: 3.9, humidity: 88, warmth: 0 },
  { code: 2, rain: 0, wind: 4.8, humidity: 96, warmth: -0.6 },
  { code: 95, rain: 6.2, wind: 6.5, humidity: 97, warmth: -2 },
  { code: 80, rain: 0.8, wind: 3.6, humidity: 93, warmth: -1 },
  { code: 0, rain: 0, wind: 3.1, humidity: 84, warmth: 2 },
  { code: 3, rain: 0, wind: 8.6, humidity: 85, warmth: -1 },
];

const UNITS = {
  temperature_2m: '°C',
  temperature_2m_min: '°C',
  temperature_2m_max: '°C',
  precipitation: 'mm',
  precipitation_sum: 'mm',
  wind_speed_10m: 'm/s',
  wind_speed_10m_max: 'm/s',
};

type Row = Record<string, number>;

const tenths = (value: number): number => Math.round(value * 10) / 10;
const stamp = (time: number): string => `${dayOf(time)}T${formatClock(time)}`;
const steps = (start: number, count: number, step: number): number[] =>
  Array.from({ length: count }, (_, index) => start + index * step);

function hourRow(lat: number, time: number): Row {
  const midnight = dayStart(dayOf(time));
  const hour = (time - midnight) / HOUR_MS;
  const day = WEEK[(Math.ceil(midnight / DAY_MS) + Math.round(Math.abs(lat)) + 3) % 7];
  // From 0 at 02:00 to 1 at 14:00.
  const heat = (1 + Math.cos(((hour - 14) * Math.PI) / 12)) / 2;
  const isWet = day.rain > 0 && hour > 14 && hour <= 17;
  return {
    temperature_2m: tenths(29 - Math.abs(lat) / 2 + day.warmth + 7 * heat),
    relative_humidity_2m: Math.round(day.humidity - 26 * heat),
    wind_speed_10m: tenths(day.wind * (0.3 + 0.7 * heat)),
    precipitation: isWet ? day.rain : 0,
    weather_code: isWet ? day.code : Math.min(day.code, 3),
    is_day: Number(hour >= 6 && hour < 18),
  };
}

function dayRow(lat: number, midnight: number): Row {
  const hours = columns(steps(midnight, 24, HOUR_MS).map(time => hourRow(lat, time)));
  return {
    weather_code: Math.max(...hours.weather_code),
    temperature_2m_min: Math.min(...hours.temperature_2m),
    temperature_2m_max: Math.max(...hours.temperature_2m),
    precipitation_sum: tenths(hours.precipitation.reduce((sum, mm) => sum + mm)),
    wind_speed_10m_max: Math.max(...hours.wind_speed_10m),
  };
}

function columns(rows: Row[]): Record<string, number[]> {
  return Object.fromEntries(
    Object.keys(rows[0]).map(name => [name, rows.map(row => row[name])]),
  );
}

/** Made-up weather in the Open-Meteo protocol, as our client asks for it. */
export const forecastRoute: Route = ({ path, query }) => {
  const lat = Number(query.get('latitude') ?? NaN);
  if (path !== '/v1/forecast' || Number.isNaN(lat)) {
    return json({ error: true, reason: 'Ask /v1/forecast with a latitude' }, 400);
  }
  const now = Date.now();
  const days = steps(dayStart(dayOf(now)), WEEK.length, DAY_MS);
  const hours = steps(days[0], 24 * days.length, HOUR_MS);
  return json({
    utc_offset_seconds: 7 * 3600,
    current_units: UNITS,
    current: { time: stamp(now), ...hourRow(lat, now) },
    hourly_units: UNITS,
    hourly: { time: hours.map(stamp), ...columns(hours.map(time => hourRow(lat, time))) },
    daily_units: UNITS,
    daily: { time: days.map(dayOf), ...columns(days.map(day => dayRow(lat, day))) },
  });
};
