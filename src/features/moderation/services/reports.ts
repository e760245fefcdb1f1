import { reportPath } from '@duocmua/domain/moderation';

import { createDoc, currentMember, FailureError, serverTime, toFailure } from '@/api';

import type { ReportReason, ReportTarget } from '@duocmua/domain/moderation';

/** A second report of the same post changes nothing, and isn't an error. */
export async function sendReport(
  target: ReportTarget,
  reason: ReportReason,
): Promise<void> {
  const reporterId = currentMember().id;
  try {
    await createDoc(
      reportPath(reporterId, target),
      {},
      { ...target, reporterId, reason, resolved: false, createdAt: serverTime() },
    );
  } catch (error) {
    const { kind, fault } = toFailure(error);
    // Someone who may write is refused only when the post has been deleted.
    throw kind === 'denied' && !fault ? new FailureError('notFound') : error;
  }
}
