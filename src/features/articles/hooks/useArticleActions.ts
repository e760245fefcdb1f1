import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useConfirmedAction, useDeletion, useToastAction } from '@/features/shell';

import { deleteArticle, setStatus } from '../services/publishing';

import type { Action } from '@/api';
import type { Headline } from '@duocmua/domain/articles';

type Actions = Record<'publish' | 'unpublish' | 'remove', Action<[]>>;

export function useArticleActions(headline: Headline): Actions {
  const { t } = useTranslation();
  return {
    publish: useToastAction(async () => {
      await setStatus(headline, 'published');
      showToast(t('articles.editor.sent.published'));
    }),
    unpublish: useConfirmedAction(
      {
        title: t('articles.editor.unpublishTitle'),
        text: t('articles.editor.unpublishText'),
        confirmLabel: t('articles.editor.unpublish'),
        danger: true,
      },
      async () => {
        await setStatus(headline, 'draft');
        showToast(t('articles.editor.sent.unpublished'));
      },
    ),
    remove: useDeletion({ title: t('articles.editor.deleteTitle') }, () =>
      deleteArticle(headline.id),
    ),
  };
}
