import { changeLocal } from '@/api';

import type { LocalValue } from '@/api';
import type { Failure } from '@/types/loading';

/** Something written that waits on the phone until it has landed. */
export type Queued = {
  id: string;
  /** A sent one stays until its list has it, so that it never blinks out. */
  stage: 'waiting' | 'sending' | 'failed' | 'sent';
  failure: Failure | null;
};

export type Outbox<Item extends Queued> = LocalValue<Item[]>;

/** One caught in mid-send by a restart is due again. */
export function isDue({ stage }: Queued): boolean {
  return stage === 'waiting' || stage === 'sending';
}

export function enqueue<Item extends Queued>(
  outbox: Outbox<Item>,
  written: Omit<Item, 'stage' | 'failure'>,
): Promise<void> {
  const item = { ...written, stage: 'waiting', failure: null } as Item;
  return changeLocal(outbox, queue => [
    ...queue.filter(({ id }) => id !== item.id),
    item,
  ]);
}

export function setStage<Item extends Queued>(
  outbox: Outbox<Item>,
  progress: Queued,
  uid?: string,
): Promise<void> {
  return changeLocal(
    outbox,
    queue =>
      queue.map(item => (item.id === progress.id ? { ...item, ...progress } : item)),
    uid,
  );
}

export function sendAgain<Item extends Queued>(
  outbox: Outbox<Item>,
  id: string,
): Promise<void> {
  return setStage(outbox, { id, stage: 'waiting', failure: null });
}

export function dequeue<Item extends Queued>(
  outbox: Outbox<Item>,
  isDone: (item: Item) => boolean,
): Promise<void> {
  return changeLocal(outbox, queue =>
    queue.some(isDone) ? queue.filter(item => !isDone(item)) : queue,
  );
}
