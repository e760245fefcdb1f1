import { useLocal } from '@/api';
import { isDue, useKeepSending } from '@/features/outbox';

import { messageQueue, sendMessages } from '../services/messageQueue';

/** Sends queued messages from any screen. */
export function MessageSender(): null {
  useKeepSending(sendMessages, useLocal(messageQueue)?.filter(isDue));
  return null;
}
