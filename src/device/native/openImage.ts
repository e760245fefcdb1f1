import { read } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { Images } from 'react-native-nitro-image';

import { removePath } from './files';
import { imageFormat } from './imageFormat';
import { correctionFor, UPRIGHT } from './orientation';

import type { OpenImage } from '../ports';
import type { ImageFormat } from './imageFormat';
import type { Correction } from './orientation';
import type { Image, RawPixelData } from 'react-native-nitro-image';

// EXIF is one segment of at most 64 KB, near the start.
const HEAD_BYTES = 128 * 1024;

// The library's own way to fill a blank image needs Android 8.
const WHITE_PIXEL: RawPixelData = {
  buffer: new Uint8Array(4).fill(255).buffer,
  width: 1,
  height: 1,
  pixelFormat: 'RGBA',
};

function asUpright(
  source: Image,
  format: ImageFormat,
  { mirror, degrees }: Correction,
): OpenImage {
  const isSideways = degrees % 180 !== 0;
  // Freed only at the end: on Android, a resize to the same size shares the source's pixels.
  const made = [source];

  async function hold(making: Promise<Image>): Promise<Image> {
    const image = await making;
    made.push(image);
    return image;
  }

  // A JPEG would turn a PNG's clear parts black.
  async function onWhite(image: Image): Promise<Image> {
    const pixel = await hold(Images.loadFromRawPixelDataAsync(WHITE_PIXEL));
    const paper = await hold(pixel.resizeAsync(image.width, image.height));
    return paper.renderIntoAsync(image, 0, 0, image.width, image.height);
  }

  return {
    width: isSideways ? source.height : source.width,
    height: isSideways ? source.width : source.height,
    encode: async (width, height, quality) => {
      let image = await hold(
        isSideways
          ? source.resizeAsync(height, width)
          : source.resizeAsync(width, height),
      );
      image = mirror ? await hold(image.mirrorHorizontallyAsync()) : image;
      image = degrees ? await hold(image.rotateAsync(degrees)) : image;
      image = format === 'png' ? await hold(onWhite(image)) : image;
      const { buffer } = await image.toEncodedImageDataAsync('jpg', quality);
      return fromByteArray(new Uint8Array(buffer));
    },
    close: () => made.forEach(image => image.dispose()),
  };
}

/** Decodes the picker's temporary copy and removes it, since it may hold a position. */
export async function openImage(uri: string): Promise<OpenImage | null> {
  try {
    const head = toByteArray(await read(uri, HEAD_BYTES, 0, 'base64'));
    const format = imageFormat(head);
    if (!format) {
      return null;
    }
    // iOS applies the tag as it decodes; Android ignores it.
    const correction =
      format === 'jpeg' && Platform.OS === 'android' ? correctionFor(head) : UPRIGHT;
    return asUpright(await Images.loadFromFileAsync(uri), format, correction);
  } finally {
    await removePath(uri);
  }
}
