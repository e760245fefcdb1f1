import Bookmark from 'lucide-react-native/icons/bookmark';
import { useTranslation } from 'react-i18next';

import { IconButton, Loaded } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { ArticleView } from '../components/ArticleView';
import { TakeDownButton } from '../components/TakeDownButton';
import { Withdrawn } from '../components/Withdrawn';
import { useArticle } from '../hooks/useArticle';
import { useBookmark } from '../hooks/useBookmark';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation();
  const read = useArticle(route.params.articleId);
  const bookmark = useBookmark(route.params.articleId);
  const { data } = read;
  return (
    <>
      <StackHeader
        title={data ? t(`articles.kinds.${data.kind}`) : t('articles.article')}
        actions={
          data && (
            <>
              <TakeDownButton article={data} />
              <IconButton
                icon={Bookmark}
                label={t(bookmark.isSet ? 'articles.unbookmark' : 'articles.bookmark')}
                filled={bookmark.isSet}
                busy={bookmark.isBusy}
                onPress={() => bookmark.run(data)}
              />
            </>
          )
        }
      />
      <Loaded state={read} missing={<Withdrawn />}>
        {article => <ArticleView article={article} />}
      </Loaded>
    </>
  );
}
