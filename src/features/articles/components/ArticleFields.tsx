import { ARTICLE_KINDS, ARTICLE_LIMITS, insertPicture } from '@duocmua/domain/articles';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField, CropField, InputField, showToast } from '@/components/ui';
import { PhotoField } from '@/features/photos';

import { PicturesField } from './PicturesField';

import type { ArticleForm } from '../services/articleForm';
import type { ReactElement } from 'react';

export function ArticleFields({ form }: { form: ArticleForm }): ReactElement {
  const { t } = useTranslation();
  const { control, getValues, setValue } = form;
  const kind = useWatch({ control, name: 'kind' });
  const cursor = useRef<number>(undefined);

  function insert(id: string): void {
    setValue('text', insertPicture(getValues('text'), id, cursor.current));
    showToast(t('articles.editor.inserted'));
  }

  return (
    <>
      <ChipsField
        control={control}
        name="kind"
        label={t('articles.editor.kind')}
        options={ARTICLE_KINDS.map(value => ({
          value,
          label: t(`articles.kinds.${value}`),
        }))}
      />
      {kind === 'technique' && (
        <CropField control={control} name="crop" label={t('common.crop')} />
      )}
      <InputField
        control={control}
        name="title"
        label={t('articles.editor.title')}
        limit={ARTICLE_LIMITS.title.max}
      />
      <PhotoField
        control={control}
        name="cover"
        label={t('articles.editor.cover')}
        max={1}
        optional
      />
      <InputField
        control={control}
        name="text"
        label={t('articles.editor.text')}
        hint={t('articles.editor.textHint')}
        limit={ARTICLE_LIMITS.text.max}
        multiline
        lines={10}
        onSelectionChange={({ nativeEvent }) => {
          cursor.current = nativeEvent.selection.end;
        }}
      />
      <PicturesField control={control} onInsert={insert} />
    </>
  );
}
