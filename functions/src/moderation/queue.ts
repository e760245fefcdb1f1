import { countReasons, queueRank, REPORTS_TO_HIDE } from '@duocmua/domain/moderation';

import { deleteAll, fromSnapshot } from '../core';

import { copyOf, hiding, recordsOf } from './posts';

import type { Services } from '../core';
import type { Post } from './posts';
import type { ReportedPost, ReportTarget } from '@duocmua/domain/moderation';

/**
 * Brings a post's row in the queue up to date, and hides the post at the third open report.
 * It looks only at what is stored now, so events may repeat and come in any order.
 */
export async function settleQueue(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  { targetType, targetId }: ReportTarget,
): Promise<void> {
  const target = { targetType, targetId };
  const records = recordsOf(db, target);
  const postExists = await db.runTransaction(async transaction => {
    const [postSnapshot, rowSnapshot] = await transaction.getAll(
      records.post,
      records.row,
    );
    const post = fromSnapshot<Post>(postSnapshot);
    const row = fromSnapshot<ReportedPost>(rowSnapshot);
    const open = await transaction.get(records.openReports);
    // A hidden post stays in the queue even when its reporters have left.
    if (!post || (open.empty && !post.hiddenReason)) {
      if (row) {
        transaction.delete(records.row);
      }
      return post !== null;
    }
    const reasons = countReasons(open.docs.map(report => report.get('reason')));
    const hidesNow = !post.hiddenReason && open.size >= REPORTS_TO_HIDE;
    const isHidden = hidesNow || Boolean(post.hiddenReason);
    const queuedAt = row?.queuedAt ?? clock.now();
    if (hidesNow) {
      transaction.update(records.post, hiding(target, reasons[0].reason));
    }
    transaction.set(records.row, {
      ...target,
      ...copyOf(target, post),
      reasons,
      queuedAt: new Date(queuedAt),
      hiddenAt: isHidden ? new Date(row?.hiddenAt ?? clock.now()) : null,
      isOperatorTold: row?.isOperatorTold ?? false,
      rank: queueRank(queuedAt, isHidden),
    });
    return true;
  });
  if (!postExists) {
    await deleteAll(records.reports);
  }
}
