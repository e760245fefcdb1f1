import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Tabs } from '@/components/ui';
import { FormPage } from '@/features/forms';

import { useArticleDraft } from '../hooks/useArticleDraft';
import { usePreview } from '../hooks/usePreview';

import { ArticleFields } from './ArticleFields';
import { ArticleView } from './ArticleView';

import type { ArticleForm } from '../services/articleForm';
import type { Article } from '@duocmua/domain/articles';
import type { ReactElement, ReactNode } from 'react';

const VIEWS = ['compose', 'preview'] as const;

function Preview({ form }: { form: ArticleForm }): ReactNode {
  const preview = usePreview(form.getValues);
  return preview && <ArticleView article={preview} />;
}

/** Writes a new article, or corrects the one given. */
export function ArticleEditor({ article }: { article?: Article }): ReactElement {
  const { t } = useTranslation();
  const draft = useArticleDraft(article);
  const [view, setView] = useState<(typeof VIEWS)[number]>('compose');
  const isPublished = article?.status === 'published';
  return (
    <>
      <Tabs
        options={VIEWS.map(value => ({ value, label: t(`articles.editor.${value}`) }))}
        value={view}
        onChange={next => setView(next)}
      />
      {view === 'preview' ? (
        <Preview form={draft.form} />
      ) : (
        <FormPage
          draft={draft}
          submitLabel={t(
            isPublished ? 'articles.editor.correct' : 'articles.editor.publish',
          )}
        >
          <ArticleFields form={draft.form} />
          {!isPublished && (
            <Button
              label={t('articles.editor.keepDraft')}
              variant="outlined"
              onPress={draft.keepAsDraft}
            />
          )}
        </FormPage>
      )}
    </>
  );
}
