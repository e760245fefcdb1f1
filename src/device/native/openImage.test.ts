import { Platform } from 'react-native';
import sharp from 'sharp';

import { preparePhoto } from '@/features/photos/services/preparePhoto';

import { testPhoto } from '../../../test/support/photo';
import { distanceFromUpright } from '../../../test/support/upright';

import { openImage } from './openImage';

const mockDisk = new Map();
const made = [];

// nitro-image as its Android source has it: it ignores EXIF, and pixels die with `dispose`.
async function mockBitmap(pipeline) {
  const { data, info } = await pipeline
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = () => {
    expect(image.dispose).not.toHaveBeenCalled();
    return sharp(data, { raw: { width: info.width, height: info.height, channels: 4 } });
  };
  const image = {
    width: info.width,
    height: info.height,
    pixels,
    dispose: jest.fn(),
    resizeAsync: async (width, height) =>
      width === info.width && height === info.height
        ? image
        : mockBitmap(pixels().resize(width, height, { fit: 'fill' })),
    mirrorHorizontallyAsync: () => mockBitmap(pixels().flop()),
    rotateAsync: degrees => mockBitmap(pixels().rotate(degrees)),
    renderIntoAsync: async other =>
      mockBitmap(pixels().composite([{ input: await other.pixels().png().toBuffer() }])),
    toEncodedImageDataAsync: async (_format, quality) => ({
      buffer: new Uint8Array(await pixels().jpeg({ quality }).toBuffer()).buffer,
    }),
  };
  made.push(image);
  return image;
}

jest.mock('react-native-nitro-image', () => ({
  Images: {
    loadFromFileAsync: uri => mockBitmap(require('sharp')(mockDisk.get(uri))),
    loadFromRawPixelDataAsync: ({ buffer, width, height }) =>
      mockBitmap(
        require('sharp')(Buffer.from(buffer), { raw: { width, height, channels: 4 } }),
      ),
  },
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  read: async (uri, length) => mockDisk.get(uri).subarray(0, length).toString('base64'),
  unlink: async uri => mockDisk.delete(uri),
}));

async function prepare(bytes) {
  mockDisk.set('file:///picked.jpg', bytes);
  const result = await preparePhoto({ open: openImage }, 'file:///picked.jpg');
  return result.ok ? Buffer.from(result.value, 'base64') : result.fault;
}

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => {
  expect(mockDisk.size).toBe(0);
  made.splice(0).forEach(image => expect(image.dispose).toHaveBeenCalled());
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'a 4000×3000 photo of orientation %i comes out upright',
  async orientation => {
    const original = await testPhoto({ width: 4000, height: 3000, orientation });
    const prepared = await prepare(original);
    const { width, height } = await sharp(prepared).metadata();
    expect([width, height]).toEqual(orientation > 4 ? [1200, 1600] : [1600, 1200]);
    expect(await distanceFromUpright(prepared, original)).toBeLessThan(20);
  },
);

test('a small photo keeps its size and loses its position', async () => {
  const original = await testPhoto({ position: true });
  const { width, height, exif } = await sharp(await prepare(original)).metadata();
  expect((await sharp(original).metadata()).exif).toBeDefined();
  expect([width, height, exif]).toEqual([800, 600, undefined]);
});

test('the clear parts of a PNG turn white', async () => {
  const clear = await sharp(Buffer.from('<svg width="8" height="8"/>')).png().toBuffer();
  expect(
    Math.min(
      ...(await sharp(await prepare(clear))
        .raw()
        .toBuffer()),
    ),
  ).toBe(255);
});

test('another format and a damaged JPEG each get their own reason', async () => {
  expect(await prepare(await testPhoto({ format: 'webp' }))).toBe('photos.wrongFormat');
  expect(await prepare((await testPhoto()).subarray(0, 100))).toBe('photos.unreadable');
});
