import { defineSource, fetchPage } from '@/api';

import type { AuditEntry } from '@duocmua/domain/moderation';

/** What was decided about one member, or about everyone for null. */
export const auditLog = defineSource({
  name: 'auditLog',
  scope: 'personal',
  keep: 5,
  fetch: (userId: string | null, cursor) =>
    fetchPage<AuditEntry>(
      {
        path: 'auditLog',
        where: userId === null ? [] : [['userId', '==', userId]],
        orderBy: ['createdAt', 'desc'],
      },
      cursor,
    ),
});
