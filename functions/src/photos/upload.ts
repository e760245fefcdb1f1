import { fault } from '@duocmua/domain/faults';
import { PHOTO_LIMITS } from '@duocmua/domain/photos';
import { z } from 'zod';

import { refusal } from '../core';

import type sharp from 'sharp';

/** A photo that has been checked: the bytes as sent, and upright RGB with no metadata. */
export type Upload = { bytes: Buffer; pixels: Buffer; width: number; height: number };

const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/;
const TOO_LARGE = fault('photos.tooLarge');

/** A photo in base64, in a callable's input. */
export const uploadField = z
  .string()
  .max(Math.ceil(PHOTO_LIMITS.maxBytes / 3) * 4, TOO_LARGE);

/** On demand, so that the functions that handle no photo start without it. */
export function loadSharp(): typeof sharp {
  return require('sharp');
}

function refuseAsNoPhoto(): never {
  throw refusal('invalid-argument', fault('photos.notAPhoto'));
}

/** Refuses all but a whole JPEG or PNG within the limits. */
export async function readUpload(base64: string): Promise<Upload> {
  const bytes = Buffer.from(base64, 'base64');
  // Checked first, so that none of sharp's other decoders ever sees a caller's bytes.
  if (!JPEG_OR_PNG.test(bytes.toString('hex', 0, 8))) {
    refuseAsNoPhoto();
  }
  const image = loadSharp()(bytes, { limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseAsNoPhoto);
  if (
    bytes.length > PHOTO_LIMITS.maxBytes ||
    Math.max(width, height) > PHOTO_LIMITS.maxSide
  ) {
    throw refusal('invalid-argument', TOO_LARGE);
  }
  const { data, info } = await image
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsNoPhoto);
  return { bytes, pixels: data, width: info.width, height: info.height };
}
