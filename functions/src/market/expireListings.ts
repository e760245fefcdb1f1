import { LISTING_LIFE_MS, LISTING_WARNING_MS, expiresAt } from '@duocmua/domain/market';
import { GrpcStatus } from 'firebase-admin/firestore';

import { fromSnapshot, nullOn, pagesOf, unlessMissing } from '../core';
import { notify } from '../notices';

import type { Context, Job } from '../core';
import type { Listing } from '@duocmua/domain/market';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

async function settle(context: Context, snapshot: QueryDocumentSnapshot): Promise<void> {
  const listing = fromSnapshot<Listing>(snapshot);
  if (expiresAt(listing) <= context.clock.now()) {
    // It may have been renewed, sold or deleted since its page was read.
    await snapshot.ref
      .update({ status: 'removed' }, { lastUpdateTime: snapshot.updateTime })
      .catch(nullOn(GrpcStatus.FAILED_PRECONDITION))
      .catch(unlessMissing);
  } else if (!listing.hidden) {
    await notify(context, {
      userId: listing.sellerId,
      kind: 'listingExpiring',
      key: `${listing.id}:${listing.renewedAt}`,
      target: { type: 'listing', id: listing.id },
      subject: listing.title,
    });
  }
}

/** Ends listings that have run out, and warns the sellers of those about to. */
export const expireListings: Job = {
  schedule: '0 7 * * *',
  async run(context) {
    const warnedFrom = context.clock.now() - LISTING_LIFE_MS + LISTING_WARNING_MS;
    const old = context.db
      .collection('listings')
      .where('status', '==', 'active')
      .where('renewedAt', '<=', new Date(warnedFrom))
      .orderBy('renewedAt');
    for await (const page of pagesOf(old)) {
      // In turn, since one seller's notices all write to one account.
      for (const snapshot of page) {
        await settle(context, snapshot);
      }
    }
  },
};
