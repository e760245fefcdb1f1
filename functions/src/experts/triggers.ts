import { asOf } from '@duocmua/domain/experts';

import { deleteAll, fromSnapshot, trigger } from '../core';
import { notify, withdrawNotices } from '../notices';
import { removePhotos } from '../photos';

import { questionRef } from './store';

import type { FollowUp, Question } from '@duocmua/domain/experts';
import type { Notice } from '@duocmua/domain/notices';
import type { Firestore } from 'firebase-admin/firestore';

function about({
  id,
  text,
}: Question): Pick<Notice, 'target' | 'subject'> & { key: string } {
  return { key: id, target: { type: 'question', id }, subject: text };
}

async function readQuestion(db: Firestore, id: string): Promise<Question | null> {
  return fromSnapshot<Question>(await questionRef(db, id).get());
}

export const questionWritten = trigger<Question>(
  'questions/{id}',
  async ({ before, after }, context) => {
    if (before && !after) {
      await deleteAll(
        context.db.collection('followUps').where('questionId', '==', before.id),
      );
      await removePhotos(context, before.askerId, before.photoUrls);
      await withdrawNotices(context.db, about(before).target);
    }
    if (!before || !after) {
      return;
    }
    // A late event may name someone who has been renamed or purged since.
    const answered =
      after.answer !== before.answer && (await readQuestion(context.db, after.id));
    if (answered) {
      await notify(context, {
        ...about(after),
        kind: 'answer',
        userId: after.askerId,
        actorId: answered.expertId,
        actorName: answered.expertName,
        // A farmer may be about to act on advice that a revision corrects.
        raiseAt: after.revisedAt ?? after.answeredAt ?? undefined,
      });
    }
    if (after.closedBy === 'time' && !before.closedBy && after.answer === null) {
      await notify(context, {
        ...about(after),
        kind: 'questionUnanswered',
        userId: after.askerId,
      });
    }
  },
);

export const followUpWritten = trigger<FollowUp>(
  'followUps/{id}',
  async ({ before, after }, context) => {
    if (before && !after) {
      await removePhotos(context, before.authorId, before.photoUrls);
    }
    if (before || !after) {
      return;
    }
    const question = await readQuestion(context.db, after.questionId);
    const sent = fromSnapshot<FollowUp>(
      await context.db.doc(`followUps/${after.id}`).get(),
    );
    if (question && sent) {
      const { askerId, expertId } = asOf(question, after.createdAt);
      await notify(context, {
        ...about(question),
        kind: 'followUp',
        userId: after.authorId === askerId ? expertId : askerId,
        actorId: sent.authorId,
        actorName: sent.authorName,
        raiseAt: after.createdAt,
      });
    }
  },
);
