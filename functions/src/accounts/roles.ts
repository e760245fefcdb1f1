import { isDeepStrictEqual } from 'node:util';

import { accountRef, nullOn, readAccount, refusal } from '../core';

import type { Services } from '../core';
import type { Account, Role } from '@duocmua/domain/accounts';
import type { Transaction } from 'firebase-admin/firestore';

type Stores = Pick<Services, 'db' | 'auth'>;

const STAFF_ROLES = ['expert', 'editor'] as const;

type RoleChanges = Partial<Record<(typeof STAFF_ROLES)[number], boolean>>;

async function setClaims({ auth }: Stores, uid: string, roles: Role[]): Promise<void> {
  await auth.setCustomUserClaims(uid, { roles }).catch(nullOn('auth/user-not-found'));
}

/** Copies the record's roles into the user's claims, which each new token carries. */
export async function syncClaims(stores: Stores, uid: string): Promise<void> {
  const { db } = stores;
  let written: Role[] | undefined;
  let account = await readAccount(db, uid);
  // Auth has no transactions, so look again in case the roles changed meanwhile.
  while (account && !isDeepStrictEqual(account.roles, written)) {
    written = account.roles;
    await setClaims(stores, uid, written);
    account = await readAccount(db, uid);
  }
}

function rolesAfter(account: Account | null, changes: RoleChanges): Role[] {
  if (!account) {
    throw refusal('not-found');
  }
  return [
    'farmer',
    ...STAFF_ROLES.filter(role => changes[role] ?? account.roles.includes(role)),
  ];
}

/**
 * Grants (true) or revokes (false) the roles named, in the record and the claims alike.
 * `onChange` adds writes that land with the change, and isn't called when there is none.
 */
export async function setRoles(
  stores: Stores,
  uid: string,
  changes: RoleChanges,
  onChange?: (transaction: Transaction) => void,
): Promise<void> {
  const { db } = stores;
  // Claims go first, as the app renews its token the moment that the record changes.
  // A claim opens nothing until the record agrees.
  await setClaims(stores, uid, rolesAfter(await readAccount(db, uid), changes));
  try {
    await db.runTransaction(async transaction => {
      const account = await readAccount(db, uid, transaction);
      const roles = rolesAfter(account, changes);
      if (!isDeepStrictEqual(roles, account?.roles)) {
        transaction.update(accountRef(db, uid), { roles });
        onChange?.(transaction);
      }
    });
  } finally {
    await syncClaims(stores, uid);
  }
}
