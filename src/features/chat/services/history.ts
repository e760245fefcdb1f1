import { messagesPath } from '@duocmua/domain/chat';

import { PAGE_SIZE } from '@/api';

import type { Page, RowQuery } from '@/api';
import type { ChatMessage } from '@duocmua/domain/chat';

/** An unbroken run of a thread's messages, newest first. */
export type History = { rows: ChatMessage[]; hasMore: boolean };

export const NO_HISTORY: History = { rows: [], hasMore: false };

export function latestQuery(threadId: string): RowQuery {
  return { path: messagesPath(threadId), orderBy: ['sentAt', 'desc'] };
}

/** Starts within what is known, since a date is coarser than the server's times. */
export function earlierQuery(threadId: string, { rows }: History): RowQuery {
  const before = Math.floor(rows[rows.length - 1].sentAt) + 1;
  return {
    ...latestQuery(threadId),
    where: [['sentAt', '<', new Date(before)]],
    limit: PAGE_SIZE + rows.filter(({ sentAt }) => sentAt < before).length,
  };
}

/** Null unless the older run holds the newer one's last message, which proves them adjacent. */
function joined(newer: ChatMessage[], older: History): History | null {
  const seam = older.rows.findIndex(({ id }) => id === newer[newer.length - 1]?.id);
  return seam < 0 ? null : { ...older, rows: [...newer, ...older.rows.slice(seam + 1)] };
}

/** After more than a page arrived unseen, what was known is let go and paged in again. */
export function withLatest(known: History, latest: ChatMessage[]): History {
  const hasMore = latest.length >= PAGE_SIZE;
  return (hasMore && joined(latest, known)) || { rows: latest, hasMore };
}

export function withEarlier(known: History, { rows, next }: Page<ChatMessage>): History {
  return joined(known.rows, { rows, hasMore: next !== null }) ?? known;
}
