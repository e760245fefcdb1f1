import type { Firestore } from 'firebase-admin/firestore';

export const USED_IDS = 'usedIds';

/** The rules give no other post this id, so none inherits its replies, likes, reports or chats. */
export async function noteIdUsed(
  db: Firestore,
  collection: string,
  id: string,
): Promise<void> {
  await db.collection(USED_IDS).doc(`${collection}_${id}`).set({});
}
