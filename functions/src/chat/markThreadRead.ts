import { sidesOf } from '@duocmua/domain/chat';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, fromSnapshot, refusal } from '../core';

import { tally } from './tally';

import type { MarkThreadRead, Thread } from '@duocmua/domain/chat';

export const markThreadRead = callable<MarkThreadRead>({
  name: 'markThreadRead',
  access: 'member',
  evenIfRestricted: true,
  input: z.object({ threadId: idField, messageId: idField }),
  limit: { max: 120, per: 'minute' },
  async handle({ threadId, messageId }, { db, uid }) {
    const ref = db.collection('threads').doc(threadId);
    const [stored, message] = await db.getAll(
      ref,
      ref.collection('messages').doc(messageId),
    );
    const thread = fromSnapshot<Thread>(stored);
    // One answer for all three, so that a stranger can't learn who talks to whom.
    if (!thread || !message.exists || ![thread.buyerId, thread.sellerId].includes(uid)) {
      throw refusal('not-found');
    }
    await tally(ref, { side: sidesOf(thread, uid)[0], upTo: message.get('sentAt') });
    return null;
  },
});
