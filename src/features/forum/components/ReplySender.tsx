import { useEffect } from 'react';

import { useLocal } from '@/api';
import { useMemberId } from '@/features/session';

import { keepSending } from '../services/keepSending';
import { replyQueue } from '../services/replyQueue';

/** Sends queued replies from any screen, and starts afresh when one is added or tried again. */
export function ReplySender(): null {
  const uid = useMemberId();
  const unfinished = useLocal(replyQueue)
    ?.filter(({ stage, listedAfter }) => stage !== 'failed' && listedAfter === null)
    .map(({ id }) => id)
    .join();
  useEffect(() => (uid && unfinished ? keepSending(uid) : undefined), [uid, unfinished]);
  return null;
}
