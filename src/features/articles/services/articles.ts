import { ARTICLE_LIMITS } from '@duocmua/domain/articles';
import { MINUTE_MS } from '@duocmua/domain/dates';
import { idField } from '@duocmua/domain/validation';

import {
  currentMember,
  defineSource,
  fetchGuardedDoc,
  fetchPage,
  savedValue,
} from '@/api';

import type { Article, ArticleBody, Headline } from '@duocmua/domain/articles';

/** Both halves at once, so that it costs one round trip. */
async function fetchArticle(id: string): Promise<Article | null> {
  if (!idField.safeParse(id).success) {
    return null;
  }
  const [headline, body] = await Promise.all([
    fetchGuardedDoc<Headline>(`articles/${id}`),
    fetchGuardedDoc<ArticleBody>(`articleBodies/${id}`),
  ]);
  return headline && body && { ...headline, ...body };
}

/** The ids of the member's bookmarked articles, the latest first. */
export const bookmarksSource = defineSource<null, string[]>({
  name: 'bookmarks',
  scope: 'personal',
  freshForMs: 5 * MINUTE_MS,
  async fetch() {
    const { rows } = await fetchPage<{ articleId: string }>({
      path: 'bookmarks',
      where: [['userId', '==', currentMember().id]],
      orderBy: ['createdAt', 'desc'],
      limit: ARTICLE_LIMITS.bookmarks,
    });
    return rows.map(({ articleId }) => articleId);
  },
});

export const articleSource = defineSource<string, Article | null>({
  name: 'article',
  scope: 'public',
  keep: 30,
  pinned: async () => (await savedValue(bookmarksSource, null)) ?? [],
  async fetch(id) {
    const article = await fetchArticle(id);
    // Its author can read a draft, which must not stay where the whole phone can.
    return article?.status === 'published' ? article : null;
  },
});

/** No copy is kept: a form that opened on an old one would undo a later correction. */
export const ownArticleSource = defineSource<string, Article | null>({
  name: 'ownArticle',
  scope: 'personal',
  keep: 0,
  async fetch(id) {
    const article = await fetchArticle(id);
    return article?.authorId === currentMember().id ? article : null;
  },
});
