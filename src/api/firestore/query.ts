import type { OrderByDirection, WhereFilterOp } from 'firebase/firestore/lite';

export const PAGE_SIZE = 20;

/** Compare a time field with a `Date`. */
export type Filter = [field: string, operator: WhereFilterOp, value: unknown];

/** A query as plain data, so that features don't depend on the SDK. */
export type RowQuery = {
  path: string;
  where?: Filter[];
  orderBy?: [field: string, direction: OrderByDirection];
  limit?: number;
};

export type Row = { id: string };

/** `next` is what the same fetch needs to get the following page; null after the last. */
export type Page<R> = { rows: R[]; next: string | null };
