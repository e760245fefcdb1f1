import { DAY_MS } from '@duocmua/domain/dates';

import { newThread } from '../../functions/src/chat';

export const OFFER = {
  market: 'produce',
  title: 'Lúa tươi OM18',
  description: 'Cắt tuần sau.',
  price: 6800,
  unit: 'kg',
  quantity: 2.5,
  province: '92',
  photoUrls: [],
};

/** A listing as it is stored. */
export function listingBy(
  seller,
  fields = {},
  postedAt: unknown = new Date(Date.now() - DAY_MS),
) {
  return {
    ...OFFER,
    sellerId: seller.id,
    sellerName: seller.displayName,
    sellerAvatarUrl: seller.avatarUrl,
    status: 'active',
    hidden: false,
    hiddenReason: null,
    createdAt: postedAt,
    renewedAt: postedAt,
    ...fields,
  };
}

/** A thread that has been written in, about a listing that is gone. */
export function threadOf(buyer, seller, fields = {}) {
  return {
    ...newThread({ ...listingBy(seller), id: 'gone' }, buyer, Date.now()),
    memberIds: [buyer.id, seller.id],
    lastFrom: 'buyer',
    ...fields,
  };
}

export function messageFrom(sender, recipient, sentAt, text = 'Còn hàng không?') {
  return { listingId: 'gone', fromId: sender.id, toId: recipient.id, text, sentAt };
}
