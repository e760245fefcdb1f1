import { Timestamp } from 'firebase-admin/firestore';

import { DOCUMENT_ID, linkedDocuments, pagesOf, refusal } from '../core';

import type { Context, Holding } from '../core';
import type { ExportCursor, HeldRecord } from '@duocmua/domain/privacy';
import type { DocumentData } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

function withIsoTimes(data: DocumentData): object {
  return JSON.parse(
    JSON.stringify(data, function replace(key, value) {
      return this[key] instanceof Timestamp ? this[key].toDate().toISOString() : value;
    }),
  );
}

function isPathIn({ collection, isSubcollection }: Holding, path: string): boolean {
  const steps = path.split('/');
  return (
    steps.at(-2) === collection &&
    (isSubcollection ? steps.length % 2 === 0 : steps.length === 2) &&
    !steps.some(step => /^(\.{0,2}|__.*__)$/s.test(step))
  );
}

/** A person's exported documents in a fixed order. A cursor moves only among their own. */
export async function* heldRecords(
  { db, holdings }: Context,
  uid: string,
  from: ExportCursor | null,
): AsyncGenerator<{ record: HeldRecord; cursor: ExportCursor }> {
  const links = holdings.flatMap(holding =>
    holding.links
      .filter(link => link.exported)
      .map(link => ({ holding, link, name: `${holding.collection}.${link.user}` })),
  );
  const first = from
    ? links.findIndex(
        ({ holding, name }) => name === from.link && isPathIn(holding, from.after),
      )
    : 0;
  if (first < 0) {
    throw refusal('invalid-argument');
  }
  for (const { holding, link, name } of links.slice(first)) {
    const linked = linkedDocuments(db, holding, link, uid);
    const all = Array.isArray(link.exported) ? linked.select(...link.exported) : linked;
    const rest =
      name === from?.link ? all.orderBy(DOCUMENT_ID).startAfter(db.doc(from.after)) : all;
    for await (const page of pagesOf(rest, PAGE_SIZE)) {
      for (const document of page) {
        const { path } = document.ref;
        yield {
          record: {
            kind: holding.collection,
            path,
            fields: withIsoTimes(document.data()),
          },
          cursor: { link: name, after: path },
        };
      }
    }
  }
}
