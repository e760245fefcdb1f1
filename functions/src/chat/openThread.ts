import { fault } from '@duocmua/domain/faults';
import { isOnSale } from '@duocmua/domain/market';
import { blockId } from '@duocmua/domain/moderation';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, fromSnapshot, refusal, unlessExists } from '../core';

import { newThread, threadIdOf } from './newThread';

import type { OpenThread, Thread } from '@duocmua/domain/chat';
import type { Listing } from '@duocmua/domain/market';
import type { Firestore } from 'firebase-admin/firestore';

async function eitherBlocks(db: Firestore, one: string, other: string): Promise<boolean> {
  const ids = [blockId(one, other), blockId(other, one)];
  const blocks = await db.getAll(...ids.map(id => db.collection('blocks').doc(id)));
  return blocks.some(({ exists }) => exists);
}

export const openThread = callable<OpenThread>({
  name: 'openThread',
  access: 'member',
  input: z.object({ listingId: idField }),
  limit: { max: 120, per: 'hour' },
  async handle({ listingId }, { db, clock, uid, account }) {
    const listing = fromSnapshot<Listing>(await db.doc(`listings/${listingId}`).get());
    if (!listing) {
      throw refusal('not-found', fault('chat.fault.notOnSale'));
    }
    const ref = db.collection('threads').doc(threadIdOf(listing, uid));
    const existing = fromSnapshot<Thread>(await ref.get());
    if (existing) {
      return existing;
    }
    if (!isOnSale(listing, clock.now())) {
      throw refusal('failed-precondition', fault('chat.fault.notOnSale'));
    }
    if (listing.sellerId === uid || (await eitherBlocks(db, uid, listing.sellerId))) {
      throw refusal('permission-denied', fault('chat.fault.cannotMessage'));
    }
    await ref.create(newThread(listing, account, clock.now())).catch(unlessExists);
    return fromSnapshot<Thread>(await ref.get())!;
  },
});
