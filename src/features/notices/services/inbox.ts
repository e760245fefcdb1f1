import { callWrite, currentMember, defineSource, fetchPage, refreshSources } from '@/api';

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

export async function markRead(which: MarkNoticesRead['input']): Promise<void> {
  await callWrite<MarkNoticesRead>('markNoticesRead', which);
  refreshSources(inbox);
}
