import { articleSchema, namePictures } from '@duocmua/domain/articles';

import { sentPhoto } from '@/api';
import { draftPhotos } from '@/features/photos';

import type { Article } from '@duocmua/domain/articles';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export const articleFormSchema = articleSchema.safeExtend({
  cover: draftPhotos,
  pictures: draftPhotos,
});

export type ArticleValues = z.infer<typeof articleFormSchema>;

export type ArticleForm = UseFormReturn<ArticleValues, unknown, ArticleValues>;

export function valuesOf(article: Article | undefined): ArticleValues {
  if (!article) {
    return { kind: 'news', crop: null, title: '', text: '', cover: [], pictures: [] };
  }
  const { kind, crop, title, bodyMarkdown, coverUrl, photoUrls } = article;
  return {
    kind,
    crop,
    title,
    text: namePictures(bodyMarkdown, photoUrls),
    cover: coverUrl ? [sentPhoto(coverUrl)] : [],
    pictures: photoUrls.map(sentPhoto),
  };
}
