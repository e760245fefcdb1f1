import type { NoticeTarget } from '../notices';

export type AuditAction =
  | 'postRestored'
  | 'postKept'
  | 'postRemoved'
  | 'articleTakenDown'
  | 'expertGranted'
  | 'expertRevoked'
  | 'banned'
  | 'unbanned'
  | 'editorGranted'
  | 'editorRevoked';

/** `auditLog/{id}`, which editors read and nobody changes. */
export type AuditEntry = {
  id: string;
  action: AuditAction;
  /** Null for the operator, who alone appoints editors, and for a former member. */
  editorId: string | null;
  editorName: string | null;
  userId: string | null;
  userName: string | null;
  /** The start of the post that was reviewed, and where it is shown. */
  subject: string;
  place: NoticeTarget | null;
  createdAt: number;
};
