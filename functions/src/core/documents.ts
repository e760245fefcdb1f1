import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { nullOn } from './refusal';

import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** For `.catch` on an update whose document may have been deleted. */
export const unlessMissing = nullOn(GrpcStatus.NOT_FOUND);

/** For `.catch` on a `create` that an earlier try may have made. */
export const unlessExists = nullOn(GrpcStatus.ALREADY_EXISTS);

function withMillis(value: unknown): unknown {
  if (value instanceof Timestamp) {
    return value.toMillis();
  }
  if (Array.isArray(value)) {
    return value.map(withMillis);
  }
  return value && typeof value === 'object'
    ? Object.fromEntries(
        Object.entries(value).map(([key, part]) => [key, withMillis(part)]),
      )
    : value;
}

/** A document as the domain types it: with its id, and its times in ms. */
export function fromSnapshot<T>(snapshot: QueryDocumentSnapshot): T;
export function fromSnapshot<T>(snapshot: DocumentSnapshot | undefined): T | null;
export function fromSnapshot<T>(snapshot: DocumentSnapshot | undefined): T | null {
  return snapshot?.exists
    ? (withMillis({ ...snapshot.data(), id: snapshot.id }) as T)
    : null;
}

/** Every match, a page at a time. A page may be changed or deleted before the next is read. */
export async function* pagesOf(
  query: Query,
  size = PAGE_SIZE,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  let { docs } = await query.limit(size).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < size) {
      return;
    }
    ({ docs } = await query
      .startAfter(docs[size - 1])
      .limit(size)
      .get());
  }
}

export async function deleteAll(query: Query): Promise<void> {
  for await (const page of pagesOf(query)) {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

/** Sets a counter to the number of matches, so it stays right when events repeat. */
export async function recount(
  parent: DocumentReference,
  field: string,
  query: Query,
): Promise<void> {
  await parent.firestore
    .runTransaction(async transaction => {
      const counted = await transaction.get(query.count());
      // The parent isn't read, since concurrent recounts would then deadlock on it.
      transaction.update(parent, { [field]: counted.data().count });
    })
    .catch(unlessMissing);
}
