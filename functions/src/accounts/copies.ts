import { bylineOf, isMember } from '@duocmua/domain/accounts';

import { BYLINE, linkedDocuments, pagesOf, readAccount } from '../core';

import type { Context, PersonLink } from '../core';
import type { Member } from '@duocmua/domain/accounts';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

function copiedValues(
  { copies = {} }: PersonLink,
  member: Member,
): Record<string, unknown> {
  const byline = bylineOf(member);
  return Object.fromEntries(
    Object.entries(copies).map(([part, field]) => [
      field,
      byline[BYLINE.copies[part as keyof typeof copies]],
    ]),
  );
}

/** In a transaction with the account, so that neither an older rename nor a purge is overtaken. */
function refreshPage(
  db: Firestore,
  uid: string,
  link: PersonLink,
  page: QueryDocumentSnapshot[],
): Promise<void> {
  return db.runTransaction(async transaction => {
    const account = await readAccount(db, uid, transaction);
    const values = isMember(account) ? copiedValues(link, account) : {};
    const stale = page.filter(copy =>
      Object.entries(values).some(([field, value]) => copy.get(field) !== value),
    );
    if (stale.length === 0) {
      return;
    }
    for (const copy of await transaction.getAll(...stale.map(({ ref }) => ref))) {
      if (copy.exists && copy.get(link.user) !== null) {
        transaction.update(copy.ref, values);
      }
    }
  });
}

/** Brings every copy of a person's name, avatar and expert badge up to date. */
export async function refreshCopies(
  { db, holdings }: Context,
  uid: string,
): Promise<void> {
  for (const holding of holdings) {
    for (const link of holding.links.filter(({ copies }) => copies)) {
      for await (const page of pagesOf(linkedDocuments(db, holding, link, uid))) {
        await refreshPage(db, uid, link, page);
      }
    }
  }
}
