import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp from 'sharp';

const RULED_PAPER = Buffer.from(`
  <svg xmlns="http://www.w3.org/2000/svg" width="480" height="640">
    <pattern id="lines" width="30" height="30" patternUnits="userSpaceOnUse">
      <rect width="30" height="30" fill="#eee" stroke="#24a" stroke-width="2"/>
    </pattern>
    <rect width="480" height="640" fill="url(#lines)"/>
  </svg>`);

const folder = mkdtempSync(join(tmpdir(), 'predict-'));

beforeAll(() => sharp(RULED_PAPER).toFile(join(folder, 'paper.webp')));
afterAll(() => rmSync(folder, { recursive: true }));

function predict(csv) {
  const manifest = join(folder, 'manifest.csv');
  writeFileSync(manifest, csv);
  return spawnSync('npm', ['run', '-s', 'model:predict', '--', manifest], {
    encoding: 'utf8',
  });
}

it('prints a line for each row, from the committed model', () => {
  const { stdout, status } = predict(
    '\ufeffpath,crop\r\npaper.webp,other\r\npaper.webp,other\r\npaper.webp,mango\r\n',
  );
  const [asRice, asCoffee, mango] = stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));

  expect(status).toBe(0);
  expect([asRice.outcome, asCoffee.outcome]).toEqual(['unsure', 'unsure']);
  expect(asRice.ranked.map(({ label }) => label)).toContain('blast');
  expect(asCoffee.ranked.map(({ label }) => label)).toContain('phoma-leaf-spot');
  expect(asRice.ranked.reduce((sum, { confidence }) => sum + confidence, 0)).toBeCloseTo(
    1,
  );
  expect(mango).toEqual({ path: 'paper.webp', outcome: 'unsure', ranked: [] });
});

it.each([
  ['path\npaper.webp', 'row 1: no "crop"'],
  ['path,crop\nlost.jpg,rice', 'lost.jpg'],
])('says what is wrong with %j', (csv, message) => {
  expect(predict(csv)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});
