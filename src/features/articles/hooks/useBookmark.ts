import { useTranslation } from 'react-i18next';

import { useRead } from '@/api';
import { showToast } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useAppNavigation, useToastAction } from '@/features/shell';

import { bookmarksSource } from '../services/articles';
import { setBookmark } from '../services/bookmarks';

import type { Action } from '@/api';
import type { Article } from '@duocmua/domain/articles';

/** Running it sets or clears the bookmark; a guest is taken to sign in. */
export function useBookmark(articleId: string): Action<[Article]> & { isSet: boolean } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuest = useMemberId() === null;
  const { data: ids } = useRead(bookmarksSource, null, { skip: isGuest });
  const isSet = ids?.includes(articleId) ?? false;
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
