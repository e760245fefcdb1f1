import { DELETION_GRACE_MS, isPastCancelling, PURGE_HOUR } from '@duocmua/domain/privacy';

import { accountRef, DOCUMENT_ID, nullOn, pagesOf, readAccount } from '../core';
import { removeAllPhotos } from '../photos';

import { unlink } from './unlink';

import type { Context, Job } from '../core';

/** Bans the account, so that a token still in use adds nothing. False if it was just cancelled. */
function closeAccount({ db, clock }: Context, uid: string): Promise<boolean> {
  return db.runTransaction(async transaction => {
    const isDue = isPastCancelling(await readAccount(db, uid, transaction), clock.now());
    if (isDue) {
      transaction.update(accountRef(db, uid), { banned: true });
    }
    return isDue;
  });
}

async function unlinkAllButRecord(
  { db, holdings }: Context,
  uid: string,
): Promise<number> {
  let count = 0;
  for (const holding of holdings) {
    for (const link of holding.links) {
      const isRecord = holding.collection === 'users' && link.user === DOCUMENT_ID;
      count += isRecord ? 0 : await unlink(db, holding, link, uid);
    }
  }
  return count;
}

async function purge(context: Context, uid: string): Promise<void> {
  if (!(await closeAccount(context, uid))) {
    return;
  }
  // First, since a record is made anew for any Auth user who lacks one.
  await context.auth.deleteUser(uid).catch(nullOn('auth/user-not-found'));
  let found: number;
  // Until a round finds nothing: a trigger under way can copy the name once more.
  do {
    found = await unlinkAllButRecord(context, uid);
    await removeAllPhotos(context, uid);
  } while (found > 0);
  // Last, since it is how the next run finds a purge that was cut short.
  await accountRef(context.db, uid).delete();
}

export const purgeAccounts: Job = {
  schedule: `0 ${PURGE_HOUR} * * *`,
  async run(context) {
    const askedBy = new Date(context.clock.now() - DELETION_GRACE_MS);
    const due = context.db
      .collection('users')
      .where('deletionRequestedAt', '<=', askedBy);
    const errors: unknown[] = [];
    for await (const page of pagesOf(due)) {
      for (const { id } of page) {
        // One account that fails mustn't hold back those behind it.
        await purge(context, id).catch(error => errors.push(error));
      }
    }
    if (errors.length > 0) {
      throw new AggregateError(errors, `Purges left unfinished: ${errors.length}`);
    }
  },
};
