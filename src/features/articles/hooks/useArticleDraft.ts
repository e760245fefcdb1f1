import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useDraftForm } from '@/features/forms';
import { useAppNavigation } from '@/features/shell';

import { articleFormSchema, valuesOf } from '../services/articleForm';
import { requireLatest, saveArticle } from '../services/publishing';

import type { ArticleValues } from '../services/articleForm';
import type { DraftForm } from '@/features/forms';
import type { Article, ArticleStatus } from '@duocmua/domain/articles';

/** `submit` publishes, and `keepAsDraft` saves where only the author can read. */
export function useArticleDraft(
  article: Article | undefined,
): DraftForm<ArticleValues, ArticleValues> & { keepAsDraft(): void } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wanted = useRef<ArticleStatus>('draft');
  const draft = useDraftForm({
    name: article ? `article/${article.id}` : 'article',
    schema: articleFormSchema,
    defaults: valuesOf(article),
    isEdit: article !== undefined,
    async send(values, { id, upload }) {
      const status = wanted.current;
      if (article) {
        await requireLatest(article);
      }
      await saveArticle({ id, publishedAt: null, ...article, status }, values, upload);
      return status;
    },
    onSent(status) {
      const outcome = article?.status === 'published' ? 'corrected' : status;
      showToast(t(`articles.editor.sent.${outcome}`));
      navigation.popTo('MyArticles');
    },
  });
  function sendAs(status: ArticleStatus): void {
    wanted.current = status;
    draft.submit();
  }
  return {
    ...draft,
    submit: () => sendAs('published'),
    keepAsDraft: () => sendAs('draft'),
  };
}
