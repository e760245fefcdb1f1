import { sweepPhotos } from '../drafts/keptPhotos';

import { folderOf, removeStored, storedKeys } from './stored';

/** Clears a departing user's copies. Unsent work waits for them, unless they are gone for good. */
export async function clearAfter(
  uid: string,
  { isGone }: { isGone: boolean },
): Promise<void> {
  const folder = folderOf('personal', uid);
  await removeStored(await storedKeys(isGone ? folder : `${folder}/copies`));
  await sweepPhotos(uid);
}
