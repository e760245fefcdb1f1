import type { Row } from '../firestore/query';

/** When each row that a list has shown was read from the server. */
export const rowTimes = new WeakMap<Row, number>();
