import { attempt, withRetries } from '../attempts';
import { connection } from '../connection';

import { readPhoto } from './keptPhotos';

import type { DraftPhoto } from './keptPhotos';

type UploadEvents = {
  /** From 0 to 1, over all the photos. */
  onProgress?(fraction: number): void;
  /** Save the address here, so that a later try doesn't send this photo again. */
  onUploaded?(id: string, url: string): Promise<void>;
};

// The largest photo allowed takes about a minute on poor 3G.
export const UPLOAD_DEADLINE_MS = 90_000;

/** One at a time, since a weak link finishes none of several. Answers the addresses in order. */
export async function uploadPhotos(
  photos: DraftPhoto[],
  { onProgress, onUploaded }: UploadEvents = {},
): Promise<string[]> {
  const urls: string[] = [];
  for (const [index, photo] of photos.entries()) {
    let { url } = photo;
    if (!url) {
      const file = { id: photo.id, base64: await readPhoto(photo) };
      const report = (fraction: number): void =>
        onProgress?.((index + fraction) / photos.length);
      report(0);
      url = await withRetries(() =>
        attempt(() => connection().mediaStore.put(file, report), UPLOAD_DEADLINE_MS),
      );
      await onUploaded?.(photo.id, url);
      report(1);
    }
    urls.push(url);
  }
  return urls;
}

/** Takes back uploads that no document will use. One left behind goes with its account. */
export async function withdrawPhotos(urls: string[]): Promise<void> {
  await Promise.allSettled(urls.map(url => connection().mediaStore.remove(url)));
}
