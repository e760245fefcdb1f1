import { isMember } from '@duocmua/domain/accounts';
import { idField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, fromSnapshot, readAccount } from '../core';
import { recordAct } from '../moderation';

import type { Headline, TakeDownArticle } from '@duocmua/domain/articles';

/** Any editor may, since the article's own may have lost the role or left. */
export const takeDownArticle = callable<TakeDownArticle>({
  name: 'takeDownArticle',
  access: 'editor',
  input: z.object({ id: idField }),
  handle: ({ id }, { db, clock, account: editor }) =>
    db.runTransaction(async transaction => {
      const ref = db.collection('articles').doc(id);
      const headline = fromSnapshot<Headline>(await transaction.get(ref));
      if (headline?.status !== 'published') {
        return null;
      }
      const { authorId, title } = headline;
      const author = authorId ? await readAccount(db, authorId, transaction) : null;
      transaction.update(ref, { status: 'draft', updatedAt: new Date(clock.now()) });
      recordAct({ db, clock }, transaction, {
        action: 'articleTakenDown',
        editor,
        userId: authorId,
        userName: isMember(author) ? author.displayName : null,
        subject: title,
      });
      return null;
    }),
});
