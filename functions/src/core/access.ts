import { isMember, writeRestriction } from '@duocmua/domain/accounts';

import { fromSnapshot } from './documents';
import { refusal } from './refusal';

import type { Services } from './services';
import type { Account } from '@duocmua/domain/accounts';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

/** `account` admits someone who hasn't finished Profile setup; the others don't. */
export type AccountAccess = 'account' | 'member' | 'expert' | 'editor';

export function accountRef(db: Firestore, uid: string): DocumentReference {
  return db.collection('users').doc(uid);
}

export async function readAccount(
  db: Firestore,
  uid: string,
  transaction?: Transaction,
): Promise<Account | null> {
  const ref = accountRef(db, uid);
  return fromSnapshot<Account>(await (transaction?.get(ref) ?? ref.get()));
}

function holds(account: Account, access: AccountAccess): boolean {
  return (
    access === 'account' ||
    (isMember(account) && (access === 'member' || account.roles.includes(access)))
  );
}

/** The record decides, since a token outlives a role, a ban and the account itself. */
export async function admit(
  { db, clock }: Services,
  uid: string,
  { access, evenIfRestricted }: { access: AccountAccess; evenIfRestricted?: boolean },
): Promise<Account> {
  const account = await readAccount(db, uid);
  if (!account) {
    throw refusal('unauthenticated');
  }
  const restriction = writeRestriction(account, clock.now());
  if (restriction && !evenIfRestricted) {
    throw refusal('permission-denied', restriction);
  }
  if (!holds(account, access)) {
    throw refusal('permission-denied');
  }
  return account;
}
