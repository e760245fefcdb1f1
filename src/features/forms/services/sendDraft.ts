import { uploadPhotos, withdrawPhotos } from '@/api';

import type { DraftKeeper } from './draftKeeper';
import type { DraftPhoto } from '@/api';

export type Sending = {
  /** The new document's id: the same on every try, also after a restart. */
  id: string;
  /** Uploads the form's photos, skipping those that already went. Call it once. */
  upload(photos: DraftPhoto[]): Promise<string[]>;
};

/** Sends a saved draft. If `send` fails, the draft stays, with whatever was uploaded. */
export async function sendDraft<Values, Result>(
  keeper: DraftKeeper<Values>,
  send: (sending: Sending) => Promise<Result>,
  onProgress: (fraction: number | null) => void,
): Promise<Result> {
  let used: string[] = [];

  async function upload(photos: DraftPhoto[]): Promise<string[]> {
    const known = photos.map(photo => ({
      ...photo,
      url: photo.url ?? keeper.get().uploads[photo.id] ?? null,
    }));
    try {
      used = await uploadPhotos(known, {
        onProgress,
        onUploaded: (id, url) =>
          keeper.save({ uploads: { ...keeper.get().uploads, [id]: url } }),
      });
    } finally {
      onProgress(null);
    }
    await keeper.save({ wasSent: true });
    return used;
  }

  const result = await send({ id: keeper.get().id, upload });
  withdrawPhotos(Object.values(keeper.get().uploads).filter(url => !used.includes(url)));
  return result;
}
