import { ARTICLE_LIMITS } from '@duocmua/domain/articles';

import { changeLocal } from '@/api';

import type { LocalValue } from '@/api';
import type { Teaser } from '@duocmua/domain/articles';

/** Every bookmark that this phone has seen. Their articles stay on it. */
export const keptBookmarks: LocalValue<Teaser[]> = {
  name: 'bookmarks',
  scope: 'personal',
  initial: [],
};

export function teaserOf({ id, title, coverUrl, crop, publishedAt }: Teaser): Teaser {
  return { id, title, coverUrl, crop, publishedAt };
}

export function keepBookmarks(
  uid: string,
  articles: Teaser[],
  end: 'first' | 'last',
): Promise<void> {
  return changeLocal(
    keptBookmarks,
    kept => {
      const added = articles.map(teaserOf);
      const others = kept.filter(row => !added.some(({ id }) => id === row.id));
      const all = end === 'first' ? [...added, ...others] : [...others, ...added];
      return all.slice(0, ARTICLE_LIMITS.bookmarks);
    },
    uid,
  );
}

export function dropBookmarks(
  uid: string,
  isGone: (id: string) => boolean,
): Promise<void> {
  return changeLocal(
    keptBookmarks,
    kept =>
      kept.some(({ id }) => isGone(id)) ? kept.filter(({ id }) => !isGone(id)) : kept,
    uid,
  );
}
