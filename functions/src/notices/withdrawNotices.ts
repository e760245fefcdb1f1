import { pagesOf, unlessMissing } from '../core';

import { recountUnread } from './unread';

import type { NoticeTarget } from '@duocmua/domain/notices';
import type { Firestore } from 'firebase-admin/firestore';

/** Deletes everyone's notices about something private that is gone, since they quote it. */
export async function withdrawNotices(
  db: Firestore,
  { type, id }: NoticeTarget,
): Promise<void> {
  for await (const page of pagesOf(
    db.collection('notices').where('target.id', '==', id),
  )) {
    for (const notice of page.filter(one => one.get('target.type') === type)) {
      // Deleted last, so that a run cut short still finds whose count to put right.
      await notice.ref.update({ isRead: true }).catch(unlessMissing);
      await recountUnread(db, notice.get('userId'));
      await notice.ref.delete();
    }
  }
}
