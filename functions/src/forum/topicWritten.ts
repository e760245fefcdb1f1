import { TOPIC_SEARCH } from '@duocmua/domain/forum';

import { deleteAll, fromSnapshot, trigger } from '../core';
import { removePhotos } from '../photos';
import { reindex } from '../search';

import type { Context } from '../core';
import type { Topic } from '@duocmua/domain/forum';

/** Each reply's own trigger then removes that reply's photos. */
async function clearAway(context: Context, topic: Topic): Promise<void> {
  const { db } = context;
  // A kept draft may have been sent again under the same id before this event came.
  const successor = fromSnapshot<Topic>(await db.doc(`topics/${topic.id}`).get());
  await removePhotos(context, topic.authorId, topic.photoUrls, {
    except: successor?.photoUrls,
  });
  if (!successor) {
    await deleteAll(db.collection('replies').where('topicId', '==', topic.id));
    await deleteAll(db.collection('likes').where('topicId', '==', topic.id));
  }
}

export const topicWritten = trigger<Topic>('topics/{id}', async (written, context) => {
  await reindex(context, TOPIC_SEARCH, written);
  if (written.before && !written.after) {
    await clearAway(context, written.before);
  }
});
