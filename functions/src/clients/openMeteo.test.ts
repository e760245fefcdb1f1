import { adviceFor } from '@duocmua/domain/weather';
import fc from 'fast-check';

import { setUpLocalServer } from '../../../test/support/localServer';

import { openMeteo } from './openMeteo';
import { readReply } from './openMeteoReply';

const server = setUpLocalServer();
const TIMES = ['2027-01-08T14:00', '2027-01-08T15:00'];

// These replies are made up.
const reply = (hourly, hourly_units = {}) =>
  JSON.stringify({
    utc_offset_seconds: 25200,
    hourly: { time: TIMES, ...hourly },
    hourly_units: { precipitation: 'mm', ...hourly_units },
  });

function answered(body, status = 200) {
  server.answers.push({ status, body });
  return openMeteo(server).at({ lat: 10.03, lon: 105.78 });
}

test("asks for seven of Vietnam's days, with wind in m/s", async () => {
  await answered(reply({ precipitation: [0, 0] }));
  const { pathname, searchParams } = new URL(server.received[0].url, server.url);
  expect(pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(searchParams)).toMatchObject({
    latitude: '10.03',
    longitude: '105.78',
    timezone: 'Asia/Ho_Chi_Minh',
    wind_speed_unit: 'ms',
    forecast_days: '7',
    hourly: expect.stringContaining('relative_humidity_2m'),
  });
});

test('applies the offset, and keeps a null or a missing series unknown', async () => {
  expect(await answered(reply({ precipitation: [0, null] }))).toMatchObject({
    current: null,
    hours: { start: Date.UTC(2027, 0, 8, 7), rain: [0, null], wind: [null, null] },
    days: [],
  });
});

test.each([
  [20, 'km/h', false],
  [28.8, 'km/h', false],
  [30, 'km/h', true],
  [8.1, 'm/s', true],
])('wind of %d %s: avoid spraying is %s', (speed, unit, warns) => {
  const { hours } = readReply(
    reply({ wind_speed_10m: [0, speed] }, { wind_speed_10m: unit }),
  );
  const wind = adviceFor(hours, hours.start).find(({ rule }) => rule === 'wind');
  expect(wind.state === 'warns').toBe(warns);
});

test.each([
  ['{"hourly":{"precipitation":[nan]}}', 'is not a forecast'],
  ['<html>Bad gateway</html>', 'is not a forecast'],
  [`[${reply({})}]`, 'is not a forecast'],
  ['{"utc_offset_seconds":0}', 'has no hourly data'],
  [reply({}), 'has no hourly data'],
  [reply({ windspeed_10m: [1, 2] }), 'uses the names of 2021'],
  [reply({ precipitation: [1] }), 'no number for each time in hourly.precipitation'],
  [reply({ precipitation: [1, '2'] }), 'no number for each time'],
  [reply({ precipitation: [1, 2] }, { precipitation: 'inch' }), 'precipitation in inch'],
  [reply({ wind_speed_10m: [1, 2] }), 'wind_speed_10m in no unit'],
  [reply({ time: [TIMES[0], TIMES[0]], precipitation: [1, 2] }), 'not an hour apart'],
])('refuses %s', async (body, reason) => {
  await expect(answered(body)).rejects.toThrow(reason);
});

test('a refusal is an error', async () => {
  await expect(answered('{"error":true}', 400)).rejects.toThrow(
    'The forecast server answered 400',
  );
});

test('any run of tenths and nulls is read back as it was sent', () => {
  const tenths = fc.option(fc.nat(2000).map(value => value / 10));
  fc.assert(
    fc.property(fc.tuple(tenths, tenths), precipitation => {
      expect(readReply(reply({ precipitation })).hours.rain).toEqual(precipitation);
    }),
    { seed: 5 },
  );
});
