import { searchTextField } from '@duocmua/domain/search';

import { call, defineSource, FailureError } from '@/api';

import type { Page } from '@/api';
import type { Searchable, SearchFilters, SearchPosts } from '@duocmua/domain/search';

type Args = { text: string; filters: SearchFilters };

const KEPT_SEARCHES = 5;

/** The source that `useList` reads to search one collection of posts. */
export function defineSearch<Post extends { id: string }, Row>({
  collection,
}: Searchable<Post, Row>): ReturnType<typeof defineSource<Args, Page<Row>>> {
  return defineSource({
    name: `${collection}Search`,
    scope: 'personal',
    keep: KEPT_SEARCHES,
    async fetch({ text, filters }: Args, cursor) {
      const { error } = searchTextField.safeParse(text);
      if (error) {
        throw new FailureError('invalid', error.issues[0].message);
      }
      return call<SearchPosts<Row>>('searchPosts', { collection, text, filters, cursor });
    },
  });
}
