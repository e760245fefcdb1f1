import { ACCOUNT_LIMITS } from '@duocmua/domain/accounts';
import { z } from 'zod';

import {
  accountRef,
  callable,
  nullOn,
  randomCode,
  readAccount,
  refusal,
  unlessExists,
} from '../core';

import { syncClaims } from './roles';

import type { Services } from '../core';
import type { Account, NewAccount, OpenAccount } from '@duocmua/domain/accounts';

type Stores = Pick<Services, 'db' | 'auth' | 'clock'>;

/** Writes nothing when the record already exists or the code drawn is taken. */
async function createAccount({ db, clock }: Stores, uid: string): Promise<void> {
  const fields: Omit<NewAccount, 'id' | 'createdAt'> = {
    authUid: uid,
    roles: ['farmer'],
    referralCode: randomCode(ACCOUNT_LIMITS.referralCodeLength),
    referredBy: null,
    referralCount: 0,
    unreadNotices: 0,
    banned: false,
    pausedUntil: null,
    deletionRequestedAt: null,
    termsAcceptedAt: null,
  };
  await db
    .batch()
    .create(accountRef(db, uid), { ...fields, createdAt: new Date(clock.now()) })
    .create(db.collection('referralCodes').doc(fields.referralCode), { userId: uid })
    .commit()
    .catch(unlessExists);
}

/** The account of an Auth user, made with its referral code and role claim if need be. */
export async function ensureAccount(services: Stores, uid: string): Promise<Account> {
  const user = await services.auth.getUser(uid).catch(nullOn('auth/user-not-found'));
  // A token outlives its user by up to an hour, and must not bring a purged account back.
  if (!user || user.disabled) {
    throw refusal('unauthenticated');
  }
  let account = await readAccount(services.db, uid);
  while (!account) {
    await createAccount(services, uid);
    account = await readAccount(services.db, uid);
  }
  if (String(user.customClaims?.roles) !== String(account.roles)) {
    await syncClaims(services, uid);
  }
  return account;
}

export const openAccount = callable<OpenAccount>({
  name: 'openAccount',
  access: 'token',
  input: z.null(),
  limit: { max: 60, per: 'hour' },
  handle: (_input, context) => ensureAccount(context, context.uid),
});
