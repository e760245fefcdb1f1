import { FORUM_LIMITS, TOPIC_VIEWS, toTopicRow } from '@duocmua/domain/forum';
import { cropField } from '@duocmua/domain/validation';
import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { callable, DOCUMENT_ID, fromSnapshot } from '../core';

import type { ListTopics, Topic } from '@duocmua/domain/forum';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

// Seconds, nanoseconds and id, so that topics of one instant are never skipped.
const CURSOR = /^\d{1,11}:\d{1,9}:(?!__)[\w-]{1,128}$/;

function cursorAt(last: QueryDocumentSnapshot, order: string): string {
  const { seconds, nanoseconds }: Timestamp = last.get(order);
  return `${seconds}:${nanoseconds}:${last.id}`;
}

function after(query: Query, cursor: string): Query {
  const [seconds, nanoseconds, id] = cursor.split(':');
  return query.startAfter(new Timestamp(Number(seconds), Number(nanoseconds)), id);
}

/** A function, because the app's SDK can only fetch whole documents, bodies and all. */
export const listTopics = callable<ListTopics>({
  name: 'listTopics',
  access: 'member',
  evenIfRestricted: true,
  input: z.object({
    view: z.enum(TOPIC_VIEWS),
    crop: cropField.nullable(),
    cursor: z.string().regex(CURSOR).nullable(),
  }),
  limit: { max: 120, per: 'minute' },
  async handle({ view, crop, cursor }, { db, uid }) {
    const order = view === 'active' ? 'lastActivityAt' : 'createdAt';
    const all = db.collection('topics');
    const shown =
      view === 'mine'
        ? all.where('authorId', '==', uid)
        : all.where('status', '==', 'visible');
    const query = (crop ? shown.where('crop', '==', crop) : shown)
      .orderBy(order, 'desc')
      .orderBy(DOCUMENT_ID, 'desc')
      .limit(FORUM_LIMITS.pageSize);
    const { docs } = await (cursor ? after(query, cursor) : query).get();
    const last = docs[FORUM_LIMITS.pageSize - 1];
    return {
      rows: docs.map(topic => toTopicRow(fromSnapshot<Topic>(topic))),
      next: last ? cursorAt(last, order) : null,
    };
  },
});
