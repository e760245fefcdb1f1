import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/features/shell';

import { ArticleEditor } from '../components/ArticleEditor';

import type { ReactElement } from 'react';

export function NewArticleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StackHeader title={t('articles.editor.write')} />
      <ArticleEditor />
    </>
  );
}
