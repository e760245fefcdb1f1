import { UNUSED_PHOTO_MS } from '@duocmua/domain/photos';

import { pagesOf, stableId } from '../core';

import { removePhotos } from './store';

import type { Context, Job, Services } from '../core';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const UPLOADS = 'uploads';

/** Each upload of a photo, a repeated one too, starts its wait afresh. */
export async function noteUpload(
  { db, clock }: Services,
  userId: string,
  url: string,
): Promise<void> {
  await db
    .collection(UPLOADS)
    .doc(stableId(url))
    .set({ userId, url, checkAt: new Date(clock.now() + UNUSED_PHOTO_MS) });
}

async function isInUse({ db, holdings }: Context, url: string): Promise<boolean> {
  const queries = holdings.flatMap(({ collection, isSubcollection, links }) => {
    const all = isSubcollection
      ? db.collectionGroup(collection)
      : db.collection(collection);
    return (
      links
        .flatMap(({ photos = [] }) => photos)
        // A field holds one address or a list of them.
        .flatMap(field => [
          all.where(field, '==', url),
          all.where(field, 'array-contains', url),
        ])
    );
  });
  const found = await Promise.all(queries.map(query => query.select().limit(1).get()));
  return found.some(({ empty }) => !empty);
}

async function settle(context: Context, upload: QueryDocumentSnapshot): Promise<void> {
  const { userId, url, checkAt } = upload.data();
  const isUsed = await isInUse(context, url);
  // A draft may have sent it again since its page was read.
  if (!checkAt.isEqual((await upload.ref.get()).get('checkAt'))) {
    return;
  }
  if (!isUsed) {
    await removePhotos(context, userId, [url]);
  }
  await upload.ref.delete();
}

/** Removes the photos of posts that were never written. */
export const sweepUploads: Job = {
  schedule: '50 * * * *',
  async run(context) {
    const due = context.db
      .collection(UPLOADS)
      .where('checkAt', '<=', new Date(context.clock.now()));
    for await (const page of pagesOf(due)) {
      for (const upload of page) {
        await settle(context, upload);
      }
    }
  },
};
