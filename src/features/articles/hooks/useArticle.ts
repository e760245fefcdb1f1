import { useRead } from '@/api';

import { articleSource, ownArticleSource } from '../services/articles';

import type { ReadState } from '@/types/loading';
import type { Article } from '@duocmua/domain/articles';

export function useArticle(id: string): ReadState<Article | null> {
  return useRead(articleSource, id);
}

export function useOwnArticle(id: string): ReadState<Article | null> {
  return useRead(ownArticleSource, id);
}
