import type { Call } from '../calls';

/** What a tap on a notice opens. */
export type NoticeTarget = {
  type: 'topic' | 'question' | 'thread' | 'listing' | 'profile' | 'rules';
  id: string;
};

export type NoticeKind =
  | 'reply'
  | 'answer'
  | 'followUp'
  | 'questionUnanswered'
  | 'message'
  | 'listingExpiring'
  | 'postHidden'
  | 'postRestored'
  | 'postRemoved'
  | 'articleTakenDown'
  | 'expertGranted'
  | 'expertRevoked'
  | 'editorGranted'
  | 'editorRevoked'
  | 'banned'
  | 'unbanned'
  | 'paused';

/** `notices/{id}`, written by the server alone. */
export type Notice = {
  id: string;
  userId: string;
  kind: NoticeKind;
  target: NoticeTarget;
  /** The start of the title or question that it is about, or when a pause ends. */
  subject: string;
  actorId: string | null;
  actorName: string | null;
  createdAt: number;
  isRead: boolean;
};

/** Marks one notice, those about one item, or all up to the newest that the reader saw. */
export type MarkNoticesRead = Call<
  'markNoticesRead',
  { id: string } | { targetId: string } | { upTo: number },
  null
>;
