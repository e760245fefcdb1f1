import {
  callWrite,
  currentMember,
  defineSource,
  fetchById,
  fetchPage,
  loadSource,
  patchRow,
  putValue,
} from '@/api';

import type { Filter, RowQuery } from '@/api';
import type { OpenThread, Thread } from '@duocmua/domain/chat';

export function inboxQuery(...filters: Filter[]): RowQuery {
  return {
    path: 'threads',
    where: [['memberIds', 'array-contains', currentMember().id], ...filters],
    orderBy: ['lastAt', 'desc'],
  };
}

export const threadList = defineSource({
  name: 'threads',
  scope: 'personal',
  fetch: (_args: null, cursor) => fetchPage<Thread>(inboxQuery(), cursor),
});

export const threadSource = defineSource({
  name: 'thread',
  scope: 'personal',
  fetch: (id: string) => fetchById<Thread>('threads', id),
});

// The answer never changes, so a second Contact needs no connection.
const listingThread = defineSource({
  name: 'listingThread',
  scope: 'personal',
  freshForMs: Infinity,
  async fetch({ listingId }: { listingId: string; sellerId: string }) {
    const thread = await callWrite<OpenThread>('openThread', { listingId });
    if (thread.buyerId === currentMember().id) {
      await putValue(threadSource, thread.id, thread);
    }
    return thread.id;
  },
});

/** The id of the member's thread about a listing. */
export function threadAbout(listingId: string, sellerId: string): Promise<string> {
  return loadSource(listingThread, { listingId, sellerId });
}

/** Keeps what an open thread hears, for the inbox and for the next opening. */
export function keepThread(thread: Thread): void {
  Promise.allSettled([
    putValue(threadSource, thread.id, thread),
    patchRow(threadList, thread.id, () => thread),
  ]);
}
