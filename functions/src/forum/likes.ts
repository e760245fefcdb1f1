import { recount, trigger } from '../core';

import type { LikeTarget } from '@duocmua/domain/forum';
import type { Firestore, Query } from 'firebase-admin/firestore';

export function likesOf(
  db: Firestore,
  collection: LikeTarget['collection'],
  postId: string,
): Query {
  return db
    .collection('likes')
    .where('collection', '==', collection)
    .where('postId', '==', postId);
}

export const likeWritten = trigger<LikeTarget>(
  'likes/{id}',
  async ({ before, after }, { db }) => {
    const { collection, postId } = (after ?? before)!;
    const post = db.collection(collection).doc(postId);
    await recount(post, 'likeCount', likesOf(db, collection, postId));
  },
);
