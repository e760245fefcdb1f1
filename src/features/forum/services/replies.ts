import {
  createDoc,
  currentMember,
  defineSource,
  fetchPage,
  patchRow,
  patchValue,
  removeDoc,
  serverTime,
} from '@/api';

import { newPost } from './newPost';
import { dropQueued } from './replyQueue';
import { withoutReply } from './thread';
import { patchTopicRows, topicSource } from './topics';

import type { Reply } from '@duocmua/domain/forum';

/** Latest first, so the first page always holds the reply that was just made. */
export const replyList = defineSource({
  name: 'replies',
  scope: 'personal',
  fetch: (topicId: string, cursor) =>
    fetchPage<Reply>(
      {
        path: 'replies',
        where: [
          ['topicId', '==', topicId],
          ['status', '==', 'visible'],
        ],
        orderBy: ['createdAt', 'desc'],
      },
      cursor,
    ),
});

export const ownHiddenReplies = defineSource({
  name: 'hiddenReplies',
  scope: 'personal',
  fetch: (topicId: string) =>
    fetchPage<Reply>({
      path: 'replies',
      where: [
        ['topicId', '==', topicId],
        ['status', '==', 'hidden'],
        ['authorId', '==', currentMember().id],
      ],
    }),
});

export function postReply({
  id,
  topicId,
  body,
  photoUrls,
}: Pick<Reply, 'id' | 'topicId' | 'body' | 'photoUrls'>): Promise<void> {
  return createDoc(
    `replies/${id}`,
    { body, photoUrls },
    { ...newPost(), topicId, createdAt: serverTime() },
  );
}

export async function deleteReply(reply: Reply): Promise<void> {
  // If the answer to its sending was lost, the queue would post it again.
  await dropQueued([reply.id]);
  await removeDoc(`replies/${reply.id}`);
  await Promise.all([
    patchRow(replyList, reply.id, () => null),
    patchRow(ownHiddenReplies, reply.id, () => null),
    patchValue(topicSource, reply.topicId, topic => topic && withoutReply(topic, reply)),
    patchTopicRows(reply.topicId, row => withoutReply(row, reply)),
  ]);
}
