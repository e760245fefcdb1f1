import { filingOf, placePictures } from '@duocmua/domain/articles';
import { useEffect, useState } from 'react';

import { readPhoto } from '@/api';

import type { ArticleValues } from '../services/articleForm';
import type { ShownArticle } from '../services/articlePage';

async function previewOf(values: ArticleValues): Promise<ShownArticle> {
  const { title, text, cover, pictures } = values;
  const unsent = new Map<string, string>();
  for (const photo of [...cover, ...pictures].filter(({ url }) => !url)) {
    // The form shows which file has gone, and the rest can still be previewed.
    const bytes = await readPhoto(photo).catch(() => null);
    if (bytes) {
      unsent.set(photo.id, `data:image/jpeg;base64,${bytes}`);
    }
  }
  return {
    title,
    crop: filingOf(values).crop,
    unsent,
    coverUrl: cover[0]?.id ?? null,
    photoUrls: pictures.map(({ id }) => id),
    bodyMarkdown: placePictures(
      text,
      pictures.map(({ id }) => ({ id, url: id })),
    ),
  };
}

/** The form as a reader would get it, as it stood when the preview opened. */
export function usePreview(getValues: () => ArticleValues): ShownArticle | undefined {
  const [preview, setPreview] = useState<ShownArticle>();
  useEffect(() => {
    previewOf(getValues()).then(setPreview);
  }, [getValues]);
  return preview;
}
