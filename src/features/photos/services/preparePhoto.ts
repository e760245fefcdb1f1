import { accepted, refused } from '@duocmua/domain/faults';
import { PHOTO_LIMITS } from '@duocmua/domain/photos';
import { byteLength } from 'base64-js';

import type { Images, OpenImage } from '@/device';
import type { Parsed } from '@duocmua/domain/faults';

// Four of these are 1.6 MB as base64.
const TARGET_BYTES = 300_000;

// Quality gives way before size, since a leaf's spots need the pixels.
const LADDER = [
  { side: PHOTO_LIMITS.maxSide, quality: 75 },
  { side: PHOTO_LIMITS.maxSide, quality: 60 },
  { side: PHOTO_LIMITS.maxSide, quality: 45 },
  { side: 1280, quality: 50 },
  { side: 1024, quality: 50 },
  { side: 800, quality: 45 },
];

async function shrink(image: OpenImage, maxSide: number): Promise<string> {
  let base64 = '';
  for (const { side, quality } of LADDER) {
    const scale = Math.min(
      1,
      Math.min(side, maxSide) / Math.max(image.width, image.height),
    );
    const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
    base64 = await image.encode(scaled(image.width), scaled(image.height), quality);
    if (byteLength(base64) <= TARGET_BYTES) {
      break;
    }
  }
  return base64;
}

/** A small upright JPEG in base64. Even a small photo is encoded afresh, to drop its position. */
export async function preparePhoto(
  images: Images,
  uri: string,
  maxSide = Infinity,
): Promise<Parsed<string>> {
  const image = await images.open(uri).catch(() => undefined);
  if (!image) {
    return refused(image === null ? 'photos.wrongFormat' : 'photos.unreadable');
  }
  try {
    const base64 = await shrink(image, maxSide);
    return byteLength(base64) <= PHOTO_LIMITS.maxBytes
      ? accepted(base64)
      : refused('photos.tooLarge');
  } finally {
    image.close();
  }
}
