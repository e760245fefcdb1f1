import { useEffect, useState } from 'react';

import { useRead, watchDoc } from '@/api';

import { keepThread, threadSource } from '../services/threads';

import type { ReadState } from '@/types/loading';
import type { Thread } from '@duocmua/domain/chat';

/** The saved thread at once, and then the live one. Null for one that isn't the member's. */
export function useThread(threadId: string): ReadState<Thread | null> {
  const read = useRead(threadSource, threadId);
  const [live, setLive] = useState<Thread | null>(null);

  useEffect(
    () => watchDoc<Thread>(`threads/${threadId}`, setLive, () => setLive(null)),
    [threadId],
  );
  useEffect(() => {
    if (live) {
      keepThread(live);
    }
  }, [live]);

  return live ? { ...read, data: live, failure: null } : read;
}
