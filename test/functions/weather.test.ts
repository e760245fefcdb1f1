import { DAY_MS, HOUR_MS } from '@duocmua/domain/dates';
import * as logger from 'firebase-functions/logger';

import { forecastRoute } from '../../dev/standIns/forecast';
import { openMeteo } from '../../functions/src/clients';
import { setUpLocalServer } from '../support/localServer';
import { setUpServer } from '../support/server';

jest.mock('firebase-functions/logger');

const upstream = setUpLocalServer();
const forecast = { at: point => openMeteo(upstream).at(point) };
const server = setUpServer({ forecast });
const CAN_THO = { lat: 10.03, lon: 105.78 };

const goodReply = () =>
  forecastRoute({ path: '/v1/forecast', query: new URLSearchParams('latitude=10') });

function ask(point = CAN_THO, member = null, answer = goodReply()) {
  upstream.answers = [answer];
  return server.call('getForecast', point, member);
}

function nullReply() {
  const reply = JSON.parse(goodReply().body);
  const { time } = reply.hourly;
  return JSON.stringify({
    ...reply,
    hourly: { time, precipitation: time.map(() => null) },
  });
}

server.testGuards('getForecast', {
  valid: CAN_THO,
  role: 'guest',
  malformed: [
    { lat: 91, lon: 0 },
    { lat: 0, lon: -181 },
    { lat: '10', lon: '105' },
    null,
  ],
});

test('a guest gets seven days, and neighbours share them for an hour', async () => {
  const first = await ask();
  expect([first.days.length, first.hours.rain.length]).toEqual([7, 168]);

  server.clock.advance(HOUR_MS - 1);
  expect(await ask({ lat: 10.0349, lon: 105.7751 })).toEqual(first);
  expect(upstream.received).toHaveLength(1);

  server.clock.advance(1);
  expect((await ask()).fetchedAt).toBe(first.fetchedAt + HOUR_MS);
});

test('neither the cache nor the forecast server learns who asked, or exactly where', async () => {
  const member = await server.makeMember();
  await ask({ lat: 10.034567, lon: 105.781234 }, member);
  const [entry] = await server.list('weatherCache');
  expect(Object.keys(entry).sort()).toEqual(
    ['discardAt', 'expires', 'fetchedAt', 'id', 'key', 'series'].sort(),
  );
  expect(entry.id).toBe('10.03,105.78');
  expect(upstream.received[0].url).toContain('latitude=10.03&longitude=105.78&');
  const traces = [entry, upstream.received, await server.list('rateLimits')];
  expect(JSON.stringify(traces)).not.toContain(member.id);
});

test.each([
  ['a refusal', () => ({ status: 503 })],
  ['a reply that is not JSON', () => ({ status: 200, body: '{"hourly":nan}' })],
  ['a reply of nulls', () => ({ status: 200, body: nullReply() })],
])('after %s the last forecast is served with its age', async (_case, answer) => {
  const last = await ask();
  server.clock.advance(5 * HOUR_MS);
  expect(await ask(CAN_THO, null, answer())).toEqual(last);
  expect(upstream.received).toHaveLength(2);
  expect(JSON.stringify(logger.warn.mock.calls)).not.toContain('105.78');
});

test('after a timeout the last forecast is served, and none is invented', async () => {
  const last = await ask();
  server.clock.advance(2 * HOUR_MS);
  jest.spyOn(forecast, 'at').mockRejectedValue(new DOMException('', 'TimeoutError'));
  expect(await ask()).toEqual(last);
  expect(await server.refusal('getForecast', { lat: 21, lon: 105.7 }, null)).toEqual({
    code: 'unavailable',
    fault: 'weather.serverDown',
  });
});

test('an address gets 300 forecasts an hour', async () => {
  await ask();
  const [counter] = await server.list('rateLimits');
  await server.write(`rateLimits/${counter.id}`, { count: 299 });
  await ask();
  expect((await server.refusal('getForecast', CAN_THO, null)).code).toBe(
    'resource-exhausted',
  );
});

test('an entry is swept three days after it was fetched', async () => {
  await ask();
  server.clock.advance(HOUR_MS);
  await ask({ lat: 21, lon: 105.7 });
  server.clock.advance(3 * DAY_MS - HOUR_MS);
  await server.runJob('sweepForecasts');
  expect((await server.list('weatherCache')).map(({ id }) => id)).toEqual([
    '21.00,105.70',
  ]);
});
