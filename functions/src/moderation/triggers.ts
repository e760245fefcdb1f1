import { isDeepStrictEqual } from 'node:util';

import { POST_COLLECTIONS } from '@duocmua/domain/moderation';

import { trigger } from '../core';

import { announceHiding } from './announceHiding';
import { guardFlood } from './flood';
import { copyOf, recordsOf } from './posts';
import { settleQueue } from './queue';
import { noteIdUsed } from './usedIds';

import type { Trigger } from '../core';
import type { Post } from './posts';
import type { FloodKind, PostType, Report } from '@duocmua/domain/moderation';

export const reportWritten = trigger<Report>('reports/{id}', async (written, context) => {
  const report = written.after ?? written.before;
  await guardFlood(context, 'reports', written);
  if (report && !report.resolved) {
    await settleQueue(context, report);
    await announceHiding(context, report);
  }
});

/** Counts a new post, and keeps the queue true to one that is edited or deleted. */
export function watchPosts(targetType: PostType): Trigger {
  const collection = POST_COLLECTIONS[targetType];
  return trigger<Post>(`${collection}/{id}`, async (written, context) => {
    const { before, after, params } = written;
    const target = { targetType, targetId: params.id };
    if (!before) {
      // Now, since a deletion's event would come after the id had been taken again.
      await noteIdUsed(context.db, collection, params.id);
      await guardFlood(context, collection, written);
    } else if (!after) {
      await settleQueue(context, target);
    } else if (!isDeepStrictEqual(copyOf(target, before), copyOf(target, after))) {
      if ((await recordsOf(context.db, target).row.get()).exists) {
        await settleQueue(context, target);
      }
    }
  });
}

export function watchSending(kind: FloodKind, path = `${kind}/{id}`): Trigger {
  return trigger<object>(path, (written, context) => guardFlood(context, kind, written));
}
