import { photoKey, thumbnailOf } from '@duocmua/domain/photos';

import { keyedHash, stableId } from '../core';

import { encode, FULL_SIZE, thumbnailFor } from './encode';

import type { Upload } from './upload';
import type { Services, Settings } from '../core';

type PhotoServices = Pick<Services, 'bucket' | 'settings'>;
type Address = string | null | undefined;

const REMOVALS_AT_ONCE = 20;

function prefixOf(uid: string): string {
  return `${stableId('photos', uid)}/`;
}

/** An address in a document is the author's word, so it counts only inside their own prefix. */
function ownKey({ photoBaseUrl }: Settings, uid: string, url: Address): string | null {
  const key = url ? photoKey(url, photoBaseUrl) : null;
  return key?.startsWith(prefixOf(uid)) ? key : null;
}

async function putPair(
  { bucket, settings }: PhotoServices,
  uid: string,
  identity: string[],
  [photo, thumbnail]: Buffer[],
): Promise<string> {
  const key = `${prefixOf(uid)}${keyedHash(settings, 'photo', uid, ...identity)}.jpg`;
  await Promise.all([bucket.put(key, photo), bucket.put(thumbnailOf(key), thumbnail)]);
  return `${settings.photoBaseUrl}/${key}`;
}

async function removeKeys({ bucket }: PhotoServices, keys: string[]): Promise<void> {
  for (let start = 0; start < keys.length; start += REMOVALS_AT_ONCE) {
    await Promise.all(
      keys.slice(start, start + REMOVALS_AT_ONCE).map(key => bucket.remove(key)),
    );
  }
}

/** Answers the photo's address, which is the same for the same id and bytes. */
export async function storePhoto(
  services: PhotoServices,
  uid: string,
  id: string,
  upload: Upload,
): Promise<string> {
  const pair = await Promise.all([
    encode(upload, FULL_SIZE),
    encode(upload, thumbnailFor(upload)),
  ]);
  return putPair(services, uid, [id, upload.bytes.toString('base64')], pair);
}

/** A copy for the document `id`, so that no two share a photo. Null if it is gone or not theirs. */
export async function copyPhoto(
  services: PhotoServices,
  uid: string,
  id: string,
  url: string,
): Promise<string | null> {
  const key = ownKey(services.settings, uid, url);
  if (!key) {
    return null;
  }
  const [photo, thumbnail] = await Promise.all(
    [key, thumbnailOf(key)].map(each => services.bucket.get(each)),
  );
  return photo && thumbnail && putPair(services, uid, [id, key], [photo, thumbnail]);
}

/** Removes those of `urls` that are this person's own, but for the ones that an edit kept. */
export async function removePhotos(
  services: PhotoServices,
  uid: string | null,
  urls: Address[],
  { except = [] }: { except?: Address[] } = {},
): Promise<void> {
  const keys = urls.flatMap(url => {
    const key = uid && !except.includes(url) && ownKey(services.settings, uid, url);
    return key ? [key, thumbnailOf(key)] : [];
  });
  await removeKeys(services, keys);
}

export async function removeAllPhotos(
  services: PhotoServices,
  uid: string,
): Promise<void> {
  let keys: string[];
  do {
    keys = await services.bucket.list(prefixOf(uid));
    await removeKeys(services, keys);
  } while (keys.length > 0);
}
