import { ENTRIES } from './entries';
import { searchPosts } from './searchPosts';

import type { Feature } from '../core';

export { searchEntryOf } from './entries';
export { reindex } from './reindex';

export const search: Feature = {
  callables: [searchPosts],
  holdings: [{ collection: ENTRIES, links: [] }],
};
