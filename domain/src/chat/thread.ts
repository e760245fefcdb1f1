import { z } from 'zod';

import { textField } from '../validation';

import type { Call } from '../calls';
import type { Person } from '../moderation';

export const CHAT_LIMITS = { text: { min: 1, max: 1000 }, preview: 80 } as const;

export const messageSchema = z.object({ text: textField(CHAT_LIMITS.text) });

export type Side = 'buyer' | 'seller';

/** `threads/{id}`, written by the server alone. A former member's id, name and avatar are null. */
export type Thread = {
  id: string;
  listingId: string;
  listingTitle: string;
  /** Whose inbox lists it: nobody's until the first message. */
  memberIds: string[];
  /** Those of them who have messages to read. */
  unreadIds: string[];
  lastText: string;
  lastFrom: Side | null;
  /** The time of the last message, or else of the buyer's first visit. */
  lastAt: number;
} & Record<`${Side}${'Id' | 'Name' | 'AvatarUrl'}`, string | null> &
  Record<`${Side}${'Unread' | 'ReadAt'}`, number>;

/** `threads/{threadId}/messages/{id}`. */
export type ChatMessage = {
  id: string;
  listingId: string;
  fromId: string | null;
  toId: string | null;
  text: string;
  sentAt: number;
};

/** The caller's thread about a listing, which is made on the first call. */
export type OpenThread = Call<'openThread', { listingId: string }, Thread>;

/** Marks all as read up to a message that the reader has seen. */
export type MarkThreadRead = Call<
  'markThreadRead',
  { threadId: string; messageId: string },
  null
>;

/** A member's own side of a thread, and the other. */
export function sidesOf(thread: Thread, uid: string | null): [own: Side, other: Side] {
  return thread.buyerId === uid ? ['buyer', 'seller'] : ['seller', 'buyer'];
}

export function personOn(thread: Thread, side: Side): Person {
  return {
    id: thread[`${side}Id`],
    name: thread[`${side}Name`],
    avatarUrl: thread[`${side}AvatarUrl`],
  };
}

export function messagesPath(threadId: string): string {
  return `threads/${threadId}/messages`;
}
