import { messagesPath } from '@duocmua/domain/chat';
import { MINUTE_MS } from '@duocmua/domain/dates';

import { newThread, tally, threadIdOf } from '../../../functions/src/chat';

import type { SeedContext } from '../context';
import type { Member } from '@duocmua/domain/accounts';
import type { Listing } from '@duocmua/domain/market';

const TURN_MS = 7 * MINUTE_MS;

/** Buyer and seller write by turns, and the last message is left unread. */
export async function seedChat(
  { db, random, setAll }: SeedContext,
  listing: Listing,
  buyer: Member,
  texts: string[],
): Promise<void> {
  const id = threadIdOf(listing, buyer.id);
  const timeOf = (turn: number): Date =>
    new Date(listing.createdAt + (turn + 1) * TURN_MS);
  const ids = [buyer.id, listing.sellerId];
  const messages = texts.map((text, turn) => [
    `${messagesPath(id)}/${random.id()}`,
    {
      listingId: listing.id,
      fromId: ids[turn % 2],
      toId: ids[(turn + 1) % 2],
      text,
      sentAt: timeOf(turn),
    },
  ]);
  const readAt = timeOf(texts.length - 2);
  await setAll({
    [`threads/${id}`]: {
      ...newThread(listing, buyer, listing.createdAt),
      buyerReadAt: readAt,
      sellerReadAt: readAt,
    },
    ...Object.fromEntries(messages),
  });
  await tally(db.doc(`threads/${id}`));
}
