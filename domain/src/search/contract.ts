import { z } from 'zod';

import { fault } from '../faults';

import { SEARCH_LIMITS } from './limits';
import { queryTerms } from './terms';

import type { Call } from '../calls';

/** What search needs to know about one collection of posts. */
export type Searchable<Post extends { id: string }, Row = Post> = {
  collection: string;
  /** The post's text fields by which a search can be narrowed. */
  filters: readonly string[];
  /** Whether everyone may see it now. Asked when it is indexed, and again when it is found. */
  isListed(post: Post, now: number): boolean;
  /** What is searched, the most telling first. Never a person's name. */
  textsOf(post: Post): string[];
  /** Results come latest first by this. */
  timeOf(post: Post): number;
  toRow(post: Post): Row;
};

/** A null filter narrows nothing. */
export type SearchFilters = Record<string, string | null>;

export type SearchPosts<Row = unknown> = Call<
  'searchPosts',
  { collection: string; text: string; filters: SearchFilters; cursor: string | null },
  { rows: Row[]; next: string | null }
>;

const tooLong = fault('search.tooLong', { max: SEARCH_LIMITS.queryWords });

export const searchTextField = z
  .string()
  .max(SEARCH_LIMITS.queryLength, { error: tooLong, abort: true })
  .refine(text => queryTerms(text).length <= SEARCH_LIMITS.queryWords, tooLong);
