import { messagesPath, sidesOf } from '@duocmua/domain/chat';

import { deleteAll, fromSnapshot, trigger } from '../core';
import { notify } from '../notices';

import { tally } from './tally';

import type { ChatMessage, Thread } from '@duocmua/domain/chat';

export const messageWritten = trigger<ChatMessage>(
  'threads/{threadId}/messages/{id}',
  async ({ before, after, params }, context) => {
    if (before || !after) {
      return;
    }
    const ref = context.db.collection('threads').doc(params.threadId);
    await tally(ref);
    // A late event may be about a message that is read, or a sender who is gone, by now.
    const thread = fromSnapshot<Thread>(await ref.get());
    if (thread && after.toId && thread.unreadIds.includes(after.toId)) {
      const [, sender] = sidesOf(thread, after.toId);
      await notify(context, {
        userId: after.toId,
        kind: 'message',
        key: thread.id,
        target: { type: 'thread', id: thread.id },
        subject: thread.listingTitle,
        actorId: thread[`${sender}Id`],
        actorName: thread[`${sender}Name`],
        raiseAt: after.sentAt,
      });
    }
  },
);

/** Clears away a thread that nobody is left to read. */
export const threadWritten = trigger<Thread>(
  'threads/{id}',
  async ({ after }, { db }) => {
    if (after && after.buyerId === null && after.memberIds.length === 0) {
      await deleteAll(db.collection(messagesPath(after.id)));
      await db.collection('threads').doc(after.id).delete();
    }
  },
);
