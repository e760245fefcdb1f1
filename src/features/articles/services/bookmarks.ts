import { ARTICLE_LIMITS } from '@duocmua/domain/articles';
import { fault } from '@duocmua/domain/faults';

import {
  call,
  currentMember,
  defineSource,
  FailureError,
  fetchById,
  loadLocal,
  patchRow,
  patchValue,
  putValue,
  refreshSources,
  removeDoc,
  saveDoc,
  serverTime,
} from '@/api';

import { articleSource } from './articles';
import { dropBookmarks, keepBookmarks, keptBookmarks, teaserOf } from './keptBookmarks';

import type { Page } from '@/api';
import type { Article, ListBookmarks, Teaser } from '@duocmua/domain/articles';

const idOf = (uid: string, articleId: string): string => `${uid}_${articleId}`;

/** Reading a page saves its articles, so another phone's bookmarks read offline here too. */
export const bookmarkList = defineSource<null, Page<Teaser>>({
  name: 'bookmarkList',
  scope: 'personal',
  async fetch(_none, cursor) {
    const uid = currentMember().id;
    const { rows, next } = await call<ListBookmarks>('listBookmarks', { cursor });
    await keepBookmarks(uid, rows, cursor ? 'last' : 'first');
    await Promise.all(rows.map(article => putValue(articleSource, article.id, article)));
    return { rows: rows.map(teaserOf), next };
  },
});

export const isBookmarked = defineSource<string, boolean>({
  name: 'isBookmarked',
  scope: 'personal',
  fetch: async id =>
    (await fetchById('bookmarks', idOf(currentMember().id, id))) !== null,
});

export async function setBookmark(article: Article, isSet: boolean): Promise<void> {
  const userId = currentMember().id;
  const path = `bookmarks/${idOf(userId, article.id)}`;
  if (isSet) {
    const max = ARTICLE_LIMITS.bookmarks;
    if ((await loadLocal(keptBookmarks)).length >= max) {
      throw new FailureError('conflict', fault('articles.tooManyBookmarks', { max }));
    }
    await saveDoc(path, { userId, articleId: article.id, createdAt: serverTime() });
    await keepBookmarks(userId, [article], 'first');
    refreshSources(bookmarkList);
  } else {
    await removeDoc(path);
    await dropBookmarks(userId, id => id === article.id);
    await patchRow(bookmarkList, article.id, () => null);
  }
  await patchValue(isBookmarked, article.id, () => isSet);
}
