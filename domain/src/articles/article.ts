import { z } from 'zod';

import { CROP_IDS } from '../crops';
import { fault } from '../faults';
import { cropField, textField } from '../validation';

import type { Call } from '../calls';
import type { CropId } from '../crops';

export const ARTICLE_KINDS = ['news', 'technique'] as const;

export const ARTICLE_LIMITS = {
  title: { min: 5, max: 150 },
  text: { min: 10, max: 20_000 },
  /** The text as stored, where each picture's mark has become its address. */
  bodyMarkdown: { min: 0, max: 30_000 },
  pictures: 6,
  bookmarks: 100,
} as const;

export type ArticleStatus = 'draft' | 'published';

/** `articles/{id}`: all that a list needs. */
export type Headline = {
  id: string;
  kind: (typeof ARTICLE_KINDS)[number];
  /** Set on a technique, and null on news. */
  crop: CropId | null;
  /** The crop's place in the catalogue, by which techniques are grouped. */
  cropOrder: number | null;
  title: string;
  coverUrl: string | null;
  status: ArticleStatus;
  /** When it was first published. Nothing changes it afterwards. */
  publishedAt: number | null;
  updatedAt: number;
  authorId: string | null;
};

/** What a reader's row shows. */
export type Teaser = Pick<Headline, 'id' | 'title' | 'coverUrl' | 'crop' | 'publishedAt'>;

/** `articleBodies/{id}`, written together with its headline. */
export type ArticleBody = {
  bodyMarkdown: string;
  photoUrls: string[];
  authorId: string | null;
};

export type Article = Headline & ArticleBody;

/** Makes another editor's published article a draft again. */
export type TakeDownArticle = Call<'takeDownArticle', { id: string }, null>;

export const articleSchema = z
  .object({
    kind: z.enum(ARTICLE_KINDS, fault('validation.chooseOne')),
    crop: cropField.nullable(),
    title: textField(ARTICLE_LIMITS.title),
    text: textField(ARTICLE_LIMITS.text),
  })
  .refine(({ kind, crop }) => kind === 'news' || crop !== null, {
    path: ['crop'],
    error: fault('validation.chooseCrop'),
  });

/** Where an article is filed. A crop chosen before switching to news is dropped. */
export function filingOf({
  kind,
  crop,
}: Pick<Headline, 'kind' | 'crop'>): Pick<Headline, 'kind' | 'crop' | 'cropOrder'> {
  return kind === 'technique' && crop
    ? { kind, crop, cropOrder: CROP_IDS.indexOf(crop) }
    : { kind, crop: null, cropOrder: null };
}
