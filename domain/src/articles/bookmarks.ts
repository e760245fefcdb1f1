import type { Article } from './article';
import type { Call } from '../calls';

/** Whole articles, the latest bookmark first, so that a row on show also reads offline. */
export type ListBookmarks = Call<
  'listBookmarks',
  { cursor: string | null },
  { rows: Article[]; next: string | null }
>;
