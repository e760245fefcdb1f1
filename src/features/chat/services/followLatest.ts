import {
  defineSource,
  fetchPage,
  loadSource,
  putValue,
  savedValue,
  toFailure,
  watchRows,
} from '@/api';

import { latestQuery } from './history';

import type { Unsubscribe } from '@/device';
import type { Failure } from '@/types/loading';
import type { ChatMessage } from '@duocmua/domain/chat';

export type Latest = { rows: ChatMessage[]; readAt: number };

type Listeners = {
  onSaved(latest: Latest): void;
  onRead(latest: Latest): void;
  onFailure(failure: Failure): void;
};

const PATIENCE_MS = 5000;

const latestSource = defineSource({
  name: 'latestMessages',
  scope: 'personal',
  async fetch(threadId: string): Promise<Latest> {
    const { rows } = await fetchPage<ChatMessage>(latestQuery(threadId));
    return { rows, readAt: Date.now() };
  },
});

/** A thread's newest page: the saved one at once, then the server's as it changes. */
export function followLatest(
  threadId: string,
  isOnline: boolean,
  { onSaved, onRead, onFailure }: Listeners,
): Unsubscribe {
  let isWaiting = true;
  const restoring = savedValue(latestSource, threadId).then(
    saved => isWaiting && saved && onSaved(saved),
  );
  // A listener is silent on a bad link. A plain request gets through, or says why not.
  const timer = setTimeout(
    () =>
      restoring
        .then(() => loadSource(latestSource, threadId))
        .then(
          latest => isWaiting && onRead(latest),
          error => isWaiting && onFailure(toFailure(error)),
        ),
    isOnline ? PATIENCE_MS : 0,
  );

  function stopWaiting(): void {
    isWaiting = false;
    clearTimeout(timer);
  }

  function hear(rows: ChatMessage[]): void {
    const latest = { rows, readAt: Date.now() };
    stopWaiting();
    onRead(latest);
    // A full phone can't keep a copy, and should still show what arrived.
    putValue(latestSource, threadId, latest).catch(() => undefined);
  }

  const stopWatching = watchRows(latestQuery(threadId), hear, onFailure);
  return () => {
    stopWaiting();
    stopWatching();
  };
}
