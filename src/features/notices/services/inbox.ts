import {
  callWrite,
  currentMember,
  defineSource,
  fetchPage,
  patchRow,
  refreshSources,
} from '@/api';

import type { Filter, RowQuery } from '@/api';
import type { MarkNoticesRead, Notice } from '@duocmua/domain/notices';

export function noticesOf(uid: string, ...filters: Filter[]): RowQuery {
  return {
    path: 'notices',
    where: [['userId', '==', uid], ...filters],
    orderBy: ['createdAt', 'desc'],
  };
}

export const inbox = defineSource({
  name: 'notices',
  scope: 'personal',
  fetch: (_args: null, cursor) =>
    fetchPage<Notice>(noticesOf(currentMember().id), cursor),
});

export async function markNoticesRead(
  which: { targetId: string } | { upTo: number },
): Promise<void> {
  await callWrite<MarkNoticesRead>('markNoticesRead', which);
  refreshSources(inbox);
}

/** Opening the item mustn't wait for this, so on a failure the notice just stays unread. */
export function markOneRead(id: string): void {
  callWrite<MarkNoticesRead>('markNoticesRead', { id })
    .then(() => patchRow(inbox, id, notice => ({ ...notice, isRead: true })))
    .catch(() => undefined);
}
