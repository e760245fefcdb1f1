import { call } from '@/api';

import type { MediaStore } from '@/device';
import type { PutPhoto, RemovePhoto } from '@duocmua/domain/photos';

// Time for a cold function, then for the bytes on a weak 3G uplink of 40 kbit/s.
const ANSWER_MS = 20_000;
const BYTES_PER_MS = 5;

/** Keeps photos in the operator's bucket, through the photo functions. */
export const hostedMediaStore: MediaStore = {
  put: async ({ id, base64 }, onProgress) => {
    const deadlineMs = ANSWER_MS + Math.ceil(base64.length / BYTES_PER_MS);
    const { url } = await call<PutPhoto>('putPhoto', { id, base64 }, { deadlineMs });
    // A callable tells nothing of the bytes sent, so progress moves a photo at a time.
    onProgress?.(1);
    return url;
  },
  remove: async url => {
    await call<RemovePhoto>('removePhoto', { url });
  },
};
