import { FORUM_LIMITS, TOPIC_VIEWS, toTopicRow } from '@duocmua/domain/forum';
import { cropField } from '@duocmua/domain/validation';
import { z } from 'zod';

import { callable, cursorField, latestPage } from '../core';

import type { ListTopics } from '@duocmua/domain/forum';

/** A function, because the app's SDK can only fetch whole documents, bodies and all. */
export const listTopics = callable<ListTopics>({
  name: 'listTopics',
  access: 'member',
  evenIfRestricted: true,
  input: z.object({
    view: z.enum(TOPIC_VIEWS),
    crop: cropField.nullable(),
    cursor: cursorField,
  }),
  limit: { max: 120, per: 'minute' },
  handle({ view, crop, cursor }, { db, uid }) {
    const order = view === 'active' ? 'lastActivityAt' : 'createdAt';
    const all = db.collection('topics');
    const shown =
      view === 'mine'
        ? all.where('authorId', '==', uid)
        : all.where('status', '==', 'visible');
    const query = crop ? shown.where('crop', '==', crop) : shown;
    return latestPage(query, { order, size: FORUM_LIMITS.pageSize, cursor }, toTopicRow);
  },
});
