import { AsyncLocalStorage } from 'node:async_hooks';
import { ServerResponse } from 'node:http';

import { Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

export const READS_HEADER = 'x-documents-read';

type Read = (...args: never[]) => Promise<unknown>;

const answering = new AsyncLocalStorage<ServerResponse | undefined>();

/** As Firestore bills: each document, and one for an empty answer or a count. */
function note(answer: unknown): void {
  const response = answering.getStore();
  const documents = answer instanceof QuerySnapshot ? answer.docs : [answer].flat();
  if (response && !response.headersSent) {
    const before = Number(response.getHeader(READS_HEADER) ?? 0);
    response.setHeader(READS_HEADER, before + Math.max(documents.length, 1));
  }
}

function watch<Name extends string>(reader: Record<Name, Read>, name: Name): void {
  const read = reader[name];
  reader[name] = async function counted(this: unknown, ...args): Promise<unknown> {
    const answer = await read.apply(this, args);
    note(answer);
    return answer;
  };
}

/** Makes each function that answers a request say in a header how many documents it read. */
export function withReadCounts(functions: Record<string, unknown>): typeof functions {
  // A single document's `get` goes through `getAll`.
  watch(Firestore.prototype, 'getAll');
  watch(Query.prototype, 'get');
  // The Admin SDK doesn't export the class of a count.
  watch(Object.getPrototypeOf(new Firestore().collection('any').count()), 'get');
  watch(Transaction.prototype, 'get');
  watch(Transaction.prototype, 'getAll');
  return Object.fromEntries(
    Object.entries(functions).map(([name, serve]) => [
      name,
      new Proxy(serve as (...args: unknown[]) => unknown, {
        apply: (target, _this, args) =>
          answering.run(
            args.find(arg => arg instanceof ServerResponse),
            () => target(...args),
          ),
      }),
    ]),
  );
}
