import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { fromSnapshot } from './documents';
import { DOCUMENT_ID } from './holdings';

import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

type Paging = { order: string; size: number; cursor: string | null };

/** Seconds, nanoseconds and id, so that documents of one instant are never skipped. */
export const cursorField = z
  .string()
  .regex(/^\d{1,11}:\d{1,9}:(?!__)[\w-]{1,128}$/)
  .nullable();

function cursorAt(last: QueryDocumentSnapshot, order: string): string {
  const { seconds, nanoseconds }: Timestamp = last.get(order);
  return `${seconds}:${nanoseconds}:${last.id}`;
}

function after(query: Query, cursor: string): Query {
  const [seconds, nanoseconds, id] = cursor.split(':');
  return query.startAfter(new Timestamp(Number(seconds), Number(nanoseconds)), id);
}

/** One page for a caller, latest first by the time field `order`. */
export async function latestPage<T, Row>(
  query: Query,
  { order, size, cursor }: Paging,
  toRow: (document: T) => Row,
): Promise<{ rows: Row[]; next: string | null }> {
  const page = query.orderBy(order, 'desc').orderBy(DOCUMENT_ID, 'desc').limit(size);
  const { docs } = await (cursor ? after(page, cursor) : page).get();
  const last = docs[size - 1];
  return {
    rows: docs.map(document => toRow(fromSnapshot<T>(document))),
    next: last ? cursorAt(last, order) : null,
  };
}
