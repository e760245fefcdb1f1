import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { Guidance, PagedList } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useAppNavigation } from '@/features/shell';

import { useBookmarks } from '../hooks/useBookmarks';

import { renderTeaser } from './TeaserRow';

import type { ReactElement } from 'react';

export function BookmarksPane(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuest = useMemberId() === null;
  const bookmarks = useBookmarks();
  const signIn = {
    label: t('common.signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };
  const reader = isGuest ? 'guest' : 'bookmarks';
  return (
    <PagedList
      state={bookmarks}
      renderRow={renderTeaser}
      divided
      empty={
        <Guidance
          icon={Bookmark}
          title={t(`articles.empty.${reader}.title`)}
          text={t(`articles.empty.${reader}.text`)}
          action={isGuest ? signIn : undefined}
        />
      }
    />
  );
}
