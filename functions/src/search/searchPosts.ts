import {
  closestFirst,
  queryTerms,
  SEARCH_LIMITS,
  searchTextField,
} from '@duocmua/domain/search';
import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';

import { callable, DOCUMENT_ID, fromSnapshot, refusal } from '../core';

import { ENTRIES, isEntryId, postIdOf } from './entries';
import { SEARCHABLES } from './searchables';

import type { Post } from './entries';
import type { SearchPosts } from '@duocmua/domain/search';
import type { Firestore } from 'firebase-admin/firestore';

/** Equality filters alone, which Firestore answers by merging its single-field indexes. */
async function findEntries(
  db: Firestore,
  { collection, text, filters, cursor }: SearchPosts['input'],
): Promise<string[]> {
  const terms = queryTerms(text);
  if (terms.length === 0) {
    return [];
  }
  let query = db.collection(ENTRIES).where('collection', '==', collection);
  for (const term of terms) {
    query = query.where(new FieldPath('terms', term), '==', true);
  }
  for (const [field, value] of Object.entries(filters)) {
    query = value === null ? query : query.where(`filters.${field}`, '==', value);
  }
  query = query.orderBy(DOCUMENT_ID).select().limit(SEARCH_LIMITS.pageSize);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  return docs.map(({ id }) => id);
}

export const searchPosts = callable<SearchPosts>({
  name: 'searchPosts',
  access: 'member',
  evenIfRestricted: true,
  input: z.object({
    collection: z.string(),
    text: searchTextField,
    filters: z.record(z.string(), z.string().max(50).nullable()),
    cursor: z.string().max(200).refine(isEntryId).nullable(),
  }),
  limit: { max: 120, per: 'minute' },
  async handle(input, { db, clock }) {
    const kind = SEARCHABLES.find(({ collection }) => collection === input.collection);
    if (!kind || Object.keys(input.filters).some(key => !kind.filters.includes(key))) {
      throw refusal('invalid-argument');
    }
    const ids = await findEntries(db, input);
    const refs = ids.map(id => db.collection(kind.collection).doc(postIdOf(id)));
    // An entry lags a moment behind its post, so the post has the last word.
    const posts = (refs.length > 0 ? await db.getAll(...refs) : [])
      .flatMap(snapshot => fromSnapshot<Post>(snapshot) ?? [])
      .filter(post => kind.isListed(post, clock.now()));
    return {
      rows: closestFirst(posts, input.text, kind.textsOf).map(kind.toRow),
      next: ids[SEARCH_LIMITS.pageSize - 1] ?? null,
    };
  },
});
