import { changeLocal, withdrawPhotos } from '@/api';

import type { DraftPhoto, LocalValue } from '@/api';
import type { Failure } from '@/types/loading';

type Written = { id: string; topicId: string; body: string; photos: DraftPhoto[] };

export type QueuedReply = Written & {
  /** A sent reply stays until its topic's list has it, so that it never blinks out. */
  stage: 'waiting' | 'sending' | 'failed' | 'sent';
  failure: Failure | null;
  /** Every copy of the list saved after this moment was asked for after the reply landed. */
  listedAfter: number | null;
};

export const replyQueue: LocalValue<QueuedReply[]> = {
  name: 'replyQueue',
  scope: 'personal',
  initial: [],
};

/** One caught in mid-send by a restart is due again. */
export function isDue({ stage }: QueuedReply): boolean {
  return stage === 'waiting' || stage === 'sending';
}

export function queueReply(written: Written): Promise<void> {
  return changeLocal(replyQueue, (queue): QueuedReply[] => [
    ...queue.filter(({ id }) => id !== written.id),
    { ...written, stage: 'waiting', failure: null, listedAfter: null },
  ]);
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
  return changeLocal(replyQueue, queue => queue.filter(({ id }) => !ids.includes(id)));
}

export function retryQueued({ id }: QueuedReply): Promise<void> {
  return changeQueued(id, () => ({ stage: 'waiting', failure: null }));
}

export async function discardQueued({ id, photos, failure }: QueuedReply): Promise<void> {
  await dropQueued([id]);
  // Otherwise a try may have landed unseen, and its photos are in use.
  if (failure?.kind === 'denied' || photos.some(({ url }) => url === null)) {
    withdrawPhotos(photos.flatMap(({ url }) => url ?? []));
  }
}
