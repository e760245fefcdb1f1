import { FieldValue } from 'firebase-admin/firestore';

import { accountRef, trigger, unlessMissing } from '../core';

import type { Block } from '@duocmua/domain/moderation';

/** Lists blocks in the account record, which the app already follows and keeps offline. */
export const blockWritten = trigger<Block>(
  'blocks/{id}',
  async ({ before, after }, { db }) => {
    const block = after ?? before;
    if (!block || (before && after)) {
      return;
    }
    await db
      .runTransaction(async transaction => {
        // The event may be older than an unblock, so the row itself decides.
        const { exists } = await transaction.get(db.collection('blocks').doc(block.id));
        transaction.update(accountRef(db, block.userId), {
          blockedIds: exists
            ? FieldValue.arrayUnion(block.blockedId)
            : FieldValue.arrayRemove(block.blockedId),
        });
      })
      .catch(unlessMissing);
  },
);
