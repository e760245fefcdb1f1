import { isMember } from '@duocmua/domain/accounts';
import { indexTerms, queryTerms } from '@duocmua/domain/search';
import { FieldPath } from 'firebase-admin/firestore';

import { readAccount, trigger } from '../core';

import type { Account } from '@duocmua/domain/accounts';
import type { Firestore, Query } from 'firebase-admin/firestore';

export const MEMBER_NAMES = 'memberNames';

function nameOf(account: Account | null): string | null {
  return isMember(account) ? account.displayName : null;
}

/** Files a member's present name under the start of each of its words. */
export function indexName(db: Firestore, uid: string): Promise<void> {
  const entry = db.collection(MEMBER_NAMES).doc(uid);
  return db.runTransaction(async transaction => {
    const name = nameOf(await readAccount(db, uid, transaction));
    if (name === null) {
      transaction.delete(entry);
    } else {
      transaction.set(entry, {
        terms: Object.fromEntries(indexTerms([name]).map(term => [term, true])),
      });
    }
  });
}

/** The entries, each under its uid, that have every word typed. Null if there is no word. */
export function namesMatching(db: Firestore, text: string): Query | null {
  const terms = queryTerms(text);
  return terms.length === 0
    ? null
    : terms.reduce<Query>(
        (query, term) => query.where(new FieldPath('terms', term), '==', true),
        db.collection(MEMBER_NAMES),
      );
}

export const memberRenamed = trigger<Account>(
  'users/{uid}',
  async ({ before, after, params }, { db }) => {
    if (nameOf(before) !== nameOf(after)) {
      await indexName(db, params.uid);
    }
  },
);
