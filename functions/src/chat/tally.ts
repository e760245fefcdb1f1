import { isDeepStrictEqual } from 'node:util';

import { CHAT_LIMITS } from '@duocmua/domain/chat';
import { excerpt } from '@duocmua/domain/text';
import { GrpcStatus } from 'firebase-admin/firestore';

import { nullOn } from '../core';

import type { Side } from '@duocmua/domain/chat';
import type {
  DocumentData,
  DocumentReference,
  Timestamp,
} from 'firebase-admin/firestore';

type Reading = { side: Side; upTo: Timestamp };

async function unreadOn(
  ref: DocumentReference,
  thread: DocumentData,
  side: Side,
): Promise<number> {
  const unread = await ref
    .collection('messages')
    .where('toId', '==', thread[`${side}Id`])
    .where('sentAt', '>', thread[`${side}ReadAt`])
    .count()
    .get();
  return unread.data().count;
}

/** What the inbox shows, worked out from the messages themselves. */
async function summaryOf(
  ref: DocumentReference,
  thread: DocumentData,
): Promise<DocumentData> {
  const { buyerId, sellerId } = thread;
  const [latest, buyerUnread, sellerUnread] = await Promise.all([
    ref.collection('messages').orderBy('sentAt', 'desc').limit(1).get(),
    unreadOn(ref, thread, 'buyer'),
    unreadOn(ref, thread, 'seller'),
  ]);
  if (latest.empty) {
    return {};
  }
  const { text, fromId, sentAt } = latest.docs[0].data();
  return {
    memberIds: [buyerId, sellerId].filter(Boolean),
    unreadIds: [buyerUnread && buyerId, sellerUnread && sellerId].filter(Boolean),
    buyerUnread,
    sellerUnread,
    lastText: excerpt(text, CHAT_LIMITS.preview),
    lastFrom: fromId === buyerId ? 'buyer' : 'seller',
    lastAt: sentAt,
  };
}

/** Brings a thread up to date with its messages, and moves one side's read mark forward. */
export async function tally(ref: DocumentReference, reading?: Reading): Promise<void> {
  const snapshot = await ref.get();
  const stored = snapshot.data();
  if (!stored) {
    return;
  }
  const thread = { ...stored };
  if (reading && reading.upTo > thread[`${reading.side}ReadAt`]) {
    thread[`${reading.side}ReadAt`] = reading.upTo;
  }
  Object.assign(thread, await summaryOf(ref, thread));
  if (isDeepStrictEqual(thread, stored)) {
    return;
  }
  // Transactions on one thread would deadlock in a burst. Here the loser counts again.
  const written = await ref
    .update(thread, { lastUpdateTime: snapshot.updateTime })
    .catch(nullOn(GrpcStatus.FAILED_PRECONDITION));
  if (!written) {
    await tally(ref, reading);
  }
}
