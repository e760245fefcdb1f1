export { searchTextField } from './contract';
export type { Searchable, SearchFilters, SearchPosts } from './contract';
export { SEARCH_LIMITS } from './limits';
export { closestFirst } from './ranking';
export { indexTerms, queryTerms } from './terms';
