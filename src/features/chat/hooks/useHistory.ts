import { useEffect, useLayoutEffect, useReducer, useState } from 'react';

import { fetchPage, useAction } from '@/api';
import { useDevice } from '@/device';
import { dequeue } from '@/features/outbox';

import { followLatest } from '../services/followLatest';
import { earlierQuery, NO_HISTORY, withEarlier, withLatest } from '../services/history';
import { messageQueue } from '../services/messageQueue';

import type { Latest } from '../services/followLatest';
import type { Failure, ListState } from '@/types/loading';
import type { ChatMessage } from '@duocmua/domain/chat';

/** A thread's messages, newest first: live at the near end, and paged at the far one. */
export function useHistory(threadId: string): ListState<ChatMessage> {
  const { network } = useDevice();
  const [history, setHistory] = useState(NO_HISTORY);
  const [savedAt, setSavedAt] = useState<number | null>(null);
  const [heard, setHeard] = useState<ChatMessage[] | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  const [round, refresh] = useReducer((count: number) => count + 1, 0);

  // Ahead of the screen's other listeners: all but the first wait a round trip to start.
  useLayoutEffect(() => {
    function show({ rows, readAt }: Latest): void {
      setHistory(known => withLatest(known, rows));
      setSavedAt(readAt);
    }
    setFailure(null);
    return followLatest(threadId, network.isOnline(), {
      onSaved: show,
      onRead(latest) {
        show(latest);
        setHeard(latest.rows);
        setFailure(null);
      },
      onFailure: setFailure,
    });
  }, [threadId, network, round]);

  // Only once the server's rows are drawn do the queue's copies of them go.
  useEffect(() => {
    if (heard) {
      dequeue(
        messageQueue,
        queued =>
          queued.threadId === threadId &&
          (queued.stage === 'sent' || heard.some(({ id }) => id === queued.id)),
      );
    }
  }, [threadId, heard]);

  const paging = useAction(async () => {
    const page = await fetchPage<ChatMessage>(earlierQuery(threadId, history));
    setHistory(known => withEarlier(known, page));
  });

  return {
    ...history,
    isLoading: savedAt === null && failure === null,
    isRefreshing: false,
    failure,
    savedAt,
    refresh,
    isLoadingMore: paging.isBusy,
    moreFailure: paging.failure,
    loadMore: paging.run,
  };
}
