import { UNUSED_PHOTO_MS } from '@duocmua/domain/photos';

import { attempt, withRetries } from '../attempts';
import { connection } from '../connection';

import { readPhoto } from './keptPhotos';

import type { DraftPhoto } from './keptPhotos';

type UploadEvents = {
  /** From 0 to 1, over all the photos. */
  onProgress?(fraction: number): void;
  /** Save the photo here, so that a later try doesn't send it again. */
  onUploaded?(photo: DraftPhoto): Promise<void>;
};

// The largest photo allowed takes about a minute on poor 3G.
export const UPLOAD_DEADLINE_MS = 90_000;

/** Well before the server would remove it, an old upload is sent again. */
function reliableUrl({ url, uploadedAt = Date.now() }: DraftPhoto): string | null {
  return Math.abs(Date.now() - uploadedAt) < UNUSED_PHOTO_MS / 2 ? url : null;
}

/** One at a time, since a weak link finishes none of several. Answers the addresses in order. */
export async function uploadPhotos(
  documentId: string,
  photos: DraftPhoto[],
  { onProgress, onUploaded }: UploadEvents = {},
): Promise<string[]> {
  const urls: string[] = [];
  for (const [index, photo] of photos.entries()) {
    let url = reliableUrl(photo);
    if (!url) {
      // The document is part of the name, so that no two share a photo.
      const file = { id: documentId + photo.id, base64: await readPhoto(photo) };
      const report = (fraction: number): void =>
        onProgress?.((index + fraction) / photos.length);
      report(0);
      url = await withRetries(() =>
        attempt(() => connection().mediaStore.put(file, report), UPLOAD_DEADLINE_MS),
      );
      await onUploaded?.({ id: photo.id, url, uploadedAt: Date.now() });
      report(1);
    }
    urls.push(url);
  }
  return urls;
}

/** Takes back uploads that no document will use. The server sweeps up any left behind. */
export async function withdrawPhotos(urls: string[]): Promise<void> {
  await Promise.allSettled(urls.map(url => connection().mediaStore.remove(url)));
}
