import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { Guidance, PagedList } from '@/components/ui';
import { useMemberId } from '@/features/session';
import { useAppNavigation } from '@/features/shell';

import { renderTeaser } from './TeaserRow';

import type { ListState } from '@/types/loading';
import type { Teaser } from '@duocmua/domain/articles';
import type { ReactElement } from 'react';

export function BookmarksPane({
  bookmarked,
}: {
  bookmarked: ListState<Teaser>;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isGuest = useMemberId() === null;
  const signIn = {
    label: t('common.signIn'),
    onPress: () => navigation.navigate('SignIn'),
  };
  const reader = isGuest ? 'guest' : 'bookmarks';
  return (
    <PagedList
      state={bookmarked}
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
