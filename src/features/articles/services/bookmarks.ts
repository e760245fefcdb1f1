import { ARTICLE_LIMITS } from '@duocmua/domain/articles';
import { fault } from '@duocmua/domain/faults';

import {
  currentMember,
  defineSource,
  FailureError,
  loadSource,
  patchValue,
  putValue,
  removeDoc,
  saveDoc,
  savedValue,
  serverTime,
} from '@/api';

import { articleSource, bookmarksSource } from './articles';

import type { Article, Teaser } from '@duocmua/domain/articles';

// A weak link finishes none of many.
const DOWNLOADS_AT_ONCE = 3;

function teaserOf({ id, title, coverUrl, crop, publishedAt }: Article): Teaser {
  return { id, title, coverUrl, crop, publishedAt };
}

async function keepArticle(id: string): Promise<Teaser[]> {
  const article =
    (await savedValue(articleSource, id)) ?? (await loadSource(articleSource, id));
  return article ? [teaserOf(article)] : [];
}

/** Reading it downloads each bookmarked article that this phone lacks. */
export const bookmarkedSource = defineSource<null, Teaser[]>({
  name: 'bookmarked',
  scope: 'personal',
  freshForMs: bookmarksSource.freshForMs,
  async fetch() {
    const { id: uid } = currentMember();
    const ids = await bookmarksSource.fetch(null, null);
    if (currentMember().id !== uid) {
      throw new FailureError('signedOut');
    }
    // Pins them first, or the later downloads would push the earlier out.
    await putValue(bookmarksSource, null, ids);
    const teasers: Teaser[][] = [];
    for (let start = 0; start < ids.length; start += DOWNLOADS_AT_ONCE) {
      const some = ids.slice(start, start + DOWNLOADS_AT_ONCE);
      teasers.push(...(await Promise.all(some.map(keepArticle))));
    }
    return teasers.flat();
  },
});

async function showBookmark(article: Article, isSet: boolean): Promise<void> {
  const added = isSet ? [teaserOf(article)] : [];
  // A list never read starts empty, so that this one shows offline. The change outdates it.
  const justBefore = Date.now() - 1;
  if (!(await savedValue(bookmarksSource, null))) {
    await putValue(bookmarksSource, null, [], justBefore);
  }
  if (!(await savedValue(bookmarkedSource, null))) {
    await putValue(bookmarkedSource, null, [], justBefore);
  }
  await patchValue(bookmarksSource, null, ids => [
    ...added.map(({ id }) => id),
    ...ids.filter(id => id !== article.id),
  ]);
  await patchValue(bookmarkedSource, null, rows => [
    ...added,
    ...rows.filter(({ id }) => id !== article.id),
  ]);
}

export async function setBookmark(article: Article, isSet: boolean): Promise<void> {
  const userId = currentMember().id;
  const path = `bookmarks/${userId}_${article.id}`;
  if (isSet) {
    const max = ARTICLE_LIMITS.bookmarks;
    if (((await savedValue(bookmarksSource, null))?.length ?? 0) >= max) {
      throw new FailureError('conflict', fault('articles.tooManyBookmarks', { max }));
    }
    await saveDoc(path, { userId, articleId: article.id, createdAt: serverTime() });
  } else {
    await removeDoc(path);
  }
  await showBookmark(article, isSet);
}
