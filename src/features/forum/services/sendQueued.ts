import { DAY_MS } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';

import {
  changeLocal,
  currentViewer,
  FailureError,
  isLinkFailure,
  loadLocal,
  newId,
  refreshSources,
  toFailure,
  uploadPhotos,
} from '@/api';

import { postReply, replyList } from './replies';
import { changeQueued, isDue, replyQueue } from './replyQueue';
import { topicSource } from './topics';

import type { QueuedReply } from './replyQueue';
import type { Failure } from '@/types/loading';

async function deliver(reply: QueuedReply, uid: string): Promise<void> {
  const photoUrls = await uploadPhotos(reply.photos, {
    onUploaded: (id, url) =>
      changeQueued(
        reply.id,
        ({ photos }) => ({
          photos: photos.map(one => (one.id === id ? { id, url } : one)),
        }),
        uid,
      ),
  });
  if (currentViewer().uid !== uid) {
    throw new FailureError('signedOut');
  }
  await postReply({ ...reply, photoUrls });
}

/** Answers a failure that holds up the whole queue. A refusal concerns this reply alone. */
async function send(reply: QueuedReply, uid: string): Promise<Failure | null> {
  const mark = (changes: Partial<QueuedReply>): Promise<void> =>
    changeQueued(reply.id, () => changes, uid);
  await mark({ stage: 'sending' });
  const failure = await deliver(reply, uid).then(() => null, toFailure);
  const hasLeft = failure?.kind === 'signedOut' || currentViewer().uid !== uid;
  if (failure && (hasLeft || isLinkFailure(failure))) {
    await mark({ stage: 'waiting' });
    return failure;
  }
  if (failure?.fault === fault('forms.alreadySent')) {
    // A crash left its draft behind, and the user has made another reply of it.
    await mark({ id: newId(), stage: 'waiting' });
    return null;
  }
  await mark({ stage: failure ? 'failed' : 'sent', failure });
  if (failure) {
    // Most likely the topic has gone, which its screen should then say.
    refreshSources(topicSource);
  }
  return null;
}

/** One refresh for all that a round sent. Those of a day ago are forgotten. */
async function showSent(uid: string): Promise<void> {
  const isNew = (reply: QueuedReply): boolean =>
    reply.stage === 'sent' && reply.listedAfter === null;
  if ((await loadLocal(replyQueue, uid)).some(isNew)) {
    const now = Date.now();
    refreshSources(replyList);
    await changeLocal(
      replyQueue,
      queue =>
        queue
          .filter(({ listedAfter }) => now - (listedAfter ?? now) < DAY_MS)
          .map(reply => (isNew(reply) ? { ...reply, listedAfter: now } : reply)),
      uid,
    );
  }
}

/** Sends a member's replies singly, oldest first. Answers the failure that stopped it. */
export async function sendQueued(uid: string): Promise<Failure | null> {
  let failure: Failure | null = null;
  while (!failure) {
    const next = (await loadLocal(replyQueue, uid)).find(isDue);
    if (!next || currentViewer().uid !== uid) {
      break;
    }
    failure = await send(next, uid);
  }
  await showSent(uid);
  return failure;
}
