import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, DOCUMENT_ID, pagesOf } from '../core';

import { recountUnread, unreadNotices } from './unread';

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
    for await (const page of pagesOf(chosen(unreadNotices(db, uid), input))) {
      const batch = db.batch();
      page.forEach(({ ref }) => batch.update(ref, { isRead: true }));
      await batch.commit();
    }
    await recountUnread(db, uid);
    return null;
  },
});
