import { isDeepStrictEqual } from 'node:util';

import { fromSnapshot } from '../core';

import { entryPath, searchEntryOf } from './entries';

import type { Post } from './entries';
import type { Services, Written } from '../core';
import type { Searchable } from '@duocmua/domain/search';

/** For a post's trigger. It indexes the post as it is now, so the order of events is no matter. */
export async function reindex<P extends Post>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  kind: Searchable<P, unknown>,
  { before, after }: Pick<Written<P>, 'before' | 'after'>,
): Promise<void> {
  // Each is judged at its own time: a post that has since run out still has an entry to remove.
  const [was, became] = [before, after].map(post =>
    searchEntryOf(kind, post, post ? kind.timeOf(post) : 0),
  );
  if (isDeepStrictEqual(was, became)) {
    return;
  }
  const versions = [before, after].filter(post => post !== null);
  const ref = db.collection(kind.collection).doc(versions[0].id);
  await db.runTransaction(async transaction => {
    const post = fromSnapshot<P>(await transaction.get(ref));
    const wanted = searchEntryOf(kind, post, clock.now());
    const earlier = versions.map(version => entryPath(kind, version));
    for (const path of new Set([...earlier, ...Object.keys(wanted)])) {
      if (path in wanted) {
        transaction.set(db.doc(path), wanted[path]);
      } else {
        transaction.delete(db.doc(path));
      }
    }
  });
}
