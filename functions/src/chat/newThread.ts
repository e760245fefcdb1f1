import { stableId } from '../core';

import type { Member } from '@duocmua/domain/accounts';
import type { Listing } from '@duocmua/domain/market';
import type { DocumentData } from 'firebase-admin/firestore';

/** The seller is part of it, since anyone may post under the id of a deleted listing. */
export function threadIdOf(listing: Listing, buyerId: string): string {
  return stableId('thread', listing.id, listing.sellerId, buyerId);
}

/** A thread as it is stored before its first message. */
export function newThread(listing: Listing, buyer: Member, now: number): DocumentData {
  return {
    listingId: listing.id,
    listingTitle: listing.title,
    buyerId: buyer.id,
    buyerName: buyer.displayName,
    buyerAvatarUrl: buyer.avatarUrl,
    buyerUnread: 0,
    buyerReadAt: new Date(0),
    sellerId: listing.sellerId,
    sellerName: listing.sellerName,
    sellerAvatarUrl: listing.sellerAvatarUrl,
    sellerUnread: 0,
    sellerReadAt: new Date(0),
    memberIds: [],
    unreadIds: [],
    lastText: '',
    lastFrom: null,
    lastAt: new Date(now),
  };
}
