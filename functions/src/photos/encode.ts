import { PHOTO_LIMITS } from '@duocmua/domain/photos';

import { loadSharp } from './upload';

import type { Upload } from './upload';
import type { JpegOptions } from 'sharp';

type Rendition = { side: number; maxBytes: number; jpeg: JpegOptions };

export const FULL_SIZE: Rendition = {
  side: PHOTO_LIMITS.maxSide,
  maxBytes: PHOTO_LIMITS.maxBytes,
  jpeg: { quality: 72, progressive: true },
};

const THUMBNAIL_SIDE = 400;

/** Twenty rows, each with a photo and a picture as small as an avatar, stay under 300 KB. */
export function thumbnailFor({ width, height }: Upload): Rendition {
  const side = Math.min(Math.max(width, height), THUMBNAIL_SIDE);
  return {
    side,
    maxBytes: side <= PHOTO_LIMITS.avatarSide ? 2500 : 10_000,
    jpeg: { quality: 50, mozjpeg: true },
  };
}

const SHRINK = 0.85;

/** A JPEG made from the pixels alone, shrunk until it fits. */
export async function encode(upload: Upload, rendition: Rendition): Promise<Buffer> {
  const { pixels, width, height } = upload;
  const { side, maxBytes, jpeg } = rendition;
  const bytes = await loadSharp()(pixels, { raw: { width, height, channels: 3 } })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg(jpeg)
    .toBuffer();
  return bytes.length <= maxBytes
    ? bytes
    : encode(upload, { ...rendition, side: Math.floor(side * SHRINK) });
}
