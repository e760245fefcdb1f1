import { isMember, referralCodeField } from '@duocmua/domain/accounts';
import { fault } from '@duocmua/domain/faults';
import { z } from 'zod';

import { accountRef, callable, readAccount, recount, refusal, stableId } from '../core';

import type { LinkReferral } from '@duocmua/domain/accounts';
import type { Firestore } from 'firebase-admin/firestore';

export const linkReferral = callable<LinkReferral>({
  name: 'linkReferral',
  access: 'account',
  input: z.object({ code: referralCodeField }),
  limit: { max: 20, per: 'hour' },
  async handle({ code }, { db, uid }) {
    const holder = await db.collection('referralCodes').doc(code).get();
    const referrer = holder.exists ? await readAccount(db, holder.get('userId')) : null;
    // Only a member refers, and a member can no longer be referred, so no loop can form.
    if (!isMember(referrer) || referrer.id === uid) {
      throw refusal('not-found', fault('account.fault.referralNotFound'));
    }
    await db.runTransaction(async transaction => {
      const account = await readAccount(db, uid, transaction);
      if (account?.referredBy === referrer.id) {
        return;
      }
      if (account?.referredBy !== null || isMember(account)) {
        throw refusal('failed-precondition', fault('account.fault.referralClosed'));
      }
      transaction.update(accountRef(db, uid), { referredBy: referrer.id });
    });
    return { referrerName: referrer.displayName };
  },
});

/** Puts a new member on their referrer's list. */
export async function listReferral(db: Firestore, uid: string): Promise<void> {
  const referrals = db.collection('referrals');
  const referrerId = await db.runTransaction(async transaction => {
    // Read anew, so that a late event can't restore an old name or a purged person.
    const account = await readAccount(db, uid, transaction);
    if (!isMember(account) || !account.referredBy) {
      return null;
    }
    transaction.set(referrals.doc(stableId('referral', uid)), {
      referrerId: account.referredBy,
      referredId: uid,
      displayName: account.displayName,
      createdAt: new Date(account.createdAt),
    });
    return account.referredBy;
  });
  if (referrerId) {
    await recount(
      accountRef(db, referrerId),
      'referralCount',
      referrals.where('referrerId', '==', referrerId),
    );
  }
}
