import { currentMember, defineSource, fetchById, loadLocal } from '@/api';

import { keptBookmarks } from './keptBookmarks';

import type { Article, ArticleBody, Headline } from '@duocmua/domain/articles';

/** Both halves at once, so that it costs one round trip. */
async function fetchArticle(id: string): Promise<Article | null> {
  const [headline, body] = await Promise.all([
    fetchById<Headline>('articles', id),
    fetchById<ArticleBody>('articleBodies', id),
  ]);
  return headline && body && { ...headline, ...body };
}

export const articleSource = defineSource<string, Article | null>({
  name: 'article',
  scope: 'public',
  keep: 30,
  pinned: async () => (await loadLocal(keptBookmarks)).map(({ id }) => id),
  async fetch(id) {
    const article = await fetchArticle(id);
    // Its author can read a draft, which must not stay where the whole phone can.
    return article?.status === 'published' ? article : null;
  },
});

export const ownArticleSource = defineSource<string, Article | null>({
  name: 'ownArticle',
  scope: 'personal',
  keep: 5,
  async fetch(id) {
    const article = await fetchArticle(id);
    return article?.authorId === currentMember().id ? article : null;
  },
});
