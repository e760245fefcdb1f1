import { indexTerms } from '@duocmua/domain/search';

import type { Searchable } from '@duocmua/domain/search';

export const ENTRIES = 'searchEntries';

export type Post = { id: string };

type Entry = {
  collection: string;
  filters: Record<string, unknown>;
  terms: Record<string, true>;
};

// Counting down from here keeps 14 digits, so ids sort as text with the latest first.
const LAST_TIME = 99_999_999_999_999;
const ID_START = /^\d{14}_[a-z]+_/;

export function entryPath<P extends Post>(kind: Searchable<P, unknown>, post: P): string {
  const countdown = LAST_TIME - Math.floor(kind.timeOf(post));
  return `${ENTRIES}/${countdown}_${kind.collection}_${post.id}`;
}

export function isEntryId(id: string): boolean {
  return ID_START.test(id) && !id.includes('/');
}

export function postIdOf(entryId: string): string {
  return entryId.replace(ID_START, '');
}

/** A post's entry under its path. Empty for a post that nobody may find. */
export function searchEntryOf<P extends Post>(
  kind: Searchable<P, unknown>,
  post: P | null,
  now: number,
): Record<string, Entry> {
  if (!post || !kind.isListed(post, now)) {
    return {};
  }
  return {
    [entryPath(kind, post)]: {
      collection: kind.collection,
      filters: Object.fromEntries(kind.filters.map(key => [key, post[key as keyof P]])),
      terms: Object.fromEntries(indexTerms(kind.textsOf(post)).map(term => [term, true])),
    },
  };
}
