import { asOf } from '@duocmua/domain/experts';

import { deleteAll, fromSnapshot, trigger } from '../core';
import { notify } from '../notices';
import { removePhotos } from '../photos';

import { questionRef } from './store';

import type { FollowUp, Question } from '@duocmua/domain/experts';
import type { Notice } from '@duocmua/domain/notices';

function about({
  id,
  text,
}: Question): Pick<Notice, 'target' | 'subject'> & { key: string } {
  return { key: id, target: { type: 'question', id }, subject: text };
}

export const questionWritten = trigger<Question>(
  'questions/{id}',
  async ({ before, after }, context) => {
    if (before && !after) {
      await deleteAll(
        context.db.collection('followUps').where('questionId', '==', before.id),
      );
      await removePhotos(context, before.askerId, before.photoUrls);
    }
    if (!before || !after) {
      return;
    }
    if (after.answer !== before.answer) {
      await notify(context, {
        ...about(after),
        kind: 'answer',
        userId: after.askerId,
        actorId: after.expertId,
        actorName: after.expertName,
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
    const question = fromSnapshot<Question>(
      await questionRef(context.db, after.questionId).get(),
    );
    if (question) {
      const { askerId, expertId } = asOf(question, after.createdAt);
      await notify(context, {
        ...about(question),
        kind: 'followUp',
        userId: after.authorId === askerId ? expertId : askerId,
        actorId: after.authorId,
        actorName: after.authorName,
        raiseAt: after.createdAt,
      });
    }
  },
);
