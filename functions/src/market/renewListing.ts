import { formatMoment, MINUTE_MS } from '@duocmua/domain/dates';
import { fault } from '@duocmua/domain/faults';
import { mayRenew, renewableAt } from '@duocmua/domain/market';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, fromSnapshot, refusal } from '../core';

import type { Listing, RenewListing } from '@duocmua/domain/market';

// A call this soon after a renewal is its retry, and gets the same answer.
const RETRY_MS = 5 * MINUTE_MS;

/** Also puts a sold listing back on sale, in its old place if it is too young to be lifted. */
export const renewListing = callable<RenewListing>({
  name: 'renewListing',
  access: 'member',
  input: z.object({ id: idField }),
  handle: ({ id }, { db, clock, uid }) =>
    db.runTransaction(async transaction => {
      const now = clock.now();
      const ref = db.collection('listings').doc(id);
      const listing = fromSnapshot<Listing>(await transaction.get(ref));
      if (!listing) {
        throw refusal('not-found');
      }
      if (listing.sellerId !== uid) {
        throw refusal('permission-denied');
      }
      if (listing.hidden) {
        throw refusal('failed-precondition', fault('market.fault.hidden'));
      }
      if (!mayRenew(listing, now) && now - listing.renewedAt > RETRY_MS) {
        const from = formatMoment(renewableAt(listing));
        throw refusal('failed-precondition', fault('market.fault.tooSoon', { from }));
      }
      const isDue = now >= renewableAt(listing);
      transaction.update(ref, {
        status: 'active',
        ...(isDue && { renewedAt: new Date(now) }),
      });
      return { status: 'active', renewedAt: isDue ? now : listing.renewedAt };
    }),
});
