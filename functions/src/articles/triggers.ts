import { namePictures, placePictures } from '@duocmua/domain/articles';

import { deleteAll, trigger, unlessMissing } from '../core';
import { removePhotos } from '../photos';

import type { ArticleBody, Headline } from '@duocmua/domain/articles';

export const articleWritten = trigger<Headline>(
  'articles/{id}',
  async ({ before, after, params: { id } }, context) => {
    const { db } = context;
    const headline = db.collection('articles').doc(id);
    if (before) {
      await removePhotos(context, before.authorId, [before.coverUrl], {
        except: [after?.coverUrl],
      });
    }
    // No one could ever open a former member's draft again.
    if (after?.authorId === null && after.status === 'draft') {
      await headline.delete();
    }
    // A form left open on another phone may have saved it again since.
    if (!after && !(await headline.get()).exists) {
      await db.collection('articleBodies').doc(id).delete();
      await deleteAll(db.collection('bookmarks').where('articleId', '==', id));
    }
  },
);

export const articleBodyWritten = trigger<ArticleBody>(
  'articleBodies/{id}',
  async ({ before, after, params }, context) => {
    if (before) {
      await removePhotos(context, before.authorId, before.photoUrls, {
        except: after?.photoUrls,
      });
    }
    // A picture's address names its owner's folder, so a former member's text keeps none.
    if (before?.authorId && after?.authorId === null) {
      const text = namePictures(after.bodyMarkdown, before.photoUrls);
      await context.db
        .collection('articleBodies')
        .doc(params.id)
        .update({ bodyMarkdown: placePictures(text, []) })
        .catch(unlessMissing);
    }
  },
);
