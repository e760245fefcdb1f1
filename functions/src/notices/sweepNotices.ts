import { DAY_MS } from '@duocmua/domain/dates';

import { deleteAll } from '../core';

import type { Job } from '../core';

const KEPT_FOR_MS = 90 * DAY_MS;

/** Unread notices stay, so the count on the bell needs no change. */
export const sweepNotices: Job = {
  schedule: '40 3 * * *',
  run: ({ db, clock }) =>
    deleteAll(
      db
        .collection('notices')
        .where('isRead', '==', true)
        .where('createdAt', '<', new Date(clock.now() - KEPT_FOR_MS)),
    ),
};
