import { idField } from '@duocmua/domain/validation';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore/lite';

import { attempt } from '../attempts';
import { firebase } from '../connection';
import { toFailure } from '../failure';

import { fromSnapshot } from './plain';
import { PAGE_SIZE } from './query';

import type { Page, RowQuery } from './query';
import type { QueryConstraint, QueryDocumentSnapshot } from 'firebase/firestore/lite';

// The cursor holds the whole timestamp and the id, so rows of one instant are never skipped.
function cursorAt(last: QueryDocumentSnapshot, order: RowQuery['orderBy']): string {
  return JSON.stringify(order ? [last.get(order[0]), last.id] : [last.id]);
}

function after(cursor: string): QueryConstraint {
  const values: unknown[] = JSON.parse(cursor);
  return startAfter(
    ...values.map(value =>
      value && typeof value === 'object' ? Timestamp.fromJSON(value) : value,
    ),
  );
}

export async function fetchDoc<T>(path: string): Promise<T | null> {
  return fromSnapshot<T>(await attempt(() => getDoc(doc(firebase().db, path))));
}

export async function fetchPage<R>(
  spec: RowQuery,
  cursor: string | null = null,
): Promise<Page<R>> {
  const size = spec.limit ?? PAGE_SIZE;
  const constraints = [
    ...(spec.where ?? []).map(filter => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    orderBy(documentId(), spec.orderBy?.[1]),
    ...(cursor ? [after(cursor)] : []),
    limit(size),
  ];
  const { docs } = await attempt(() =>
    getDocs(query(collection(firebase().db, spec.path), ...constraints)),
  );
  return {
    rows: docs.map(snapshot => fromSnapshot(snapshot) as R),
    next: docs.length === size ? cursorAt(docs[size - 1], spec.orderBy) : null,
  };
}

/** For rules that look at the document, under which a missing one is refused as well. */
export async function fetchGuardedDoc<T>(path: string): Promise<T | null> {
  try {
    return await fetchDoc<T>(path);
  } catch (error) {
    if (toFailure(error).kind === 'denied') {
      return null;
    }
    throw error;
  }
}

/** An id may come from a link, so one that could name another path finds nothing. */
export async function fetchById<T>(path: string, id: string): Promise<T | null> {
  return idField.safeParse(id).success ? fetchGuardedDoc<T>(`${path}/${id}`) : null;
}
