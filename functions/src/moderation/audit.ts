import { excerpt } from '@duocmua/domain/text';

import { trigger } from '../core';
import { notify } from '../notices';

import type { Services } from '../core';
import type { Member } from '@duocmua/domain/accounts';
import type { AuditEntry } from '@duocmua/domain/moderation';
import type { NoticeTarget } from '@duocmua/domain/notices';
import type { Transaction } from 'firebase-admin/firestore';

export const AUDIT_LOG = 'auditLog';

const SUBJECT_LENGTH = 200;

type Act = Pick<AuditEntry, 'action' | 'userId' | 'userName'> &
  Partial<Pick<AuditEntry, 'id' | 'subject' | 'place'>> & {
    /** Null for the operator. */
    editor: Member | null;
  };

/** In the act's own transaction, so that neither lands without the other. */
export function recordAct(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  transaction: Transaction,
  { id, editor, subject = '', place = null, ...act }: Act,
): void {
  const log = db.collection(AUDIT_LOG);
  transaction.create(id ? log.doc(id) : log.doc(), {
    ...act,
    editorId: editor?.id ?? null,
    editorName: editor?.displayName ?? null,
    subject: excerpt(subject, SUBJECT_LENGTH),
    place,
    createdAt: new Date(clock.now()),
  });
}

function targetOf({ id, action, place }: AuditEntry): NoticeTarget {
  const concernsRules = ['postRemoved', 'banned', 'unbanned'].includes(action);
  return concernsRules ? { type: 'rules', id } : (place ?? { type: 'profile', id });
}

/** Tells a member what was decided about them, but not by whom. */
export const actRecorded = trigger<AuditEntry>(
  `${AUDIT_LOG}/{id}`,
  async ({ before, after }, context) => {
    // The author of a post that was never hidden doesn't know that it was reported.
    if (!before && after && after.action !== 'postKept') {
      await notify(context, {
        userId: after.userId,
        kind: after.action,
        key: after.id,
        raiseAt: after.createdAt,
        target: targetOf(after),
        subject: after.subject,
      });
    }
  },
);
