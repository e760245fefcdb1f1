import { useLocal } from '@/api';
import { useKeepSending } from '@/features/outbox';

import { replyQueue } from '../services/replyQueue';
import { sendQueued } from '../services/sendQueued';

/** Sends queued replies from any screen. */
export function ReplySender(): null {
  const unfinished = useLocal(replyQueue)?.filter(
    ({ stage, listedAfter }) => stage !== 'failed' && listedAfter === null,
  );
  useKeepSending(sendQueued, unfinished);
  return null;
}
