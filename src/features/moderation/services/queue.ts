import {
  callWrite,
  defineSource,
  fetchPage,
  patchRow,
  refreshSources,
  toFailure,
} from '@/api';

import { auditLog } from './audit';

import type { Decision, ReportedPost, ReviewPost } from '@duocmua/domain/moderation';

export const reportQueue = defineSource({
  name: 'reportQueue',
  scope: 'personal',
  fetch: (_args: null, cursor) =>
    fetchPage<ReportedPost>({ path: 'reportedPosts', orderBy: ['rank', 'asc'] }, cursor),
});

export async function review(
  { id, targetType, targetId, queuedAt }: ReportedPost,
  decision: Decision,
): Promise<void> {
  try {
    await callWrite<ReviewPost>('reviewPost', {
      targetType,
      targetId,
      queuedAt,
      decision,
    });
  } catch (error) {
    if (toFailure(error).kind === 'conflict') {
      refreshSources(reportQueue);
    }
    throw error;
  }
  await patchRow(reportQueue, id, () => null);
  refreshSources(auditLog);
}
