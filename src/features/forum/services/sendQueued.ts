import { DAY_MS } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';

import {
  changeLocal,
  currentViewer,
  FailureError,
  loadLocal,
  newId,
  refreshSources,
  toFailure,
  uploadPhotos,
} from '@/api';
import { sendDue } from '@/features/outbox';

import { postReply, replyList } from './replies';
import { changeQueued, replyQueue } from './replyQueue';
import { topicSource } from './topics';

import type { QueuedReply } from './replyQueue';
import type { Failure } from '@/types/loading';

async function post(reply: QueuedReply, uid: string): Promise<void> {
  const photoUrls = await uploadPhotos(reply.id, reply.photos, {
    onUploaded: sent =>
      changeQueued(
        reply.id,
        ({ photos }) => ({
          photos: photos.map(one => (one.id === sent.id ? sent : one)),
        }),
        uid,
      ),
  });
  if (currentViewer().uid !== uid) {
    throw new FailureError('signedOut');
  }
  await postReply({ ...reply, photoUrls });
}

async function deliver(reply: QueuedReply, uid: string): Promise<void> {
  try {
    await post(reply, uid);
  } catch (error) {
    const failure = toFailure(error);
    if (failure.fault === fault('forms.alreadySent')) {
      // A crash left its draft behind, and the user has made another reply of it.
      const photos = reply.photos.map(({ id }) => ({ id, url: null }));
      return changeQueued(
        reply.id,
        () => ({ id: newId(), photos, stage: 'waiting' }),
        uid,
      );
    }
    if (failure.kind === 'denied') {
      // Most likely the topic has gone, which its screen should then say.
      refreshSources(topicSource);
    }
    throw error;
  }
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

export async function sendQueued(uid: string): Promise<Failure | null> {
  const failure = await sendDue(replyQueue, uid, deliver);
  await showSent(uid);
  return failure;
}
