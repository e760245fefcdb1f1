import { currentViewer, isLinkFailure, loadLocal, toFailure } from '@/api';

import { isDue, setStage } from './queue';

import type { Outbox, Queued } from './queue';
import type { Failure } from '@/types/loading';

type Deliver<Item> = (item: Item, uid: string) => Promise<void>;

const SIGNED_OUT: Failure = { kind: 'signedOut' };

/** Answers a failure that holds up the whole queue. A refusal concerns this item alone. */
async function send<Item extends Queued>(
  outbox: Outbox<Item>,
  item: Item,
  uid: string,
  deliver: Deliver<Item>,
): Promise<Failure | null> {
  const mark = (stage: Queued['stage'], failure: Failure | null = null): Promise<void> =>
    setStage(outbox, { id: item.id, stage, failure }, uid);
  const hasLeft = (): boolean => currentViewer().uid !== uid;
  await mark('sending');
  const failure = hasLeft()
    ? SIGNED_OUT
    : await deliver(item, uid).then(() => null, toFailure);
  if (failure && (failure.kind === 'signedOut' || hasLeft() || isLinkFailure(failure))) {
    await mark('waiting');
    return failure;
  }
  await mark(failure ? 'failed' : 'sent', failure);
  return null;
}

/** Sends a member's queue singly, oldest first. Answers the failure that stopped it. */
export async function sendDue<Item extends Queued>(
  outbox: Outbox<Item>,
  uid: string,
  deliver: Deliver<Item>,
): Promise<Failure | null> {
  let failure: Failure | null = null;
  while (!failure) {
    const next = (await loadLocal(outbox, uid)).find(isDue);
    if (!next || currentViewer().uid !== uid) {
      break;
    }
    failure = await send(outbox, next, uid, deliver);
  }
  return failure;
}
