import { dayOf } from '@duocmua/domain/dates';

import type { QueuedMessage } from './messageQueue';
import type { Failure } from '@/types/loading';
import type { ChatMessage } from '@duocmua/domain/chat';
import type { IMessage } from 'react-native-gifted-chat';

type Progress = 'waiting' | 'sending' | 'failed' | 'sent' | 'seen';

/** A message as it is drawn. One that hasn't landed has no time. */
export type Line = IMessage & {
  _id: string;
  sentAt: number | null;
  progress: Progress | null;
  failure: Failure | null;
};

export const SELF = { _id: 'self' };

const OTHER = { _id: 'other' };

// The library parts days in the phone's own zone, so it is given noon of Vietnam's day.
const noonOf = (time: number): Date => new Date(`${dayOf(time)}T12:00:00`);

/** Newest first: what is still queued, then the server's order. The phone's clock has no say. */
export function linesOf(
  messages: ChatMessage[],
  queued: QueuedMessage[],
  { uid, seenUpTo }: { uid: string | null; seenUpTo: number },
): Line[] {
  const unlisted = queued
    .filter(({ id }) => !messages.some(message => message.id === id))
    .map(({ id, text, stage, failure }): Line => ({
      _id: id,
      text,
      user: SELF,
      createdAt: 0,
      sentAt: null,
      progress: stage,
      failure,
    }));
  const listed = messages.map(({ id, text, fromId, sentAt }, index): Line => {
    const isOwn = fromId === uid;
    const progress = sentAt <= seenUpTo ? 'seen' : 'sent';
    return {
      _id: id,
      text,
      user: isOwn ? SELF : OTHER,
      createdAt: noonOf(sentAt),
      sentAt,
      progress: isOwn && index === 0 ? progress : null,
      failure: null,
    };
  });
  return [...unlisted.reverse(), ...listed];
}
