import { messagesPath } from '@duocmua/domain/chat';

import { createDoc, serverTime } from '@/api';
import { sendDue } from '@/features/outbox';

import type { Outbox, Queued } from '@/features/outbox';
import type { Failure } from '@/types/loading';

/** Where a message goes. */
export type Address = { threadId: string; listingId: string; toId: string };

export type QueuedMessage = Queued & Address & { text: string };

export const messageQueue: Outbox<QueuedMessage> = {
  name: 'messageQueue',
  scope: 'personal',
  initial: [],
};

function deliver(
  { id, threadId, listingId, toId, text }: QueuedMessage,
  fromId: string,
): Promise<void> {
  return createDoc(
    `${messagesPath(threadId)}/${id}`,
    { text },
    { listingId, fromId, toId, sentAt: serverTime() },
  );
}

export function sendMessages(uid: string): Promise<Failure | null> {
  return sendDue(messageQueue, uid, deliver);
}
