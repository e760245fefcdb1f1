import { DAY_MS } from '../dates';

import type { Call } from '../calls';

export const PHOTO_LIMITS = {
  maxSide: 1600,
  avatarSide: 192,
  maxBytes: 2_000_000,
} as const;

/** How long the server keeps an upload that no document has come to use. */
export const UNUSED_PHOTO_MS = 7 * DAY_MS;

// The owner's folder, then the photo's name. Anything else could climb out of the bucket.
const KEY = /^[\w-]+\/[0-9a-f]+\.jpg$/;

/** The bucket key of one of our photos; null for any other address. */
export function photoKey(url: string, photoBaseUrl: string): string | null {
  const key = url.slice(photoBaseUrl.length + 1);
  return url.startsWith(`${photoBaseUrl}/`) && KEY.test(key) ? key : null;
}

/** The thumbnail that lies beside a photo, given its key or its address. */
export function thumbnailOf(photo: string): string {
  return photo.replace(/\.jpg$/, '.thumb.jpg');
}

/** The same id and bytes give the same address, so a repeated upload is stored once. */
export type PutPhoto = Call<'putPhoto', { id: string; base64: string }, { url: string }>;

export type RemovePhoto = Call<'removePhoto', { url: string }, null>;
