import { fault } from '@duocmua/domain/faults';
import { DECISIONS, POST_TYPES } from '@duocmua/domain/moderation';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, fromSnapshot, refusal, stableId } from '../core';

import { AUDIT_LOG, recordAct } from './audit';
import { copyOf, hiding, recordsOf } from './posts';

import type { Post } from './posts';
import type { ReportedPost, ReviewPost } from '@duocmua/domain/moderation';

export const reviewPost = callable<ReviewPost>({
  name: 'reviewPost',
  access: 'editor',
  input: z.object({
    targetType: z.enum(POST_TYPES),
    targetId: idField,
    queuedAt: z.number(),
    decision: z.enum(DECISIONS),
  }),
  async handle({ queuedAt, decision, ...target }, context) {
    const { db, account: editor } = context;
    const records = recordsOf(db, target);
    // One entry for each stay in the queue, so a retry or a second editor finds it there.
    const entryRef = db
      .collection(AUDIT_LOG)
      .doc(stableId(records.row.id, String(queuedAt)));
    const removes = decision === 'remove';

    await db.runTransaction(async transaction => {
      const [entry, row, postSnapshot] = await transaction.getAll(
        entryRef,
        records.row,
        records.post,
      );
      if (entry.exists && removes === (entry.get('action') === 'postRemoved')) {
        return;
      }
      const post = fromSnapshot<Post>(postSnapshot);
      if (!post || fromSnapshot<ReportedPost>(row)?.queuedAt !== queuedAt) {
        throw refusal('failed-precondition', fault('moderation.fault.alreadyReviewed'));
      }
      if (removes) {
        // The post's own triggers clear up after it, as when its author deletes it.
        transaction.delete(records.post);
      } else {
        const open = await transaction.get(records.openReports);
        open.forEach(({ ref }) => transaction.update(ref, { resolved: true }));
        transaction.update(records.post, hiding(target, null));
      }
      transaction.delete(records.row);
      const { authorId, authorName, title, text, place } = copyOf(target, post);
      const kept = post.hiddenReason ? 'postRestored' : 'postKept';
      recordAct(context, transaction, {
        id: entryRef.id,
        action: removes ? 'postRemoved' : kept,
        editor,
        userId: authorId,
        userName: authorName,
        subject: title || text,
        place,
      });
    });
    return null;
  },
});
