import { useTranslation } from 'react-i18next';

import { useLocal, useRead } from '@/api';
import { showToast } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useAppNavigation, useToastAction } from '@/features/shell';

import { isBookmarked, setBookmark } from '../services/bookmarks';
import { keptBookmarks } from '../services/keptBookmarks';

import type { Action } from '@/api';
import type { Article } from '@duocmua/domain/articles';

/** Running it sets or clears the bookmark; a guest is taken to sign in. */
export function useBookmark(articleId: string): Action<[Article]> & { isSet: boolean } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuest = useMemberId() === null;
  const { data } = useRead(isBookmarked, articleId, { skip: isGuest });
  const kept = useLocal(keptBookmarks) ?? [];
  const isSet = data ?? kept.some(({ id }) => id === articleId);
  const toggle = useToastAction(async (article: Article) => {
    if (isGuest) {
      navigation.navigate('SignIn');
      return;
    }
    await setBookmark(article, !isSet);
    showToast(t(isSet ? 'articles.unbookmarked' : 'articles.bookmarked'));
  });
  return { ...toggle, isSet };
}
