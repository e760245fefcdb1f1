import { searchTextField } from '@duocmua/domain/search';

import { call, defineSource } from '@/api';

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
      // `NoMatch` says why, since trying again wouldn't help.
      if (!searchTextField.safeParse(text).success) {
        return { rows: [], next: null };
      }
      return call<SearchPosts<Row>>('searchPosts', { collection, text, filters, cursor });
    },
  });
}
