import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/ui';
import { StackHeader } from '@/features/shell';

import { ArticleEditor } from '../components/ArticleEditor';
import { useOwnArticle } from '../hooks/useArticle';

import type { ScreenProps } from '@/types/routes';
import type { ReactElement } from 'react';

export function EditArticleScreen({ route }: ScreenProps<'EditArticle'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader title={t('articles.editor.edit')} />
      <Loaded state={useOwnArticle(route.params.articleId)} quiet>
        {article => <ArticleEditor key={article.id} article={article} />}
      </Loaded>
    </>
  );
}
