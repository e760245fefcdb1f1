import { fromSnapshot } from './documents';

import type { Context } from './feature';
import type {
  Change,
  DocumentSnapshot,
  FirestoreEvent,
} from 'firebase-functions/firestore';

/** `before` is null for a new document, and `after` for a deleted one. */
export type Written<T> = {
  params: Record<string, string>;
  before: T | null;
  after: T | null;
};

export type Trigger = {
  document: string;
  run(
    event: FirestoreEvent<Change<DocumentSnapshot> | undefined>,
    context: Context,
  ): Promise<void>;
};

/** Runs on every write. Events repeat, arrive out of order and are retried after an error. */
export function trigger<T>(
  document: string,
  handle: (written: Written<T>, context: Context) => Promise<void>,
): Trigger {
  return {
    document,
    run: ({ params, data }, context) =>
      handle(
        {
          params,
          before: fromSnapshot<T>(data?.before),
          after: fromSnapshot<T>(data?.after),
        },
        context,
      ),
  };
}
