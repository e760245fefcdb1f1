export const SEARCH_LIMITS = {
  queryLength: 200,
  queryWords: 10,
  /** A longer word is matched by this many of its first letters. */
  wordLength: 20,
  entryTerms: 3000,
  pageSize: 20,
} as const;
