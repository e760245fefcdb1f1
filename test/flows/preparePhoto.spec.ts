import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import sharp from 'sharp';

import { testPhoto } from '../support/photo';
import { distanceFromUpright } from '../support/upright';

// The server encodes a photo again, so only here can we see the bytes that leave the phone.
const SCRIPT = `
  import { images } from './dev/browser/images';
  import { preparePhoto } from './src/features/photos/services/preparePhoto';
  window.prepare = base64 => preparePhoto(images, 'data:;base64,' + base64);`;

test.beforeEach(async ({ page }) => {
  const { outputFiles } = buildSync({
    stdin: { contents: SCRIPT, resolveDir: '.' },
    bundle: true,
    write: false,
  });
  await page.addScriptTag({ content: outputFiles[0].text });
});

async function prepare(page, photo) {
  const result = await page.evaluate(
    base64 => window.prepare(base64),
    photo.toString('base64'),
  );
  return result.ok ? Buffer.from(result.value, 'base64') : result.fault;
}

for (const [orientation, ...size] of [
  [6, 1200, 1600],
  [8, 1200, 1600],
  [3, 1600, 1200],
]) {
  test(`a photo of orientation ${orientation} leaves upright`, async ({ page }) => {
    const original = await testPhoto({ width: 4000, height: 3000, orientation });
    const prepared = await prepare(page, original);
    const { width, height } = await sharp(prepared).metadata();
    expect([width, height]).toEqual(size);
    expect(await distanceFromUpright(prepared, original)).toBeLessThan(20);
  });
}

test('a small photo leaves with no position', async ({ page }) => {
  const { width, exif, xmp } = await sharp(
    await prepare(page, await testPhoto({ position: true })),
  ).metadata();
  expect([width, exif, xmp]).toEqual([800, undefined, undefined]);
});

test('even a photo of pure noise leaves under 300 KB', async ({ page }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 80 };
  const original = await sharp({
    create: { width: 1600, height: 1600, channels: 3, noise },
  })
    .png()
    .toBuffer();
  expect((await prepare(page, original)).byteLength).toBeLessThanOrEqual(300_000);
});

test('another format, an empty file and a damaged JPEG are refused', async ({ page }) => {
  expect(await prepare(page, await testPhoto({ format: 'gif' }))).toBe(
    'photos.wrongFormat',
  );
  expect(await prepare(page, Buffer.alloc(0))).toBe('photos.wrongFormat');
  expect(await prepare(page, (await testPhoto()).subarray(0, 2000))).toBe(
    'photos.unreadable',
  );
});
