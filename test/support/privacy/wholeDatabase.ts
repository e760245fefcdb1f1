import { originOf } from '../../../dev/ports';
import { FEATURES } from '../../../functions/src/features';
import { ports } from '../stack';

import type { DocumentData } from 'firebase-admin/firestore';

type Stored = { updateTime: string; data: DocumentData };

const TRIGGERS = FEATURES.flatMap(({ triggers = {} }) => Object.entries(triggers)).map(
  ([name, { document }]) => ({
    name,
    paths: new RegExp(`^${document.replace(/\{\w+\}/g, '[^/]+')}$`),
  }),
);

/** A query with no collection's name finds every document, at any depth. */
async function listDocuments({ db }): Promise<{ path: string; updateTime: string }[]> {
  const root = `projects/${db.projectId}/databases/(default)/documents`;
  const response = await fetch(`${originOf(ports.firestore)}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({
      structuredQuery: {
        from: [{ allDescendants: true }],
        select: { fields: [{ fieldPath: '__name__' }] },
      },
    }),
  });
  return (await response.json()).flatMap(({ document }) =>
    document
      ? { path: document.name.slice(root.length + 1), updateTime: document.updateTime }
      : [],
  );
}

/** A copy of a test's whole database by path, and a way to run the triggers that are due. */
export function wholeDatabase(server) {
  const documents = new Map<string, Stored>();

  async function catchUp() {
    const listed = await listDocuments(server);
    const present = new Set(listed.map(({ path }) => path));
    const writes = [];
    for (const [path, { data }] of documents) {
      if (!present.has(path)) {
        writes.push({ path, before: data });
        documents.delete(path);
      }
    }
    const changed = listed.filter(
      ({ path, updateTime }) => documents.get(path)?.updateTime !== updateTime,
    );
    const snapshots =
      changed.length &&
      (await server.db.getAll(...changed.map(({ path }) => server.db.doc(path))));
    changed.forEach(({ path, updateTime }, index) => {
      const data = snapshots[index].data();
      writes.push({ path, before: documents.get(path)?.data, after: data });
      documents.set(path, { updateTime, data });
    });
    return writes;
  }

  return {
    documents,
    /** Takes in the writes made so far, and fires nothing for them. */
    catchUp,
    /** Fires the triggers for each new write, then for theirs, until none is left. */
    async settle(): Promise<void> {
      for (let writes = await catchUp(); writes.length > 0; writes = await catchUp()) {
        for (const write of writes) {
          for (const { name } of TRIGGERS.filter(({ paths }) => paths.test(write.path))) {
            await server.fire(name, write);
          }
        }
      }
    },
  };
}
