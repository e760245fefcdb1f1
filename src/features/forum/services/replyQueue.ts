import { changeLocal, withdrawPhotos } from '@/api';
import { dequeue, enqueue } from '@/features/outbox';

import type { DraftPhoto } from '@/api';
import type { Outbox, Queued } from '@/features/outbox';

type Written = { id: string; topicId: string; body: string; photos: DraftPhoto[] };

export type QueuedReply = Written &
  Queued & {
    /** Every copy of the list saved after this moment was asked for after the reply landed. */
    listedAfter: number | null;
  };

export const replyQueue: Outbox<QueuedReply> = {
  name: 'replyQueue',
  scope: 'personal',
  initial: [],
};

export function queueReply(written: Written): Promise<void> {
  return enqueue(replyQueue, { ...written, listedAfter: null });
}

export function changeQueued(
  id: string,
  change: (reply: QueuedReply) => Partial<QueuedReply>,
  uid?: string,
): Promise<void> {
  return changeLocal(
    replyQueue,
    queue =>
      queue.map(reply => (reply.id === id ? { ...reply, ...change(reply) } : reply)),
    uid,
  );
}

export function dropQueued(ids: string[]): Promise<void> {
  return dequeue(replyQueue, ({ id }) => ids.includes(id));
}

export async function discardQueued({ id, photos, failure }: QueuedReply): Promise<void> {
  await dropQueued([id]);
  // Otherwise a try may have landed unseen, and its photos are in use.
  if (failure?.kind === 'denied' || photos.some(({ url }) => url === null)) {
    withdrawPhotos(photos.flatMap(({ url }) => url ?? []));
  }
}
