import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';

import { adviceFor, sprayHours, sprayWindows } from '@duocmua/domain/weather';

import { openMeteo } from '../../functions/src/clients/openMeteo';
import { LOOPBACK, originOf } from '../ports';

import type { Series } from '@duocmua/domain/weather';
import type { AddressInfo } from 'node:net';

const folder = process.argv[2];
assert(folder, 'Usage: tsx dev/forecasts/checkRecordings.ts FOLDER');

// The figures of the recordings' SOURCES.md: rain, top wind and humid hours in a row.
const EXPECTED = [
  ['singapore-10day', '2026-11-10T17:45+08:00', [7.6, 3.08, null], []],
  ['singapore-10day', '2026-11-12T00:00+08:00', [9.9, 3.17, null], []],
  ['singapore-10day', '2026-11-15T00:00+08:00', [23, 2.72, null], ['rain']],
  ['bratislava-10day-complete', '2026-11-10T10:00+01:00', [1.4, 4.14, 10], ['humidity']],
  [
    'bratislava-10day-complete',
    '2026-11-13T00:00+01:00',
    [26.2, 6.89, 6],
    ['rain', 'humidity'],
  ],
  ['bratislava-10day-complete', '2026-11-15T00:00+01:00', [0, 5.92, 5], []],
] as const;

/** Serves a recording to the real client. */
async function replay(name: string): Promise<Series> {
  const recording = readFileSync(path.join(folder, `${name}.json`));
  const server = createServer((_request, response) => response.end(recording));
  await once(server.listen(0, LOOPBACK), 'listening');
  const url = originOf((server.address() as AddressInfo).port);
  try {
    return await openMeteo({ url }).at({ lat: 0, lon: 0 });
  } finally {
    server.close().closeAllConnections();
  }
}

for (const [name, now, figures, warnings] of EXPECTED) {
  test(`${name} at ${now}`, async () => {
    const advice = adviceFor((await replay(name)).hours, Date.parse(now));
    assert.deepEqual(
      advice.map(({ figure }) => figure),
      figures,
    );
    assert.deepEqual(
      advice.filter(({ state }) => state === 'warns').map(({ rule }) => rule),
      warnings,
    );
  });
}

test('current conditions are converted, and no hour is good without humidity', async () => {
  const { current, hours, days } = await replay('singapore-10day');
  const expected = { temperature: 27.1, humidity: 84, wind: 2.19, code: 3, isDay: 1 };
  assert.deepEqual(current, expected);
  assert.deepEqual([days.length, days[0].day, days[0].wind], [10, '2026-11-10', null]);
  assert.deepEqual(sprayWindows(sprayHours(hours, hours.start)), []);
});

test('a null tail stays unknown', async () => {
  const { hours, days } = await replay('enschede-null-tail');
  assert.deepEqual(hours.temperature, [null, null, null, null]);
  assert.deepEqual([days[0].high, days[1].high, days[1].code], [18.3, null, null]);
  assert(adviceFor(hours, hours.start).every(({ state }) => state === 'unknown'));
});

test('variables that were not asked for are passed over', async () => {
  const { current, hours, days } = await replay('enschede-all-variables');
  assert.deepEqual([current?.temperature, hours.rain.length, days.length], [17.7, 3, 3]);
});

test('a reply with no hourly data is an error', () =>
  assert.rejects(replay('da-lat-daily-only'), /has no hourly data/));

test('a reply under the names of 2021 is an error', () =>
  assert.rejects(replay('berlin-2021-old-names'), /uses the names of 2021/));
