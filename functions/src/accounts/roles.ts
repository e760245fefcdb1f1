import { isDeepStrictEqual } from 'node:util';

import { accountRef, nullOn, readAccount, refusal } from '../core';

import type { Services } from '../core';
import type { Role } from '@duocmua/domain/accounts';

type Stores = Pick<Services, 'db' | 'auth'>;

const STAFF_ROLES = ['expert', 'editor'] as const;

/** Copies the record's roles into the user's claims, which each new token carries. */
export async function syncClaims({ db, auth }: Stores, uid: string): Promise<void> {
  let written: Role[] | undefined;
  let account = await readAccount(db, uid);
  // Auth has no transactions, so look again in case the roles changed meanwhile.
  while (account && !isDeepStrictEqual(account.roles, written)) {
    written = account.roles;
    await auth
      .setCustomUserClaims(uid, { roles: written })
      .catch(nullOn('auth/user-not-found'));
    account = await readAccount(db, uid);
  }
}

/** Grants (true) or revokes (false) the roles named, in the record and the claims alike. */
export async function setRoles(
  stores: Stores,
  uid: string,
  changes: Partial<Record<(typeof STAFF_ROLES)[number], boolean>>,
): Promise<void> {
  const { db } = stores;
  await db.runTransaction(async transaction => {
    const account = await readAccount(db, uid, transaction);
    if (!account) {
      throw refusal('not-found');
    }
    const held = STAFF_ROLES.filter(
      role => changes[role] ?? account.roles.includes(role),
    );
    transaction.update(accountRef(db, uid), { roles: ['farmer', ...held] });
  });
  await syncClaims(stores, uid);
}
