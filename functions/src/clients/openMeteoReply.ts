import { HOUR_MS, isDay } from '@duocmua/domain/dates';
import { z } from 'zod';

import type { Reading, Series } from '@duocmua/domain/weather';

const CONDITIONS = {
  temperature: 'temperature_2m',
  humidity: 'relative_humidity_2m',
  wind: 'wind_speed_10m',
  code: 'weather_code',
  isDay: 'is_day',
};

/** The protocol's name for each of our fields, by section. */
export const VARIABLES = {
  current: CONDITIONS,
  hourly: { ...CONDITIONS, rain: 'precipitation' },
  daily: {
    code: 'weather_code',
    low: 'temperature_2m_min',
    high: 'temperature_2m_max',
    rain: 'precipitation_sum',
    wind: 'wind_speed_10m_max',
  },
};

type Section = keyof typeof VARIABLES;

const NAMES_OF_2021 = ['windspeed_10m', 'relativehumidity_2m', 'weathercode'];

/** What turns each unit that a variable may come in into ours, by the variable's prefix. */
const FACTORS: Record<string, Record<string, number>> = {
  wind: { 'm/s': 1, 'km/h': 1 / 3.6 },
  temperature: { '°C': 1 },
  precipitation: { mm: 1 },
};

const reading = z.number().nullable();
const units = z.record(z.string(), z.string()).optional();
const table = z.looseObject({ time: z.array(z.string()) }).optional();
const replySchema = z.object({
  utc_offset_seconds: z.number(),
  current: z.looseObject({}).optional(),
  current_units: units,
  hourly: table,
  hourly_units: units,
  daily: table,
  daily_units: units,
});

type Reply = z.infer<typeof replySchema>;

const badReply = (why: string): Error => new Error(`The forecast server's reply ${why}`);

function parse(text: string): Reply {
  try {
    return replySchema.parse(JSON.parse(text));
  } catch {
    throw badReply('is not a forecast');
  }
}

function column(reply: Reply, section: Section, name: string, length: number): Reading[] {
  const given = [reply[section]?.[name] ?? Array(length).fill(null)].flat();
  const { data: values } = z.array(reading).length(length).safeParse(given);
  if (!values) {
    throw badReply(`has no number for each time in ${section}.${name}`);
  }
  const unit = reply[`${section}_units`]?.[name] ?? 'no unit';
  const factors = FACTORS[name.split('_')[0]];
  const factor = factors ? factors[unit] : 1;
  if (!factor && values.some(value => value !== null)) {
    throw badReply(`gives ${section}.${name} in ${unit}`);
  }
  return values.map(value => value && Math.round(value * factor * 100) / 100);
}

function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  change: (value: From) => To,
): Record<Key, To> {
  return Object.fromEntries(
    Object.entries<From>(record).map(([key, value]) => [key, change(value)]),
  ) as Record<Key, To>;
}

function readHours(reply: Reply): Series['hours'] {
  const { hourly, utc_offset_seconds: offset } = reply;
  if (!hourly?.time.length) {
    throw badReply('has no hourly data');
  }
  const oldName = NAMES_OF_2021.find(name => name in hourly);
  if (oldName) {
    throw badReply(`uses the names of 2021, such as ${oldName}`);
  }
  if (!Object.values(VARIABLES.hourly).some(name => name in hourly)) {
    throw badReply('has no hourly data');
  }
  // A stamp is local time and carries no offset.
  const times = hourly.time.map(stamp => Date.parse(`${stamp}Z`) - offset * 1000);
  if (!times.every((time, index) => time === times[0] + index * HOUR_MS)) {
    throw badReply('has times that are not an hour apart');
  }
  return {
    start: times[0],
    ...mapValues(VARIABLES.hourly, name => column(reply, 'hourly', name, times.length)),
  };
}

/** A missing series is read as unknown. A reply that could be misread is an error. */
export function readReply(text: string): Series {
  const reply = parse(text);
  const hours = readHours(reply);
  const days = reply.daily?.time ?? [];
  const daily = mapValues(VARIABLES.daily, name =>
    column(reply, 'daily', name, days.length),
  );
  if (!days.every(isDay)) {
    throw badReply('has days that are not dates');
  }
  return {
    current: reply.current
      ? mapValues(VARIABLES.current, name => column(reply, 'current', name, 1)[0])
      : null,
    hours,
    days: days.map((day, index) => ({
      day,
      ...mapValues(daily, values => values[index]),
    })),
  };
}
