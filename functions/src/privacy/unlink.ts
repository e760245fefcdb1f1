import { FieldValue } from 'firebase-admin/firestore';

import { linkedDocuments, pagesOf, unlessMissing } from '../core';

import type { Holding, PersonLink } from '../core';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

function emptied(value: unknown, text: '' | null): unknown {
  if (Array.isArray(value)) {
    return [];
  }
  return typeof value === 'string' ? text : null;
}

/** One write a document, so that each is either still found by its uid or wholly done. */
function release(
  document: QueryDocumentSnapshot,
  link: PersonLink,
  uid: string,
): Promise<unknown> {
  const { user, purge, copies = {}, photos = [] } = link;
  if (purge === 'delete') {
    return document.ref.delete();
  }
  const changes = Object.fromEntries([
    ...purge.blank.map(field => [field, emptied(document.get(field), '')]),
    ...(purge.pullFrom ?? []).map(field => [field, FieldValue.arrayRemove(uid)]),
    ...photos.map(field => [field, emptied(document.get(field), null)]),
    ...Object.entries(copies).map(([part, field]) => [
      field,
      part === 'expert' ? false : null,
    ]),
    [user, null],
  ]);
  // A trigger may have deleted it along with its parent.
  return document.ref.update(changes).catch(unlessMissing);
}

/** Deletes or anonymises the documents that one link ties to a person, and counts them. */
export async function unlink(
  db: Firestore,
  holding: Holding,
  link: PersonLink,
  uid: string,
): Promise<number> {
  let count = 0;
  for await (const page of pagesOf(linkedDocuments(db, holding, link, uid))) {
    await Promise.all(page.map(document => release(document, link, uid)));
    count += page.length;
  }
  return count;
}
