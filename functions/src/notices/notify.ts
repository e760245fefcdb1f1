import { blockId } from '@duocmua/domain/moderation';
import { excerpt } from '@duocmua/domain/text';
import { FieldValue } from 'firebase-admin/firestore';

import { accountRef, fromSnapshot, stableId, unlessMissing } from '../core';

import type { Services } from '../core';
import type { Notice, NoticeKind } from '@duocmua/domain/notices';

type NewNotice = Pick<Notice, 'kind' | 'target' | 'subject'> &
  Partial<Pick<Notice, 'actorId' | 'actorName'>> & {
    /** Null for a former member, who is told nothing. */
    userId: string | null;
    /** What happened, such as a reply's id. A user gets one notice for each kind and key. */
    key: string;
    /** The time of the latest event under this key. A later one raises the notice again. */
    raiseAt?: number;
  };

const SUBJECT_LENGTH = 120;

// Someone who asked an expert still needs to hear of the answer.
const SILENCED_BY_BLOCK: NoticeKind[] = ['reply', 'message'];

/** Safe to repeat. Nobody is told of their own act, and a missing account gets nothing. */
export async function notify(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  notice: NewNotice,
): Promise<void> {
  const {
    userId,
    key,
    kind,
    target,
    subject,
    actorId = null,
    actorName = null,
    raiseAt,
  } = notice;
  if (!userId || userId === actorId) {
    return;
  }
  if (actorId && SILENCED_BY_BLOCK.includes(kind)) {
    const block = await db.collection('blocks').doc(blockId(userId, actorId)).get();
    if (block.exists) {
      return;
    }
  }
  const ref = db.collection('notices').doc(stableId('notice', userId, kind, key));
  await db
    .runTransaction(async transaction => {
      const earlier = fromSnapshot<Notice>(await transaction.get(ref));
      if (earlier && (raiseAt ?? 0) <= earlier.createdAt) {
        return;
      }
      transaction.set(ref, {
        userId,
        kind,
        target,
        subject: excerpt(subject, SUBJECT_LENGTH),
        actorId,
        actorName,
        createdAt: new Date(raiseAt ?? clock.now()),
        isRead: false,
      });
      // Counted with the notice itself, so once. With no account, the whole write fails.
      transaction.update(accountRef(db, userId), {
        unreadNotices: FieldValue.increment(earlier?.isRead === false ? 0 : 1),
      });
    })
    .catch(unlessMissing);
}
