import { accountRef, recount } from '../core';

import type { Firestore, Query } from 'firebase-admin/firestore';

export function unreadNotices(db: Firestore, uid: string): Query {
  return db.collection('notices').where('userId', '==', uid).where('isRead', '==', false);
}

export async function recountUnread(db: Firestore, uid: string): Promise<void> {
  await recount(accountRef(db, uid), 'unreadNotices', unreadNotices(db, uid));
}
