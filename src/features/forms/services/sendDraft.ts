import { fault } from '@duocmua/domain/faults';

import {
  currentViewer,
  FailureError,
  newId,
  toFailure,
  uploadPhotos,
  withdrawPhotos,
} from '@/api';

import type { Draft, DraftKeeper } from './draftKeeper';
import type { DraftPhoto } from '@/api';

export type Sending = {
  /** The new document's id: the same on every try, also after a restart. */
  id: string;
  /** Uploads the form's photos, skipping those that already went. Call it once. */
  upload(photos: DraftPhoto[]): Promise<string[]>;
};

export function uploadedUrls({ uploads }: Draft<unknown>): string[] {
  return Object.values(uploads).flatMap(({ url }) => url ?? []);
}

/** Sends a saved draft. If `send` fails, the draft stays, with whatever was uploaded. */
export async function sendDraft<Values, Result>(
  keeper: DraftKeeper<Values>,
  send: (sending: Sending) => Promise<Result>,
  onProgress: (fraction: number | null) => void,
): Promise<Result> {
  const { uid } = currentViewer();
  const { id, wasSent } = keeper.get();
  let used: string[] = [];

  async function upload(photos: DraftPhoto[]): Promise<string[]> {
    const known = photos.map(photo => keeper.get().uploads[photo.id] ?? photo);
    try {
      used = await uploadPhotos(id, known, {
        onProgress,
        onUploaded: photo =>
          keeper.save({ uploads: { ...keeper.get().uploads, [photo.id]: photo } }),
      });
    } finally {
      onProgress(null);
    }
    // An upload can take minutes, and the post would go under the next person's name.
    if (currentViewer().uid !== uid) {
      throw new FailureError('signedOut');
    }
    await keeper.save({ wasSent: true });
    return used;
  }

  try {
    const result = await send({ id, upload });
    withdrawPhotos(uploadedUrls(keeper.get()).filter(url => !used.includes(url)));
    return result;
  } catch (error) {
    const failure = toFailure(error);
    // An earlier try may have landed and been deleted since, and an id serves only once.
    const mayBeDeleted = wasSent && failure.kind === 'denied' && !failure.fault;
    if (mayBeDeleted || failure.fault === fault('forms.alreadySent')) {
      await keeper.save({ id: newId(), uploads: {}, wasSent: false });
    }
    if (mayBeDeleted && currentViewer().uid === uid) {
      return sendDraft(keeper, send, onProgress);
    }
    throw error;
  }
}
