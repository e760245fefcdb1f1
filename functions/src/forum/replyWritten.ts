import { deleteAll, fromSnapshot, trigger, unlessMissing } from '../core';
import { notify } from '../notices';
import { removePhotos } from '../photos';

import { likesOf } from './likes';

import type { Context } from '../core';
import type { Reply } from '@duocmua/domain/forum';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

/** Count and time are written together, so the app can tell which replies are counted. */
async function tallyReplies(db: Firestore, topic: DocumentSnapshot): Promise<void> {
  const replies = db
    .collection('replies')
    .where('topicId', '==', topic.id)
    .where('status', '==', 'visible')
    .orderBy('createdAt', 'desc');
  await db
    .runTransaction(async transaction => {
      const counted = await transaction.get(replies.count());
      const [latest = topic] = (await transaction.get(replies.limit(1))).docs;
      // The topic is read beforehand, since concurrent tallies would deadlock on it here.
      transaction.update(topic.ref, {
        replyCount: counted.data().count,
        lastActivityAt: latest.get('createdAt'),
      });
    })
    .catch(unlessMissing);
}

async function tellAuthor(
  context: Context,
  topic: DocumentSnapshot,
  replyId: string,
): Promise<void> {
  // A late event may be about a reply, or a name, that is gone by now.
  const reply = fromSnapshot<Reply>(await context.db.doc(`replies/${replyId}`).get());
  if (reply?.status === 'visible') {
    await notify(context, {
      userId: topic.get('authorId'),
      kind: 'reply',
      key: reply.id,
      target: { type: 'topic', id: topic.id },
      subject: topic.get('title'),
      actorId: reply.authorId,
      actorName: reply.authorName,
    });
  }
}

export const replyWritten = trigger<Reply>(
  'replies/{id}',
  async ({ before, after }, context) => {
    if (before?.status === after?.status) {
      return;
    }
    const { db } = context;
    const reply = (after ?? before)!;
    if (!after) {
      await removePhotos(context, reply.authorId, reply.photoUrls);
      await deleteAll(likesOf(db, 'replies', reply.id));
    }
    const topic = await db.doc(`topics/${reply.topicId}`).get();
    if (topic.exists) {
      await tallyReplies(db, topic);
    }
    if (topic.exists && !before) {
      await tellAuthor(context, topic, reply.id);
    }
  },
);
