import { z } from 'zod';

import { callable, cursorField, fromSnapshot, latestPage } from '../core';

import type {
  Article,
  ArticleBody,
  Headline,
  ListBookmarks,
} from '@duocmua/domain/articles';
import type { Firestore } from 'firebase-admin/firestore';

// A row is three reads: the bookmark, the headline and the body.
const PAGING = { order: 'createdAt', size: 7 };

async function readPublished(db: Firestore, id: string): Promise<Article[]> {
  const halves = await db.getAll(db.doc(`articles/${id}`), db.doc(`articleBodies/${id}`));
  const headline = fromSnapshot<Headline>(halves[0]);
  const body = fromSnapshot<ArticleBody>(halves[1]);
  return headline?.status === 'published' && body ? [{ ...headline, ...body }] : [];
}

/** A function, so that the bookmarks and their articles come in one round trip. */
export const listBookmarks = callable<ListBookmarks>({
  name: 'listBookmarks',
  access: 'member',
  evenIfRestricted: true,
  input: z.object({ cursor: cursorField }),
  async handle({ cursor }, { db, uid }) {
    const { rows, next } = await latestPage(
      db.collection('bookmarks').where('userId', '==', uid),
      { ...PAGING, cursor },
      ({ articleId }: { articleId: string }) => readPublished(db, articleId),
    );
    return { rows: (await Promise.all(rows)).flat(), next };
  },
});
