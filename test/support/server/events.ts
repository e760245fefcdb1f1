import { Timestamp } from 'firebase-admin/firestore';

import type { DocumentData, Firestore } from 'firebase-admin/firestore';

/** One write. With no `before` it made the document; with no `after` it deleted it. */
export type Write = {
  path: string;
  before?: DocumentData | null;
  after?: DocumentData | null;
};

function asStored(value: any): unknown {
  if (value instanceof Date) {
    return Timestamp.fromDate(value);
  }
  if (Array.isArray(value)) {
    return value.map(asStored);
  }
  return value && typeof value === 'object' && !(value instanceof Timestamp)
    ? Object.fromEntries(Object.keys(value).map(key => [key, asStored(value[key])]))
    : value;
}

/** The event that a trigger on the `document` pattern gets for this write. */
export function eventOf(db: Firestore, document: string, { path, before, after }: Write) {
  const match = new RegExp(`^${document.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(
    path,
  );
  if (!match) {
    throw new Error(`A trigger on ${document} doesn't fire for ${path}`);
  }
  const ref = db.doc(path);
  const snapshot = (fields?: DocumentData | null) => ({
    id: ref.id,
    ref,
    exists: Boolean(fields),
    data: () => asStored(fields ?? undefined),
  });
  return {
    params: { ...match.groups },
    data: { before: snapshot(before), after: snapshot(after) },
  };
}

/** Merges the fields into the document, or with null deletes it. */
export async function applyWrite(
  db: Firestore,
  path: string,
  fields: DocumentData | null,
): Promise<Write> {
  const ref = db.doc(path);
  const before = (await ref.get()).data();
  await (fields ? ref.set(fields, { merge: true }) : ref.delete());
  return { path, before, after: (await ref.get()).data() };
}
