import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { daysAgo, priceRecord, priceTable } from '../support/prices';
import { setUpServer } from '../support/server';

const server = setUpServer();
const folder = mkdtempSync(join(tmpdir(), 'prices-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(content, ...flags) {
  const file = join(folder, 'prices.tsv');
  writeFileSync(file, content);
  // The environment holds the emulator's address.
  return spawnSync('npm', ['run', '-s', 'prices:import', '--', file, ...flags], {
    encoding: 'utf8',
    env: process.env,
  });
}

test('prints one JSON record a line', () => {
  const records = [priceRecord(1, 10_000), priceRecord(0, 10_500)];
  const { status, stdout } = run(`\ufeff${priceTable(records)}`);
  expect(status).toBe(0);
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual(
    records.map(record => ({
      id: `mekong_fertilizer_urea_kg_${record.recordedOn}`,
      ...record,
    })),
  );
});

test('exits 1, naming each bad row', () => {
  const table = priceTable([
    priceRecord(2, 10.5),
    priceRecord(1, 10_000),
    priceRecord(0, 10_000, { unit: 'bao' }),
  ]);
  expect(run(table)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(
      /^Row 2, price: “10.5” has a fraction.*\nRow 4, unit: Say what the bag weighs.*\n$/,
    ),
  });
});

test('says how to save a file that is not UTF-8', () => {
  const bytes = Buffer.from(`\ufeff${priceTable([])}`, 'utf16le');
  expect(run(bytes)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('CSV UTF-8'),
  });
});

test('publishes a jump only once it is confirmed', async () => {
  const table = priceTable([priceRecord(1, 10_000), priceRecord(0, 15_000)]);
  const publish = ['--publish', '--project', server.db.projectId];
  expect(run(table, ...publish)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Jump: Urea (kg, mekong), 15,000 on ${daysAgo(0)}`),
  });
  expect(await server.list('prices')).toEqual([]);

  expect(run(table, ...publish, '--confirm').stdout).toContain('2 new or changed');
  expect(await server.list('prices')).toMatchObject([
    { price: 10_000 },
    { price: 15_000 },
  ]);
});
