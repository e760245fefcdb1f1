import { formatMoment } from '@duocmua/domain/dates';

import { fromSnapshot, unlessMissing } from '../core';
import { notify } from '../notices';

import { recordsOf } from './posts';

import type { Services } from '../core';
import type { ReportedPost, ReportTarget } from '@duocmua/domain/moderation';
import type { DocumentReference } from 'firebase-admin/firestore';

const KINDS = { topic: 'bài viết', reply: 'câu trả lời', listing: 'tin đăng' };

/** True for just one of the events that see the same hiding. */
function claimMail(row: DocumentReference): Promise<boolean> {
  return row.firestore.runTransaction(async transaction => {
    const isMine = (await transaction.get(row)).get('isOperatorTold') === false;
    if (isMine) {
      transaction.update(row, { isOperatorTold: true });
    }
    return isMine;
  });
}

/** Tells the author and the operator, once each, if the post is hidden. */
export async function announceHiding(
  services: Services,
  target: ReportTarget,
): Promise<void> {
  const records = recordsOf(services.db, target);
  const row = fromSnapshot<ReportedPost>(await records.row.get());
  if (!row?.hiddenAt || row.isOperatorTold) {
    return;
  }
  await notify(services, {
    userId: row.authorId,
    kind: 'postHidden',
    key: row.id,
    raiseAt: row.hiddenAt,
    target: row.place,
    subject: row.title || row.text,
  });
  if (!(await claimMail(records.row))) {
    return;
  }
  const kind = KINDS[row.targetType];
  try {
    // No name and none of the post's words, since the purge can't reach a mailbox.
    await services.mail.send({
      to: services.settings.operatorEmail,
      subject: `Được Mùa: một ${kind} đã bị ẩn, cần xem xét`,
      text: [
        `Một ${kind} (${records.post.path}) bị nhiều người báo cáo và đã tự động ẩn lúc ${formatMoment(row.hiddenAt)}.`,
        'Biên tập viên hãy mở Công cụ biên tập > Báo cáo vi phạm để khôi phục hoặc gỡ bỏ.',
      ].join('\n'),
    });
  } catch (error) {
    // The event is retried, and must find the mail still to be sent.
    await records.row.update({ isOperatorTold: false }).catch(unlessMissing);
    throw error;
  }
}
