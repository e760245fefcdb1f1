import { listBookmarks } from './listBookmarks';
import { takeDownArticle } from './takeDownArticle';
import { articleBodyWritten, articleWritten } from './triggers';

import type { Feature, Holding } from '../core';

// Readers keep what was published, with no author and no pictures.
const byEditor = (collection: string, photoField: string): Holding => ({
  collection,
  links: [
    { user: 'authorId', exported: true, purge: { blank: [] }, photos: [photoField] },
  ],
});

export const articles: Feature = {
  callables: [listBookmarks, takeDownArticle],
  triggers: { articleWritten, articleBodyWritten },
  holdings: [
    byEditor('articles', 'coverUrl'),
    byEditor('articleBodies', 'photoUrls'),
    {
      collection: 'bookmarks',
      links: [{ user: 'userId', exported: true, purge: 'delete' }],
    },
  ],
};
