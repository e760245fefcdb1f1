import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { accountRef, callable, DOCUMENT_ID, pagesOf, recount } from '../core';

import type { MarkNoticesRead } from '@duocmua/domain/notices';
import type { Query } from 'firebase-admin/firestore';

const LATEST_TIMESTAMP = Date.UTC(9999, 0);

function chosen(unread: Query, input: MarkNoticesRead['input']): Query {
  if ('id' in input) {
    return unread.where(DOCUMENT_ID, '==', input.id);
  }
  return 'targetId' in input
    ? unread.where('target.id', '==', input.targetId)
    : unread.where('createdAt', '<=', new Date(input.upTo)).orderBy('createdAt', 'desc');
}

export const markNoticesRead = callable<MarkNoticesRead>({
  name: 'markNoticesRead',
  access: 'account',
  evenIfRestricted: true,
  input: z.union([
    z.object({ id: idField }),
    z.object({ targetId: idField }),
    z.object({ upTo: z.number().min(0).max(LATEST_TIMESTAMP) }),
  ]),
  limit: { max: 120, per: 'minute' },
  async handle(input, { db, uid }) {
    const unread = db
      .collection('notices')
      .where('userId', '==', uid)
      .where('isRead', '==', false);
    for await (const page of pagesOf(chosen(unread, input))) {
      const batch = db.batch();
      page.forEach(({ ref }) => batch.update(ref, { isRead: true }));
      await batch.commit();
    }
    await recount(accountRef(db, uid), 'unreadNotices', unread);
    return null;
  },
});
